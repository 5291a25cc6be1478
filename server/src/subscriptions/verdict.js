import {PLANS} from '@dewpost/rules';
import {callService} from '../callService.js';
import {billingUnavailable} from '../http/errors.js';

class MalformedVerdict extends Error {}

const checked = verdict => {
  const {subscriptionId, plan, expiresAt, renews} = verdict ?? {};
  const isWhole =
    typeof subscriptionId === 'string' &&
    subscriptionId !== '' &&
    PLANS.includes(plan) &&
    expiresAt instanceof Date &&
    !Number.isNaN(expiresAt.getTime()) &&
    typeof renews === 'boolean';
  if (verdict !== null && !isWhole) {
    throw new MalformedVerdict();
  }
  return verdict;
};

/** The verifier's word on a receipt: null if it is not genuine. Rejects without one. */
export const askVerifier = async ({verifier, settings}, receipt) => {
  if (!verifier) {
    throw billingUnavailable('This server takes no receipts');
  }
  try {
    return checked(
      await callService(settings.SERVICE_SECONDS, () =>
        verifier.verify(receipt),
      ),
    );
  } catch (cause) {
    throw billingUnavailable('The store cannot be asked now', {cause});
  }
};
