import {storedAddresses} from './phone';
import {callServer} from './server';
import {tap, type} from './user';
import {freeName} from './world';

/** Adds a new domain under More, and stays on its screen. */
export const addDomain = async (name = `${freeName()}.example`) => {
  await tap('More', 'Private domains', 'Add Domain');
  await type('Domain name', name);
  await tap('Continue');
  const [address] = storedAddresses();
  const {domains} = await callServer('GET /v1/domains', {address});
  const [mx, token] = domains[0].records.map(({value}) => value);
  return {name: domains[0].name, mx, token};
};

export const publishRecords = ({name, mx, token, error}) =>
  callServer(`PUT /dev/dns/${name}`, {
    body: {
      mx: mx && [{exchange: mx, priority: 10}],
      txt: token && [[token]],
      error,
    },
  });

/** Verifies a new domain and makes an address on it, which ends on Home. */
export const addAddressOnOwnDomain = async () => {
  const domain = await addDomain();
  await publishRecords(domain);
  await tap('Verify', 'Create an address');
  await type('Name', 'support');
  await tap('Create');
  return domain;
};
