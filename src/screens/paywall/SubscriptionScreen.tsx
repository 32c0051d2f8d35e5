import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Entitlement, localDate } from '#domain';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useAccount, useEntitlement, useFullAccess } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { t as translate } from '@/i18n';
import { showDate } from '@/i18n/format';
import { billingFor } from '@/services/billing';
import { askToConfirm } from '@/stores/confirmation';
import { changeSubscription } from '@/stores/subscription';
import { TestStore } from './TestStore';

function describeStanding(entitlement: Entitlement, timeZone: string): string {
  const { status, renews, expiresAt, trialEndsAt } = entitlement;
  const instant = status === 'trial' ? trialEndsAt : expiresAt;
  if (!instant) return translate('subscription.preview');
  const date = showDate(localDate(instant, timeZone), 'withYear');
  if (status === 'grace') return translate('subscription.grace', { date });
  if (status === 'expired') return translate('subscription.ended', { date });
  if (!renews) return translate('subscription.ends', { date });
  return translate(status === 'trial' ? 'subscription.trialRenews' : 'subscription.renews', {
    date,
  });
}

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const entitlement = useEntitlement();
  const fullAccess = useFullAccess();
  const { timeZone } = useProfile();
  const { busy, run } = useAction();
  const { cancelRenewal } = billingFor(account);

  async function cancel(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('subscription.cancelTitle'),
      message: t('subscription.cancelMessage'),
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
          {entitlement.product && <Tag label={t(`paywall.product.${entitlement.product}`)} />}
        </Row>
        <Text tone="soft">
          {account.user.role === 'staff'
            ? t('subscription.staff')
            : describeStanding(entitlement, timeZone)}
        </Text>
      </Card>
      <Button label={t('subscription.seeOptions')} onPress={() => router.push('/paywall')} />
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
