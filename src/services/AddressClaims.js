import i18n from '../I18n';
import {deviceCredential, livingAddress} from '../stores/AddressStore';
import {inForeground} from '../stores/ConnectionStore';
import {showToast} from '../stores/ToastStore';
import {freeSlot, markGone} from './AddressBook';
import {failure} from './Failure';
import {host} from './Host';
import {addressFrom, sendClaim, settleClaim} from './PendingClaim';
import {invalidate, keys} from './Queries';
import {CLAIM_SLOT, inTurn, readSlot, writeSlot} from './SecretSlots';

const newKey = () =>
  Array.from(host.randomBytes(24), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

const draftClaim = ({choice = {}, replacing}) => {
  const speaker = replacing ?? deviceCredential();
  const credential = speaker && {
    address_id: speaker.address_id,
    secret: speaker.secret,
  };
  return {kind: replacing ? 'change' : 'create', choice, credential};
};

const isSameCall = (a, b) =>
  a.kind === b.kind && a.credential?.address_id === b.credential?.address_id;

const isSameChoice = (a, b) =>
  JSON.stringify(a.choice) === JSON.stringify(b.choice);

const makeClaim = async wish => {
  const earlier = await readSlot(CLAIM_SLOT);
  const repeats = earlier && isSameCall(earlier, draftClaim(wish));
  if (repeats && isSameChoice(earlier, draftClaim(wish))) {
    return sendClaim(earlier);
  }
  // An unsettled change may yet arrive, so its key must not be lost.
  const keepsKey = earlier && !(await settleClaim(earlier)) && repeats;
  const claim = {...draftClaim(wish), key: keepsKey ? earlier.key : newKey()};
  // Refuse now what could not be stored afterwards.
  freeSlot();
  await writeSlot(CLAIM_SLOT, claim);
  return sendClaim(claim, {firstTry: !keepsKey});
};

/** `wish` is `{choice: {local_part, domain}, replacing: address}`, all optional. */
export const claimAddress = (wish = {}) =>
  inTurn(() => makeClaim(wish)).catch(error => {
    // The server may have done it all the same.
    invalidate(keys.claim);
    throw error;
  });

const settleStored = async () => {
  const claim = await readSlot(CLAIM_SLOT);
  if (claim && (await settleClaim(claim)) && addressFrom(claim)) {
    showToast(i18n.t('address.ready'));
  }
};

export const finishPendingClaim = () => inTurn(settleStored);

/** After our 401: the address is gone, unless a pending change replaced it. */
export const handleRefusal = async ({address_id}) => {
  // Settling waits for the foreground, and a background task cannot.
  if (!inForeground()) {
    throw failure('offline');
  }
  await inTurn(async () => {
    await settleStored();
    if (livingAddress(address_id)) {
      markGone(address_id);
    }
  });
};
