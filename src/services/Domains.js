import {
  domainProblem,
  ErrorCode,
  foldDomain,
  MAX_PREMIUM_ADDRESSES,
  splitEmail,
} from '@dewpost/rules';
import {useAddresses} from '../stores/AddressStore';
import {claimAddress} from './AddressClaims';
import {callAsDevice, unlessGone} from './Calls';
import {dropAddresses, removeAddress} from './Device';
import {failure} from './Failure';
import {request} from './Http';
import {invalidate, keys, queryClient} from './Queries';

const ROOT = '/v1/domains';

// Fetching again cancels a list on its way, which would undo the edit.
const editList = edit => {
  queryClient.setQueryData(keys.domains, (domains = []) => edit(domains));
  invalidate(keys.domains);
};

const remember = domain => {
  editList(domains =>
    domains.some(({id}) => id === domain.id)
      ? domains.map(known => (known.id === domain.id ? domain : known))
      : [...domains, domain],
  );
  return domain;
};

export const fetchSharedDomains = async ({signal}) =>
  (await request({url: '/v1/shared-domains', expects: 'domains', signal}))
    .domains;

export const fetchDomains = async ({signal}) =>
  (await callAsDevice({url: ROOT, expects: 'domains', signal})).domains;

export const addDomain = async typed => {
  const name = foldDomain(typed);
  const reason = domainProblem(name);
  if (reason) {
    throw failure(ErrorCode.INVALID_DOMAIN, {reason});
  }
  return callAsDevice({
    method: 'post',
    url: ROOT,
    data: {name},
    expects: 'records',
  }).then(remember, error => {
    throw error.code === ErrorCode.LIMIT_REACHED
      ? failure(error.code, {reason: 'domains'})
      : error;
  });
};

export const verifyDomain = async id => {
  const domain = await callAsDevice({
    method: 'post',
    url: `${ROOT}/${id}/verify`,
    data: {},
    expects: 'records',
  });
  invalidate(keys.overview);
  return remember(domain);
};

export const addressesOn = ({name}) =>
  useAddresses
    .getState()
    .held.filter(({email}) => splitEmail(email).domain === name);

/** For a device whose addresses all go with the domain, so one may go early. */
export const addAddressOutside = async domain => {
  for (const surplus of addressesOn(domain).slice(MAX_PREMIUM_ADDRESSES - 1)) {
    await removeAddress(surplus);
  }
  await claimAddress();
};

export const removeDomain = async domain => {
  await callAsDevice({method: 'delete', url: `${ROOT}/${domain.id}`}).catch(
    unlessGone,
  );
  await dropAddresses(addressesOn(domain).map(address => address.address_id));
  editList(domains => domains.filter(({id}) => id !== domain.id));
};
