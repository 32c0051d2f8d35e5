import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPlanChanged, type ShoppingList, unsafeUseOf } from '#domain';
import { Banner } from '@/components/Banner';
import { shared } from '@/hooks/shared';
import { useMealState } from '@/hooks/useMealWeek';

// The compiler remembers no result that is only tested, and every tick draws this again.
const isOutdated = shared(hasPlanChanged);
const unsafeUseIn = shared(unsafeUseOf);

interface Props {
  list: ShoppingList;
  onUpdate: () => void;
}

export function PlanChangeNotice({ list, onUpdate }: Props): ReactElement | null {
  const { t } = useTranslation();
  const state = useMealState();
  const hasChanged = isOutdated(list, state);
  const unsafe = unsafeUseIn(list, state);
  const update = { label: t('shopping.update'), onPress: onUpdate };
  if (unsafe) {
    const fix = {
      label: t('eat.week.fix'),
      onPress: () => router.dismissTo(`/eat?week=${unsafe.date}`),
    };
    return (
      <Banner
        tone="danger"
        glyph={TriangleAlert}
        message={t('shopping.unsafe')}
        action={hasChanged ? update : fix}
      />
    );
  }
  if (!hasChanged) return null;
  return <Banner glyph={RefreshCw} message={t('shopping.changed')} action={update} />;
}
