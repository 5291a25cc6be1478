import {Platform} from 'react-native';
import {ErrorCode} from '@dewpost/rules';
import i18n from '../I18n';
import {activate, useAddresses} from '../stores/AddressStore';
import {forgetAddresses, keepAddress} from './AddressBook';
import {isUnavailableAddress, request} from './Http';
import {invalidate, keys} from './Queries';
import {CLAIM_SLOT, clearSlot} from './SecretSlots';

// A claim is a create or a change. It is stored before it is sent, so that a
// lost reply can be asked for again under the same idempotency key.

const URLS = {create: '/v1/addresses', change: '/v1/addresses/current/change'};

const isRefusal = error =>
  error.status < 500 && error.code !== ErrorCode.RATE_LIMITED;

const askServer = ({kind, choice, key, credential}) =>
  request({
    method: 'post',
    url: URLS[kind],
    credential,
    headers: {'Idempotency-Key': key},
    data: credential
      ? choice
      : {
          ...choice,
          platform: Platform.select({ios: 'ios', android: 'android'}),
          locale: i18n.resolvedLanguage,
        },
    expects: 'secret',
  });

export const addressFrom = claim =>
  useAddresses.getState().held.find(address => address.claim_key === claim.key);

const complete = async claim => {
  const replacedId =
    claim.kind === 'change' ? claim.credential.address_id : null;
  // Once an address is stored it may have been used, which ends replays.
  const stored = addressFrom(claim);
  if (stored) {
    activate(stored.address_id);
  } else {
    const {address_id, email, secret} = await askServer(claim);
    if (!claim.credential) {
      useAddresses.setState(state => ({deviceEpoch: state.deviceEpoch + 1}));
    }
    await keepAddress(
      {address_id, email, secret, claim_key: claim.key},
      replacedId,
    );
  }
  const {goneIds} = useAddresses.getState();
  await forgetAddresses(replacedId ? [replacedId, ...goneIds] : goneIds);
  await clearSlot(CLAIM_SLOT);
  invalidate(keys.overview);
};

// A repeat that is rate-limited says nothing of how the first try ended.
export const sendClaim = (claim, {firstTry = false} = {}) =>
  complete(claim).catch(async error => {
    if (firstTry ? error.status < 500 : isRefusal(error)) {
      await clearSlot(CLAIM_SLOT);
    }
    throw error;
  });

const isRetired = credential =>
  request({url: '/v1/addresses', credential, expects: 'addresses'}).then(
    () => false,
    error => isUnavailableAddress(error) || Promise.reject(error),
  );

/**
 * Finishes a stored claim, and answers whether it is out of the way. A change
 * that never arrived is not sent again: the user has kept the old address.
 */
export const settleClaim = async claim => {
  const isDue =
    claim.kind === 'create' ||
    Boolean(addressFrom(claim)) ||
    (await isRetired(claim.credential));
  if (isDue) {
    await sendClaim(claim).catch(
      error => isRefusal(error) || Promise.reject(error),
    );
  }
  return isDue;
};
