import ipaddr from 'ipaddr.js';

const GROUPS_IN_64_BITS = 4;

/** What counts as one caller: an IPv4 address, or an IPv6 /64, since one home holds a whole one. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return 'parts' in address ? address.parts.slice(0, GROUPS_IN_64_BITS).join(':') : address.toString();
}
