import type {Entitlement} from '../../models';

export type Product =
  | {id: string; kind: 'trial'}
  | {id: string; kind: 'monthly' | 'yearly'; priceText: string};

export interface Billing {
  /** Returns the products that the account can still buy. */
  getProducts(): Promise<Product[]>;
  /** Resolves once the server has stored the entitlement, as does `restore`. */
  purchase(productId: string): Promise<Entitlement>;
  /** Returns null without an unexpired entitlement, as does `currentEntitlement`. */
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement | null>;
}
