import {ErrorCode} from '@dewpost/rules';
import {useEntitlement} from '../stores/EntitlementStore';
import {callAsDevice} from './Calls';
import {failAs, failure} from './Failure';
import {host} from './Host';
import {invalidate, keys} from './Queries';
import {createQueue} from './Timing';

// The app's side of the Billing interface; its contract is in docs/services.md.

// In order, so that an older answer cannot undo a purchase.
const inOrder = createQueue();
let lastSentReceipt;
let lastRedeemed = null;

const callEntitlement = call =>
  inOrder(async () => {
    const entitlement = await callAsDevice({
      url: '/v1/entitlement',
      expects: 'is_premium',
      ...call,
    });
    if (entitlement.is_premium !== useEntitlement.getState().is_premium) {
      [keys.overview, keys.domains].forEach(invalidate);
    }
    useEntitlement.setState(entitlement);
    return entitlement;
  });

const sendReceipt = async receipt => {
  const entitlement = await callEntitlement({method: 'put', data: {receipt}});
  lastSentReceipt = receipt;
  return entitlement;
};

/** The store keeps the receipt, so one that the server missed is sent from here. */
export const syncEntitlement = async () => {
  // A store that cannot answer must not hide what the server knows.
  const held = await host.billing
    ?.currentEntitlement()
    .catch(() => lastRedeemed);
  if (
    !held ||
    (held.receipt === lastSentReceipt && useEntitlement.getState().is_premium)
  ) {
    const entitlement = await callEntitlement();
    if (!held || entitlement.is_premium) {
      return entitlement;
    }
  }
  try {
    return await sendReceipt(held.receipt);
  } catch (error) {
    const entitlement = await callEntitlement();
    if (error.code !== ErrorCode.INVALID_RECEIPT) {
      throw error;
    }
    return entitlement;
  }
};

const redeem = async (receipt, codeIfEnded) => {
  lastRedeemed = {receipt};
  const {is_premium} = await sendReceipt(receipt).catch(cause => {
    if (cause.code === ErrorCode.INVALID_RECEIPT) {
      throw cause;
    }
    invalidate(keys.entitlement);
    throw failure('purchase_unconfirmed', {cause});
  });
  if (!is_premium) {
    throw failure(codeIfEnded);
  }
};

export const canPurchase = () => Boolean(host.billing);

export const fetchPlans = async () => {
  const plans = await host.billing.getPlans().catch(failAs('store_failed'));
  if (plans.length === 0) {
    throw failure('store_failed');
  }
  return plans;
};

export const purchase = async planId => {
  const {status, receipt} = await host.billing
    .purchase(planId)
    .catch(failAs('purchase_failed'));
  if (status !== 'purchased') {
    throw failure(
      status === 'pending' ? 'purchase_pending' : 'purchase_cancelled',
    );
  }
  await redeem(receipt, ErrorCode.INVALID_RECEIPT);
};

export const restorePurchases = async () => {
  const held = await host.billing.restore().catch(failAs('store_failed'));
  if (!held) {
    throw failure('nothing_to_restore');
  }
  await redeem(held.receipt, 'nothing_to_restore');
};
