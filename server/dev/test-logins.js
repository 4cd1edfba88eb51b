import { hashSecret } from '../src/accounts/secret-hashing.js';
import { insertUser } from '../src/accounts/user-repository.js';

export const TEST_PASSWORD = 'panelkin-dev';

export const TEST_LOGINS = [
  { email: 'free@panelkin.test' },
  { email: 'empty@panelkin.test', freeCreditsLeft: 0 },
  { email: 'pro@panelkin.test', proPlan: 'annual', proExpiresAt: new Date('2099-01-01') },
];

/** Does not change an existing test account. */
export async function seedTestLogins({ database }) {
  const passwordHash = await hashSecret(TEST_PASSWORD);
  for (const login of TEST_LOGINS) await insertUser(database, { ...login, passwordHash });
}
