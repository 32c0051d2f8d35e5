import { useEffect, useState } from 'react';
import { failureMessage } from '@/hooks/failureMessage';
import { useAccount } from '@/hooks/useAccount';
import { billingFor } from '@/services/billing';
import type { Offer } from '@/services/billing/billing';

interface Offers {
  offers: Offer[] | null;
  /** Why the offers did not load. */
  error: string | null;
  reload: () => void;
}

export function useOffers(): Offers {
  const billing = billingFor(useAccount());
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    if (error !== null) return;
    billing.getProducts().then(setOffers, (failure: unknown) => setError(failureMessage(failure)));
  }, [billing, error]);

  return { offers, error, reload: () => setError(null) };
}
