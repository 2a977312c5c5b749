import { isIPv6 } from 'node:net';

/**
 * The network that a request came from. Google's front end appends the address that it saw to
 * `X-Forwarded-For`; whatever stands before that is the caller's own claim.
 */
export function callerAddress(forwardedFor: string | undefined): string {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  if (!isIPv6(address) || address.includes('.')) return address;

  // An IPv6 device picks the second half of its address freely, so only the first half counts.
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
