import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Offer } from '@/services/billing/billing';

interface Props {
  offer: Offer;
  withTrial: boolean;
  busy: boolean;
  onBuy: () => void;
}

export function PurchaseFooter({ offer, withTrial, busy, onBuy }: Props): ReactElement {
  const { t } = useTranslation();
  const { price, product, trialDays: count } = offer;
  const terms = price
    ? t(withTrial ? 'paywall.trialTerms' : 'paywall.terms', { count, total: price.total })
    : t(withTrial ? 'paywall.cannotBuy' : 'paywall.cannotBuyAfterTrial');
  return (
    <>
      {price || withTrial ? (
        <Button
          busy={busy}
          label={withTrial ? t('paywall.startTrial', { count }) : t(`paywall.subscribe.${product}`)}
          onPress={onBuy}
        />
      ) : (
        <Button label={t('paywall.askTeam')} onPress={() => router.replace('/support')} />
      )}
      <Text variant="small" tone="soft" centred>
        {terms}
      </Text>
    </>
  );
}
