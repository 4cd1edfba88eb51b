import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { useRootStack } from '@/hooks/useRootStack';
import { draft$, resetDraft, updateDraft } from '@/state/draft';
import { createSavedSubject } from '@/state/draft-subjects';
import { isCreateRoute } from '@/utils/create-routes';
import { getChoicesFingerprint, hasUserContent } from '@/utils/draft-choices';

const STEP_ROUTE_NAMES = {
  photo: ['CreatePhoto'],
  story: ['CreatePhoto', 'CreateStory'],
  options: ['CreatePhoto', 'CreateStory', 'CreateOptions'],
};

// A comic that was cached in format 1 has names only, so it needs a new photo.
const listSubjects = ({ subjects, subjectNames }) =>
  subjects ?? subjectNames.map((name) => ({ id: null, kind: 'person', name }));

function getSubjectsAndOptions(comic) {
  const subjects = listSubjects(comic);
  return {
    subjects: subjects.filter(({ id }) => id).map(createSavedSubject),
    missingSubjects: subjects.filter(({ id }) => !id).map(({ kind, name }) => ({ kind, name })),
    styleId: comic.styleId,
    panelCount: comic.panelCount,
    captionLang: comic.captionLang,
  };
}

function startSequelDraft(comic) {
  const { id, title, episodeNumber = 1, episodeCount = 1, styleId } = comic;
  // A sequel of an earlier episode is numbered after the later ones.
  const nextEpisodeNumber = Math.max(episodeNumber, episodeCount) + 1;
  resetDraft({
    ...getSubjectsAndOptions(comic),
    previousComic: { id, title, styleId, nextEpisodeNumber },
  });
}

const getPreviousComic = ({ previousComicId, seriesTitle, episodeNumber, styleId }) =>
  previousComicId
    ? { id: previousComicId, title: seriesTitle, styleId, nextEpisodeNumber: episodeNumber }
    : null;

function startRevisionDraft(comic) {
  const { submittedScript } = draft$.peek();
  resetDraft({
    ...getSubjectsAndOptions(comic),
    revisedComicId: comic.id,
    templateId: comic.templateId,
    storyText: comic.storyText ?? '',
    detailText: comic.detailText ?? '',
    leadKey: comic.subjects?.[comic.leadIndex]?.id ?? null,
    previousComic: getPreviousComic(comic),
  });
  if (submittedScript?.comicId !== comic.id) return;
  // The subjects are saved ones now, which changes the fingerprint of the same choices.
  const fingerprint = getChoicesFingerprint(draft$.peek(), comic);
  updateDraft({ scriptPreview: { ...submittedScript.scriptPreview, fingerprint } });
}

/** `isCurrent` resumes the draft. Otherwise `startDraft` replaces it, if the user agrees. */
function useOpenDraft() {
  const { t } = useTranslation('create');
  const { showConfirmation } = useDialogs();
  const { getRoutes, setRoutes } = useRootStack();

  const confirmReplacement = () =>
    showConfirmation({
      title: t('replaceDraft.title'),
      message: t('replaceDraft.message'),
      confirmLabel: t('startOver.confirm'),
      cancelLabel: t('startOver.keep'),
      isDestructive: true,
    });

  function openStep(step) {
    // A step that is open beneath this screen holds the replaced draft in its form.
    setRoutes([
      ...getRoutes().filter((route) => !isCreateRoute(route)),
      ...STEP_ROUTE_NAMES[step].map((name) => ({ name })),
    ]);
  }

  return async function openDraft({ isCurrent, startDraft, step }) {
    if (!isCurrent) {
      if (hasUserContent(draft$.peek()) && !(await confirmReplacement())) return;
      startDraft();
    }
    const { subjects, missingSubjects } = draft$.peek();
    openStep(subjects.length === 0 || missingSubjects.length > 0 ? 'photo' : step);
  };
}

/** Returns a function that opens Story for a comic's sequel, or Photo when a photo has expired. */
export function useStartNextEpisode() {
  const openDraft = useOpenDraft();

  return (comic) =>
    openDraft({
      isCurrent: draft$.peek().previousComic?.id === comic.id,
      startDraft: () => startSequelDraft(comic),
      step: 'story',
    });
}

/** Returns a function that opens `step`, 'story' or 'options', with all of a comic's choices. */
export function useReviseStory() {
  const openDraft = useOpenDraft();

  return (comic, { step = 'story' } = {}) =>
    openDraft({
      isCurrent: draft$.peek().revisedComicId === comic.id,
      startDraft: () => startRevisionDraft(comic),
      step,
    });
}
