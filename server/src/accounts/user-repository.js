import { INITIAL_FREE_CREDITS } from '../http/api-contract.js';

/** Returns the new row, or undefined when another account logs in with `fields.email`. */
export async function insertUser(database, fields) {
  const [user] = await database('users')
    .insert({ freeCreditsLeft: INITIAL_FREE_CREDITS, ...fields })
    .onConflict()
    .ignore()
    .returning('*');
  return user;
}

export function findUser(database, userId) {
  return database('users').where({ id: userId }).first();
}

/** Accounts of identity providers have no password, so an email address never finds them. */
export function findPasswordUser(database, email) {
  return database('users').where({ email }).whereNotNull('passwordHash').first();
}

/** A password account and accounts of identity providers can share one address. */
export function listUsersByEmail(database, email) {
  return database('users').where({ email });
}

export function listUsersById(database, userIds) {
  return database('users').whereIn('id', userIds);
}

/** Serializes changes to one user without blocking rows that only reference the user. */
export function lockUser(transaction, userId) {
  return transaction('users').where({ id: userId }).forNoKeyUpdate().first();
}

export async function updateUser(database, userId, changes) {
  const [user] = await database('users').where({ id: userId }).update(changes).returning('*');
  return user;
}

export async function changeFreeCredits(transaction, userId, delta) {
  await transaction('users').where({ id: userId }).increment('freeCreditsLeft', delta);
}

/** Also blocks new rows that reference the user, such as a session. */
export async function lockUserForDeletion(transaction, userId) {
  await transaction('users').where({ id: userId }).forUpdate();
}

/** Foreign keys cascade to every other row of the user, except purchases, which lose their owner. */
export async function deleteUser(database, userId) {
  await database('users').where({ id: userId }).delete();
}
