import {BlockList, isIP} from 'node:net';
import {clientOf} from '../limits/clients.js';
import {createTally} from '../limits/tally.js';

const familyOf = ip => `ipv${isIP(ip)}`;

const proxyMatcher = (networks = []) => {
  const proxies = new BlockList();
  for (const [ip, prefix] of networks.map(network => network.split('/'))) {
    if (prefix) {
      proxies.addSubnet(ip, Number(prefix), familyOf(ip));
    } else {
      proxies.addAddress(ip, familyOf(ip));
    }
  }
  return ip => isIP(ip) > 0 && proxies.check(ip, familyOf(ip));
};

/** Drops connections past the limits. A trusted proxy speaks for many clients. */
export const limitConnections = (server, settings) => {
  const isProxy = proxyMatcher(settings.TRUSTED_PROXIES);
  const perClient = createTally(settings.HTTP_CLIENT_CONNECTIONS);
  server.maxConnections = settings.HTTP_CONNECTIONS;
  server.on('connection', socket => {
    if (isProxy(socket.remoteAddress)) {
      return;
    }
    const client = clientOf(socket.remoteAddress);
    if (perClient.enter(client)) {
      socket.on('close', () => perClient.leave(client));
    } else {
      socket.destroy();
    }
  });
};
