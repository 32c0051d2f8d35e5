import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useAccount, useEntitlement, useFullAccess } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { billingFor } from '@/services/billing';
import { askToConfirm } from '@/stores/confirmation';
import { changeSubscription } from '@/stores/subscription';
import { TestStore } from './TestStore';
import { useOffers } from './useOffers';
import { describeStanding, showPeriodEnd, showPrice } from './wording';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const entitlement = useEntitlement();
  const fullAccess = useFullAccess();
  const { timeZone } = useProfile();
  const { busy, run } = useAction();
  const { cancelRenewal } = billingFor(account);
  const date = showPeriodEnd(entitlement, timeZone);
  const offer = useOffers().offers?.find(({ product }) => product === entitlement.product);
  const price = offer && entitlement.renews ? showPrice(offer) : null;

  async function cancel(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('subscription.cancelTitle'),
      message: t('subscription.cancelMessage', { date }),
      confirmLabel: t('subscription.cancel'),
      cancelLabel: t('subscription.keep'),
      destructive: true,
    });
    if (confirmed && cancelRenewal) await run(() => changeSubscription(cancelRenewal));
  }

  return (
    <Screen title={t('subscription.title')} backTo="/settings">
      <Card edge={fullAccess ? 'done' : 'warning'}>
        <Row spread>
          <Text variant="section">{t(`subscription.status.${entitlement.status}`)}</Text>
          {price !== null && <Tag label={price} />}
        </Row>
        <Text tone="soft">
          {account.user.role === 'staff'
            ? t('subscription.staff')
            : describeStanding(entitlement, date)}
        </Text>
      </Card>
      <Button
        kind={entitlement.renews ? 'secondary' : 'primary'}
        label={t('subscription.seeOptions')}
        onPress={() => router.push('/paywall')}
      />
      {cancelRenewal && entitlement.renews && (
        <Button
          kind="secondary"
          label={t('subscription.cancel')}
          busy={busy}
          onPress={() => void cancel()}
        />
      )}
      {account.billing === 'local' && <TestStore canExpire={fullAccess} />}
    </Screen>
  );
}
