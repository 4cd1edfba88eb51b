import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil(getResult, { timeoutMs = 45_000, intervalMs = 50 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(intervalMs);
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getResult}`);
}
