import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {bodyOf} from './api.js';

/** A new subscriber's pending claim, with ways to publish and check its records. */
export const claimDomain = async (server, {name, ...purchase} = {}) => {
  const owner = await server.createSubscriber(purchase);
  const domain = await bodyOf(
    owner.post('/v1/domains', {
      name: name ?? `d${randomBytes(4).toString('hex')}.example`,
    }),
    201,
  );
  const [{value: exchange, priority}, {value: token}] = domain.records;
  const path = `/v1/domains/${domain.id}`;
  const rightRecords = {mx: [{exchange, priority}], txt: [[token]]};
  return {
    ...domain,
    owner,
    token,
    path,
    publish: changes =>
      server.standIns.resolver.publish(domain.name, {
        ...rightRecords,
        ...changes,
      }),
    verify: () => bodyOf(owner.post(`${path}/verify`)),
    /** `[status, suspended_reason]`, as listed. */
    standing: async (caller = owner) => {
      const listed = (await caller.domains()).find(({id}) => id === domain.id);
      return [listed.status, listed.suspended_reason];
    },
  };
};

export const verifiedDomain = async (server, options) => {
  const domain = await claimDomain(server, options);
  await domain.publish();
  assert.equal((await domain.verify()).status, 'verified');
  return domain;
};
