/**
 * Counts one `action` against its limit by email and address, and then against its limit by email.
 * In this order, a call that one address's limit refuses does not count against the owner.
 * A `trustedDeviceId` replaces the address, and exempts the call from the limit by email.
 */
export async function consumeEmailLimits(rateLimiter, action, caller) {
  const { email, clientAddress, trustedDeviceId } = caller;
  const clientKey = trustedDeviceId ?? clientAddress;
  await rateLimiter.consumeLimit(`${action}ByEmailAndAddress`, `${email} ${clientKey}`);
  if (!trustedDeviceId) await rateLimiter.consumeLimit(`${action}ByEmail`, email);
}
