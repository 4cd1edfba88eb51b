import AsyncStorage from '@react-native-async-storage/async-storage';

import { draft$, restoreDraft, updateDraft } from './draft';

test('a stored draft of another version is discarded', async () => {
  await AsyncStorage.setItem('draft', JSON.stringify({ version: 0, draft: { storyText: 'Old' } }));

  await restoreDraft();

  expect(draft$.peek().storyText).toBe('');
});

test('a change from null to an empty list notifies listeners', async () => {
  await restoreDraft();
  const listener = jest.fn();
  const unsubscribe = draft$.onChange(listener);

  updateDraft({ subjects: [] });

  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(1);
});
