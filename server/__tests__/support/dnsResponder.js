import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import dnsPacket from 'dns-packet';

export const RCODE = {SERVFAIL: 2, NXDOMAIN: 3, REFUSED: 5};

const toData = {
  TXT: chunks => [...chunks],
  MX: line => {
    const [preference, exchange] = line.split(' ');
    return {preference: Number(preference), exchange};
  },
};

/** Answers every name with `{MX: ['10 host'], TXT: [[chunk]], rcode, silent}`. */
export const startDnsResponder = async ({rcode = 0, silent, ...records}) => {
  const socket = createSocket('udp4');
  socket.on('message', (query, {port, address}) => {
    const {id, questions} = dnsPacket.decode(query);
    const [{name, type}] = questions;
    const answers = (records[type] ?? []).map(record => ({
      name,
      type,
      ttl: 300,
      data: toData[type](record),
    }));
    const flags = dnsPacket.RECURSION_AVAILABLE + rcode;
    if (!silent) {
      socket.send(
        dnsPacket.encode({id, type: 'response', flags, questions, answers}),
        port,
        address,
      );
    }
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  return {
    address: `127.0.0.1:${socket.address().port}`,
    close: () => socket.close(),
  };
};
