import {isIP, isIPv6} from 'node:net';
import ipaddr from 'ipaddr.js';

/** Who a limit applies to: an IPv4 address, or the /64 that one IPv6 site gets. */
export const clientOf = (ip = '') => {
  if (!isIPv6(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip.split('%')[0]);
  return address.parts?.slice(0, 4).join(':') ?? address.toString();
};

export const isLoopback = host =>
  isIP(host)
    ? ipaddr.process(host).range() === 'loopback'
    : host === 'localhost';
