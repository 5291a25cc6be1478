import {create} from 'zustand';

export const useEntitlement = create(() => ({
  // Null until the server has said, so that no ad flashes for a subscriber.
  is_premium: null,
  plan: null,
  expires_at: null,
  renews: false,
}));

export const useIsPremium = () =>
  useEntitlement(entitlement => entitlement.is_premium === true);
