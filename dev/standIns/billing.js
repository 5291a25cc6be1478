import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {STORE_ACCOUNT} from './storeAccount.js';

const PLANS = [
  {id: 'week', price: '$1.99'},
  {id: 'month', price: '$4.99'},
];

const read = async ({key, initial}) =>
  JSON.parse(await AsyncStorage.getItem(key)) ?? initial;

const write = ({key}, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value));

const storedEntitlement = async () => {
  const receipt = await read(STORE_ACCOUNT.receipt);
  return receipt && {receipt};
};

/** Billing that takes no money: the dev server issues its receipts. */
export const createBilling = ({serverUrl}) => {
  const charge = async plan => {
    const {data} = await axios.post(`${serverUrl}/dev/receipts`, {
      plan,
      renews: await read(STORE_ACCOUNT.renews),
    });
    await write(STORE_ACCOUNT.receipt, data.receipt);
    await write(STORE_ACCOUNT.pendingPlan, null);
    return data.receipt;
  };

  return {
    getPlans: async () => PLANS,
    purchase: async plan => {
      const status = await read(STORE_ACCOUNT.purchaseOutcome);
      if (status === 'purchased') {
        return {status, receipt: await charge(plan)};
      }
      if (status === 'failed') {
        throw new Error('The store declined the payment.');
      }
      if (status === 'pending') {
        await write(STORE_ACCOUNT.pendingPlan, plan);
      }
      return {status};
    },
    restore: storedEntitlement,
    currentEntitlement: storedEntitlement,

    /** The store's own side, which the app never calls. */
    completePending: async () => charge(await read(STORE_ACCOUNT.pendingPlan)),
  };
};
