import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNearItsEnd } from '#domain';
import { Banner } from '@/components/Banner';
import { useAccount, useEntitlement } from '@/hooks/useAccount';
import { useProfile } from '@/hooks/useProfile';
import { useClockStore } from '@/stores/clock';
import { describeStanding, showPeriodEnd } from './wording';

/** So that neither a first payment nor a locked workout comes as a surprise. */
export function EndingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const entitlement = useEntitlement();
  const { timeZone } = useProfile();
  const isNear = useClockStore(({ now }) => isNearItsEnd(entitlement, now));
  if (!isNear || role === 'staff') return null;
  return (
    <Banner
      tone="soft"
      message={describeStanding(entitlement, showPeriodEnd(entitlement, timeZone))}
      action={{ label: t('subscription.manage'), onPress: () => router.push('/subscription') }}
    />
  );
}
