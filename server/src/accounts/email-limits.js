/**
 * Counts one `action` against its limit by email and address, and then against its limit by email.
 * In this order, a call that one address's limit refuses does not count against the owner.
 * A `trustedDeviceId` replaces the address. Each sign-in issues another one, so the trusted devices
 * of an email share a limit by email, separate from that of the other clients.
 */
export async function consumeEmailLimits(rateLimiter, action, caller) {
  const { email, clientAddress, trustedDeviceId } = caller;
  const clientKey = `${email} ${trustedDeviceId ?? clientAddress}`;
  const emailKey = trustedDeviceId ? `${email} trusted` : email;
  await rateLimiter.consumeLimit(`${action}ByEmailAndAddress`, clientKey);
  await rateLimiter.consumeLimit(`${action}ByEmail`, emailKey);
}
