import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPlanChanged, type ShoppingList } from '#domain';
import { Banner } from '@/components/Banner';
import { shared } from '@/hooks/shared';
import { useMealState } from '@/hooks/useMealWeek';

// The compiler remembers no result that is only tested, and every tick draws this again.
const isOutdated = shared(hasPlanChanged);

interface Props {
  list: ShoppingList;
  onUpdate: () => void;
}

export function PlanChangeNotice({ list, onUpdate }: Props): ReactElement | null {
  const { t } = useTranslation();
  const hasChanged = isOutdated(list, useMealState());
  if (!hasChanged) return null;
  return (
    <Banner
      glyph={RefreshCw}
      message={t('shopping.changed')}
      action={{ label: t('shopping.update'), onPress: onUpdate }}
    />
  );
}
