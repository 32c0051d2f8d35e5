import { useEffect, useState } from 'react';
import { hasFullAccess, type Product } from '#domain';
import { goBack } from '@/components/Screen';
import { showToast } from '@/components/toast';
import { failureMessage } from '@/hooks/failureMessage';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { billingFor } from '@/services/billing';
import { type Offer, PurchaseCancelled } from '@/services/billing/billing';
import { changeSubscription } from '@/stores/subscription';

interface Purchase {
  offers: Offer[] | null;
  /** Why the offers did not load. */
  error: string | null;
  reload: () => void;
  busy: boolean;
  buy: (product: Product) => void;
  restore: () => void;
}

export function usePurchase(): Purchase {
  const account = useAccount();
  const billing = billingFor(account);
  const { busy, run } = useAction();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    if (error !== null) return;
    billing.getProducts().then(setOffers, (failure: unknown) => setError(failureMessage(failure)));
  }, [billing, error]);

  async function buy(product: Product): Promise<void> {
    const { status } = await changeSubscription(() => billing.purchase(product));
    showToast(t(status === 'trial' ? 'paywall.trialStarted' : 'paywall.purchased'));
    goBack();
  }

  async function restore(): Promise<void> {
    const entitlement = await changeSubscription(() => billing.restore());
    if (hasFullAccess({ ...account, entitlement }, Date.now())) {
      showToast(t('paywall.restored'));
      goBack();
    } else {
      showToast(t('paywall.nothingToRestore'), { tone: 'soft' });
    }
  }

  function noteCancellation(failure: unknown): void {
    if (!(failure instanceof PurchaseCancelled)) throw failure;
    showToast(t('paywall.purchaseCancelled'), { tone: 'soft' });
  }

  return {
    offers,
    error,
    busy,
    reload: () => setError(null),
    buy: (product) => void run(() => buy(product).catch(noteCancellation)),
    restore: () => void run(restore),
  };
}
