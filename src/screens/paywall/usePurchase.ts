import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { hasFullAccess, type Product } from '#domain';
import { goBack } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { billingFor } from '@/services/billing';
import { PurchaseCancelled } from '@/services/billing/billing';
import { changeSubscription } from '@/stores/subscription';
import { isAppPath } from './links';

interface Purchase {
  busy: boolean;
  buy: (product: Product) => void;
  restore: () => void;
}

export function usePurchase(): Purchase {
  const account = useAccount();
  const billing = billingFor(account);
  const { busy, run } = useAction();
  const { next } = useLocalSearchParams();
  const navigation = useNavigation();

  function carryOn(): void {
    // The member may have closed the Paywall while the store was answering.
    if (!navigation.isFocused()) return;
    if (isAppPath(next)) router.replace(next);
    else goBack();
  }

  async function buy(product: Product): Promise<void> {
    const { status } = await changeSubscription(() => billing.purchase(product));
    showToast(t(status === 'trial' ? 'paywall.trialStarted' : 'paywall.purchased'));
    carryOn();
  }

  async function restore(): Promise<void> {
    const entitlement = await changeSubscription(() => billing.restore());
    if (hasFullAccess({ ...account, entitlement }, Date.now())) {
      showToast(t('paywall.restored'));
      carryOn();
    } else {
      showToast(t('paywall.nothingToRestore'), { tone: 'soft' });
    }
  }

  function noteCancellation(failure: unknown): void {
    if (!(failure instanceof PurchaseCancelled)) throw failure;
    showToast(t('paywall.purchaseCancelled'), { tone: 'soft' });
  }

  return {
    busy,
    buy: (product) => void run(() => buy(product).catch(noteCancellation)),
    restore: () => void run(restore),
  };
}
