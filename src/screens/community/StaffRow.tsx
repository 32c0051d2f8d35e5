import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { UnreadDot } from '@/components/UnreadDot';
import { useStaffSummary } from '../staff/useStaffSummary';

/** What staff have in place of asking the coach team: what members have asked of them. */
export function StaffRow(): ReactElement {
  const { t } = useTranslation();
  const summary = useStaffSummary();
  const count = summary ? summary.unreadThreads + summary.postsToReview : 0;
  return (
    <ListRow
      glyph={ShieldCheck}
      title={t('community.staffTitle')}
      detail={count > 0 ? t('community.staffWaiting', { count }) : t('community.staffDetail')}
      trailing={count > 0 ? <UnreadDot /> : undefined}
      onPress={() => router.push('/staff')}
    />
  );
}
