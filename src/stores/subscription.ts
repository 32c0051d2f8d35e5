import type { Entitlement } from '#domain';
import { refreshCatalogue } from './catalogue';
import { updateEntitlement } from './session';

/** Asks the store for a change, then fetches the content that it opened or closed. */
export async function changeSubscription(ask: () => Promise<Entitlement>): Promise<Entitlement> {
  const entitlement = await updateEntitlement(ask);
  await refreshCatalogue();
  return entitlement;
}
