export function hasActivePro({ proExpiresAt }) {
  return proExpiresAt !== null && proExpiresAt > new Date();
}
