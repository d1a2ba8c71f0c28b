export const PRODUCT_IDS = ['cabinets', 'parapharmacy'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Entitlement {
  productId: ProductId;
  active: boolean;
  verifiedAt: number;
}

export interface StoreProduct {
  productId: ProductId;
  /** As the store writes it, in the user's currency. */
  price: string;
}

export type PurchaseOutcome = Entitlement | 'cancelled' | 'pending';

/** The app store. Any call rejects when the store cannot be reached or refuses. */
export interface Billing {
  products(): Promise<StoreProduct[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** Only what the store is sure of: a product that is left out keeps its cached entitlement. */
  refresh(): Promise<Entitlement[]>;
  /** Like `refresh`, but it may ask the user to sign in, so only a button calls it. */
  restore(): Promise<Entitlement[]>;
  /** Tells the store that the entitlements it gave are safely stored. */
  acknowledge(): Promise<void>;
  /** Fires when a purchase completes by itself, such as one that was pending. */
  subscribe(listener: () => void): () => void;
}
