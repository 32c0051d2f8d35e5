import type { Account } from '#domain';
import type { Billing } from './billing';
import { localBilling } from './localBilling';
import { trialOnlyBilling } from './trialOnlyBilling';

const ADAPTERS: Record<Account['billing'], Billing> = {
  local: localBilling,
  trialOnly: trialOnlyBilling,
};

export function billingFor(account: Account): Billing {
  return ADAPTERS[account.billing];
}
