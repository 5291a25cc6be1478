import {livingAddress, useAddresses} from '../stores/AddressStore';
import {useDraft} from '../stores/DraftStore';
import {useEntitlement} from '../stores/EntitlementStore';
import {useNotices} from '../stores/NoticeStore';
import {forgetAddresses, markGone} from './AddressBook';
import {finishPendingClaim} from './AddressClaims';
import {callAsDevice, unlessGone} from './Calls';
import {host} from './Host';
import {invalidate, keys, queryClient} from './Queries';
import {CLAIM_SLOT, clearSlot, inTurn} from './SecretSlots';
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
export const registerDevice = (data, signal) =>
  inOrder(async () => {
    if (!signal.aborted) {
      await callAsDevice({
        method: 'patch',
        url: '/v1/device',
        data,
        quiet: true,
      });
      useNotices.setState({registeredToken: data.push_token});
    }
    return data;
  });

export const sendFeedback = data =>
  callAsDevice({method: 'post', url: '/v1/feedback', data});

export const eraseDevice = async () => {
  await callAsDevice({method: 'delete', url: '/v1/device'}).catch(unlessGone);
  await inTurn(async () => {
    const ids = useAddresses.getState().held.map(held => held.address_id);
    useAddresses.setState({erased: true, activeId: null});
    ids.forEach(markGone);
    [keys.overview, keys.domains].forEach(queryKey =>
      queryClient.removeQueries({queryKey}),
    );
    [useEntitlement, useDraft].forEach(store =>
      store.setState(store.getInitialState()),
    );
    useNotices.setState({registeredToken: null});
    // Last, since they can fail, and the next address then clears what is left.
    await clearSlot(CLAIM_SLOT);
    await forgetAddresses(ids);
  });
  await host.notices.clear();
};
