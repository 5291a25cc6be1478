import {Platform} from 'react-native';
import {ErrorCode} from '@dewpost/rules';
import i18n from '../I18n';
import {
  activeAddress,
  deviceCredential,
  livingAddress,
  useAddresses,
} from '../stores/AddressStore';
import {useConnection} from '../stores/ConnectionStore';
import {forgetAddresses, freeSlot, keepAddress, markGone} from './AddressBook';
import {failure} from './Failure';
import {host} from './Host';
import {isUnavailableAddress, request} from './Http';
import {invalidate, keys} from './Queries';
import {CLAIM_SLOT, clearSlot, readSlot, writeSlot} from './SecretSlots';
import {createQueue} from './Timing';

// A claim is a create or a change. It is stored before it is sent, so that a
// lost reply can be asked for again under the same idempotency key.

const URLS = {create: '/v1/addresses', change: '/v1/addresses/current/change'};

/** Whatever writes secrets takes its turn here. */
export const inTurn = createQueue();

const newKey = () =>
  Array.from(host.randomBytes(24), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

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

const complete = async claim => {
  const {held, goneIds, deviceEpoch} = useAddresses.getState();
  const replacedId =
    claim.kind === 'change' ? claim.credential.address_id : null;
  // Once an address is stored it may have been used, which ends replays.
  if (!held.some(address => address.claim_key === claim.key)) {
    const {address_id, email, secret} = await askServer(claim);
    await keepAddress(
      {address_id, email, secret, claim_key: claim.key},
      replacedId,
    );
  }
  if (!claim.credential) {
    useAddresses.setState({deviceEpoch: deviceEpoch + 1});
  }
  await forgetAddresses(replacedId ? [replacedId, ...goneIds] : goneIds);
  await clearSlot(CLAIM_SLOT);
  invalidate(keys.overview);
};

// A repeat that is rate-limited says nothing of how the first try ended.
const send = (claim, {firstTry = false} = {}) =>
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
const settle = async claim => {
  if (claim.kind === 'change' && !(await isRetired(claim.credential))) {
    return false;
  }
  await send(claim).catch(error => isRefusal(error) || Promise.reject(error));
  return true;
};

const settleStored = async () => {
  const claim = await readSlot(CLAIM_SLOT);
  if (claim) {
    await settle(claim);
  }
};

const draftClaim = (kind, choice) => {
  const speaker = kind === 'change' ? activeAddress() : deviceCredential();
  const credential = speaker && {
    address_id: speaker.address_id,
    secret: speaker.secret,
  };
  return {kind, choice, credential};
};

const isSameCall = (a, b) =>
  a.kind === b.kind && a.credential?.address_id === b.credential?.address_id;

/** `kind` is `create` or `change`; `choice` is `{local_part?, domain?}`. */
export const claimAddress = (kind, choice = {}) =>
  inTurn(async () => {
    const earlier = await readSlot(CLAIM_SLOT);
    const repeats = earlier && isSameCall(earlier, draftClaim(kind, choice));
    if (repeats && JSON.stringify(earlier.choice) === JSON.stringify(choice)) {
      return send(earlier);
    }
    // An unsettled change may yet arrive, so its key must not be lost.
    const keepsKey = earlier && !(await settle(earlier)) && repeats;
    const claim = {
      ...draftClaim(kind, choice),
      key: keepsKey ? earlier.key : newKey(),
    };
    // Refuse now what could not be stored afterwards.
    freeSlot();
    await writeSlot(CLAIM_SLOT, claim);
    return send(claim, {firstTry: !keepsKey});
  });

export const finishPendingClaim = () => inTurn(settleStored);

/** After our 401: the address is gone, unless a pending change replaced it. */
export const handleRefusal = ({address_id}) =>
  inTurn(async () => {
    // A locked iPhone can delete a secret and then fail to write it.
    if (!useConnection.getState().foreground) {
      throw failure('offline');
    }
    await settleStored();
    if (livingAddress(address_id)) {
      markGone(address_id);
    }
  });
