import DataLoader from 'dataloader';
import { keyBy } from 'es-toolkit';

/**
 * Returns `loadRow(key)`. Calls in one turn of the event loop share one `findRows(keys)` query, so
 * the busier the server, the fewer queries each request costs. Nothing is cached.
 */
export function createBatchLoader(findRows, keyColumn) {
  const loader = new DataLoader(
    async (keys) => {
      const rowsByKey = keyBy(await findRows(keys), (row) => row[keyColumn]);
      return keys.map((key) => rowsByKey[key]);
    },
    { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 100 },
  );
  return (key) => loader.load(key);
}
