import {randomUUID} from 'node:crypto';
import {DAY} from '../../server/src/units.js';

const PERIODS = {week: 7 * DAY, month: 30 * DAY};

const keyOf = receipt => `receipt ${receipt}`;

/** Plays the store: it issues receipts, and vouches only for those. */
export const createVerifier = (state, clock) => ({
  issue: async ({plan, renews = false}) => {
    const receipt = `dev-${randomUUID()}`;
    await state.write(keyOf(receipt), {
      plan,
      renews,
      boughtAt: clock.now().getTime(),
    });
    return receipt;
  },

  verify: async receipt => {
    const purchase = await state.read(keyOf(receipt));
    if (!purchase) {
      return null;
    }
    const {plan, renews, boughtAt} = purchase;
    const renewals = renews
      ? Math.floor((clock.now() - boughtAt) / PERIODS[plan])
      : 0;
    const expiresAt = new Date(boughtAt + (renewals + 1) * PERIODS[plan]);
    return {subscriptionId: receipt, plan, expiresAt, renews};
  },
});
