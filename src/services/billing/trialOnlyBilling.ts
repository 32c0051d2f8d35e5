import { type Entitlement, PRODUCTS, TRIAL_DAYS } from '#domain';
import { fetchAccount } from '../api/account';
import { http } from '../api/client';
import type { Billing } from './billing';

async function getEntitlement(): Promise<Entitlement> {
  return (await fetchAccount()).entitlement;
}

/** Production with no store adapter: the server gives the one trial, and staff grant the rest. */
export const trialOnlyBilling: Billing = {
  getProducts: async () =>
    PRODUCTS.map((product) => ({ product, price: null, trialDays: TRIAL_DAYS })),
  purchase: async (product) => (await http.post<Entitlement>('/billing/trial', { product })).data,
  restore: getEntitlement,
  getEntitlement,
};
