import {Resolver} from 'node:dns/promises';
import {SECOND} from '../units.js';

/** Node's resolver, new for each question so that Verify never reads its cache. */
export const createResolver = ({DNS_SERVERS, DNS_SECONDS}) => {
  const fresh = () => {
    // The second try waits twice as long as the first.
    const timeout = Math.ceil((DNS_SECONDS * SECOND) / 3);
    const resolver = new Resolver({timeout, tries: 2});
    if (DNS_SERVERS) {
      resolver.setServers(DNS_SERVERS);
    }
    return resolver;
  };
  return {
    resolveMx: name => fresh().resolveMx(name),
    resolveTxt: name => fresh().resolveTxt(name),
  };
};
