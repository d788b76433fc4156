import { createHmac } from 'node:crypto';

import ipaddr from 'ipaddr.js';

// Codes and addresses are few enough to enumerate, so a hash without a secret would not hide them.
function computeHmac(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}

export function hashEmail(secret: string, email: string): string {
  return computeHmac(secret, `email:${email}`);
}

export function hashCode(secret: string, email: string, code: string): string {
  return computeHmac(secret, `code:${email}:${code}`);
}

export function hashIpAddress(secret: string, ipAddress: string): string {
  return computeHmac(secret, `ip:${getClientNetwork(ipAddress)}`);
}

/** One IPv6 client controls a whole /64 network, so all of its addresses count as one. */
function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
