import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createPersistOptions, createQueryClient } from './query-client';

async function createSavedCache() {
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions();
  const saveCache = () => persistQueryClientSave({ queryClient, ...persistOptions });
  queryClient.setQueryData(['account'], { freeCreditsLeft: 2 });
  await saveCache();
  AsyncStorage.setItem.mockClear();
  return { queryClient, persister: persistOptions.persister, saveCache };
}

test('does not write the cache when only a query that is not persisted has changed', async () => {
  const { queryClient, saveCache } = await createSavedCache();
  const meta = { isPersisted: false };

  await queryClient.fetchQuery({ queryKey: ['image'], queryFn: () => 'file:///image', meta });
  await saveCache();

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('writes the cache when persisted data has changed', async () => {
  const { queryClient, persister, saveCache } = await createSavedCache();

  queryClient.setQueryData(['account'], { freeCreditsLeft: 1 });
  await saveCache();

  const { clientState } = await persister.restoreClient();
  expect(clientState.queries[0].state.data).toEqual({ freeCreditsLeft: 1 });
});

test('writes unchanged data again after the stored cache was removed', async () => {
  const { persister, saveCache } = await createSavedCache();

  await persister.removeClient();
  await saveCache();

  expect(await persister.restoreClient()).toBeDefined();
});

test('writes the cache when a persisted query was removed', async () => {
  const { queryClient, persister, saveCache } = await createSavedCache();

  queryClient.removeQueries({ queryKey: ['account'] });
  await saveCache();

  expect((await persister.restoreClient()).clientState.queries).toEqual([]);
});
