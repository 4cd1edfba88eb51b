/**
 * Counts one `action` against its limit by email and address, and then against its limit by email.
 * In this order, a call that one address's limit refuses does not count against the owner.
 */
export async function consumeEmailLimits(rateLimiter, action, { email, clientAddress }) {
  await rateLimiter.consume(`${action}ByEmailAndAddress`, `${email} ${clientAddress}`);
  await rateLimiter.consume(`${action}ByEmail`, email);
}
