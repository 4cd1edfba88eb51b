import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** The key of a per-address rate limit. One IPv6 subscriber holds a whole /64 block. */
export function getClientAddress({ ip = '' }) {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':');
}
