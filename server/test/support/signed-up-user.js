import { afterEach, beforeEach } from 'vitest';

/** A new user for each test. Jobs are drained afterwards, so none runs into the next test. */
export function useSignedUpUser(server) {
  const user = {};
  beforeEach(async () => {
    Object.assign(user, await server.signUp());
  });
  afterEach(() => server.drainJobs());
  return user;
}
