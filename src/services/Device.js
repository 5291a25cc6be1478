import {livingAddress, useAddresses} from '../stores/AddressStore';
import {useDraft} from '../stores/DraftStore';
import {useEntitlement} from '../stores/EntitlementStore';
import {useNotices} from '../stores/NoticeStore';
import {forgetAddresses} from './AddressBook';
import {finishPendingClaim, inTurn} from './AddressClaims';
import {callAsDevice, unlessGone} from './Calls';
import {host} from './Host';
import {invalidate, keys, queryClient} from './Queries';
import {CLAIM_SLOT, clearSlot} from './SecretSlots';
import {createQueue} from './Timing';

const inOrder = createQueue();

export const fetchOverview = async ({signal}) => {
  const {addresses} = await callAsDevice({
    url: '/v1/addresses',
    expects: 'addresses',
    signal,
  });
  // The date moves with every use, and would rewrite the saved copy each time.
  return addresses.map(({expires_at, ...address}) => ({
    ...address,
    kept: expires_at === null,
  }));
};

/** Forgets addresses that the server has just removed. */
export const dropAddresses = async ids => {
  await inTurn(() => forgetAddresses(ids));
  invalidate(keys.overview);
};

export const removeAddress = async ({address_id}) => {
  if (livingAddress(address_id)) {
    await finishPendingClaim();
    await callAsDevice({
      method: 'delete',
      url: `/v1/addresses/${address_id}`,
    }).catch(unlessGone);
  }
  await dropAddresses([address_id]);
};

// In order, so that a quick on and off cannot arrive as off and on.
export const registerDevice = data =>
  inOrder(async () => {
    await callAsDevice({method: 'patch', url: '/v1/device', data});
    useNotices.setState({registeredToken: data.push_token});
    return data;
  });

export const sendFeedback = data =>
  callAsDevice({method: 'post', url: '/v1/feedback', data});

export const eraseDevice = async () => {
  await callAsDevice({method: 'delete', url: '/v1/device'}).catch(unlessGone);
  await inTurn(async () => {
    await clearSlot(CLAIM_SLOT);
    useAddresses.setState({erased: true, activeId: null});
    await forgetAddresses(
      useAddresses.getState().held.map(address => address.address_id),
    );
  });
  [keys.overview, keys.domains].forEach(queryKey =>
    queryClient.removeQueries({queryKey}),
  );
  [useEntitlement, useDraft].forEach(store =>
    store.setState(store.getInitialState()),
  );
  useNotices.setState({registeredToken: null});
  await host.notices.clear();
};
