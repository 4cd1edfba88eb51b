import AsyncStorage from '@react-native-async-storage/async-storage';

import { listRemovedSubjects } from '@/utils/photo-subjects';

import {
  draft$,
  listDraftFileNames,
  restoreDraft,
  resetDraft,
  resumeDraft,
  updateDraft,
  updateDraftText,
} from './draft';

const PHOTO = { fileName: 'photo.jpeg', mimeType: 'image/jpeg', width: 2000, height: 1000 };

const createVersionOneSubject = (x, overrides) => ({
  id: `subject-${x}`,
  kind: 'person',
  boundingBox: { x, y: 0.2, width: 0.1, height: 0.2 },
  name: '',
  isManual: false,
  isRemoved: false,
  ...overrides,
});

async function restoreStoredDraft(version, draft) {
  await AsyncStorage.setItem('draft', JSON.stringify({ version, draft }));
  await restoreDraft();
  return draft$.peek();
}

test('a stored draft of an unknown version is discarded', async () => {
  const draft = await restoreStoredDraft(0, { storyText: 'Old' });

  expect(draft.storyText).toBe('');
});

test('a change from null to an empty list notifies listeners', async () => {
  await restoreDraft();
  updateDraft({ photos: [{ ...PHOTO, detectedSubjects: null }] });
  const listener = jest.fn();
  const unsubscribe = draft$.onChange(listener);

  updateDraft({ photos: [{ ...PHOTO, detectedSubjects: [] }] });

  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(1);
});

describe('typed text', () => {
  const listStoredStories = () =>
    AsyncStorage.setItem.mock.calls.map(([, json]) => JSON.parse(json).draft.storyText);

  beforeEach(() => {
    jest.useFakeTimers();
    AsyncStorage.setItem.mockClear();
  });

  afterEach(() => jest.useRealTimers());

  test('is written once, when typing pauses', () => {
    for (const storyText of ['W', 'We']) updateDraftText({ storyText });

    jest.runOnlyPendingTimers();

    expect(listStoredStories()).toEqual(['We']);
  });

  test('is not written after the draft is reset', () => {
    updateDraftText({ storyText: 'Private' });

    resetDraft();
    jest.runOnlyPendingTimers();

    expect(listStoredStories()).toEqual(['']);
  });
});

describe('a version 1 draft', () => {
  test('keeps a subject removed when a marked one has the same box', async () => {
    const removed = createVersionOneSubject(0.3, { isRemoved: true });
    const marked = createVersionOneSubject(0.3, { id: 'marked', name: 'Rex', isManual: true });

    const { photos, subjects } = await restoreStoredDraft(1, {
      photo: PHOTO,
      subjects: [removed, marked],
    });

    expect(subjects).toMatchObject([{ name: 'Rex', detectedBox: null }]);
    expect(listRemovedSubjects(photos[0], subjects)).toMatchObject([
      { boundingBox: removed.boundingBox },
    ]);
  });

  test('without subjects still waits for detection', async () => {
    const draft = await restoreStoredDraft(1, { photo: PHOTO, subjects: null });

    expect(draft).toMatchObject({ photos: [{ detectedSubjects: null }], subjects: [] });
  });

  describe('of an expired session', () => {
    const restoreOwnedDraft = () =>
      restoreStoredDraft(1, { photo: PHOTO, subjects: [], storyText: 'Private', ownerId: 'owner' });

    test('is hidden, and keeps its file', async () => {
      const draft = await restoreOwnedDraft();

      expect(draft).toMatchObject({ photos: [], storyText: '' });
      expect(listDraftFileNames(draft)).toEqual([PHOTO.fileName]);
    });

    test.each([
      ['owner', 'Private', [PHOTO.fileName]],
      ['other', '', []],
    ])(
      'after the sign-in of %s has the story %j and the files %j',
      async (accountId, storyText, fileNames) => {
        await restoreOwnedDraft();

        resumeDraft(accountId);

        expect(draft$.peek().storyText).toBe(storyText);
        expect(listDraftFileNames(draft$.peek())).toEqual(fileNames);
      },
    );
  });
});
