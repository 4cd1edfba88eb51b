import DataLoader from 'dataloader';
import { keyBy } from 'es-toolkit';

/**
 * Returns `loadRow(key)`. Calls within `delayMs`, or else one turn of the event loop, share one
 * `findRows(keys)` query, so the busier the server, the less each request costs. Nothing is cached.
 */
export function createBatchLoader(findRows, { keyColumn, delayMs }) {
  const batchScheduleFn = delayMs ? (dispatch) => setTimeout(dispatch, delayMs) : setImmediate;
  const loader = new DataLoader(
    async (keys) => {
      const rowsByKey = keyBy(await findRows(keys), (row) => row[keyColumn]);
      return keys.map((key) => rowsByKey[key]);
    },
    { cache: false, batchScheduleFn, maxBatchSize: 100 },
  );
  return (key) => loader.load(key);
}
