import type { Entitlement, Product } from '#domain';

export interface Offer {
  product: Product;
  /** As the store words them. Null where nothing can be bought. */
  price: { total: string; perMonth: string } | null;
  trialDays: number;
}

/** The member closed the store's sheet without buying. */
export class PurchaseCancelled extends Error {}

export class StoreUnreachable extends Error {}

/** What the app needs from a store. Charging real money takes an adapter that implements it. */
export interface Billing {
  getProducts(): Promise<Offer[]>;
  purchase(product: Product): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Absent where nothing renews. A real store's adapter opens its subscriptions page here. */
  cancelRenewal?: () => Promise<Entitlement>;
}
