import ipaddr from 'ipaddr.js';

/** What one subscriber holds, and so what a rate limit counts: an IPv4 address, or an IPv6 /64. */
export function addressRange(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
