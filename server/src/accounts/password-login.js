import { ApiError } from '../http/api-error.js';
import { createDeviceCookie } from './device-cookies.js';
import { hashSecret, verifySecret } from './secret-hashing.js';
import { createSession } from './sessions.js';
import { findPasswordUser, insertUser, lockUser } from './user-repository.js';

const createCredentialsError = () =>
  new ApiError(401, 'invalid_credentials', 'email and password match no account.');

export async function createPasswordSession(transaction, user) {
  return {
    user,
    token: await createSession(transaction, user.id),
    deviceCookie: await createDeviceCookie(transaction, user.id),
  };
}

export async function signUp({ database }, { email, password, locale }) {
  const passwordHash = await hashSecret(password);
  return database.transaction(async (transaction) => {
    const user = await insertUser(transaction, { email, passwordHash, locale });
    if (!user) throw new ApiError(409, 'email_taken', 'email already belongs to an account.');
    return createPasswordSession(transaction, user);
  });
}

export async function logIn({ database }, { email, password }) {
  const { id, passwordHash } = (await findPasswordUser(database, email)) ?? {};
  if (!(await verifySecret(password, passwordHash))) throw createCredentialsError();
  return database.transaction(async (transaction) => {
    // A reset that committed during the verification must also lock this caller out.
    const user = await lockUser(transaction, id);
    if (user?.passwordHash !== passwordHash) throw createCredentialsError();
    return createPasswordSession(transaction, user);
  });
}
