import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedWeek } from '#domain';
import { Banner } from '@/components/Banner';
import { showList } from './wording';

/** Names the dishes that the week has dropped, since they may be in the fridge already. */
export function RuledOutNotice({ week }: { week: ResolvedWeek }): ReactElement | null {
  const { t } = useTranslation();
  const titles = week.ruledOut.map(({ title }) => t('eat.week.quoted', { title }));
  if (titles.length === 0) return null;
  const message = t('eat.week.ruledOut', { count: titles.length, titles: showList(titles) });
  return <Banner tone="danger" glyph={TriangleAlert} message={message} />;
}
