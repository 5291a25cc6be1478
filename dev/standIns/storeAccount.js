/** What the stand-in store remembers: each value's storage key and default. */
export const STORE_ACCOUNT = {
  /** `purchased`, `cancelled`, `failed` or `pending`. */
  purchaseOutcome: {key: 'store.purchaseOutcome', initial: 'purchased'},
  renews: {key: 'store.renews', initial: true},
  pendingPlan: {key: 'store.pendingPlan', initial: null},
  receipt: {key: 'store.receipt', initial: null},
};
