import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { purchaseTerms } from '#domain';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useEntitlement } from '@/hooks/useAccount';
import { useProfile } from '@/hooks/useProfile';
import type { Offer } from '@/services/billing/billing';
import { useClockStore } from '@/stores/clock';
import { describeTerms, showPrice } from './wording';

interface Props {
  offer: Offer;
  busy: boolean;
  onBuy: () => void;
}

export function PurchaseFooter({ offer, busy, onBuy }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useProfile();
  const { product, trialDays: count } = offer;
  const now = useClockStore((clock) => clock.now);
  const terms = purchaseTerms(useEntitlement(), product, now);
  const price = showPrice(offer);
  const withTrial = terms.kind === 'trial';
  const isHeld = terms.kind === 'held';
  const subscribe = t(isHeld ? 'paywall.held' : `paywall.subscribe.${product}`);
  return (
    <>
      {price !== null || withTrial ? (
        <Button
          busy={busy}
          disabled={isHeld}
          label={withTrial ? t('paywall.startTrial', { count }) : subscribe}
          onPress={onBuy}
        />
      ) : (
        <Button label={t('paywall.askTeam')} onPress={() => router.replace('/support')} />
      )}
      <Text variant="small" tone="soft" centred>
        {price === null
          ? t(withTrial ? 'paywall.cannotBuy' : 'paywall.cannotBuyAfterTrial')
          : describeTerms(terms, price, timeZone)}
      </Text>
    </>
  );
}
