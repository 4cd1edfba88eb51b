import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

import { useAnalytics } from '@/context/ServicesContext';
import { ACCOUNT_QUERY_KEY } from '@/queries/account';
import { useCreateComicMutation } from '@/queries/comics';
import { useEnableNotifications, useNotificationPermissionQuery } from '@/queries/notifications';
import { usePhotoUpload } from '@/queries/photos';
import { AppError, getErrorCode } from '@/services/api/errors';
import { draft$, resetDraft, updateDraft } from '@/state/draft';
import { normalizeText } from '@/utils/text';

import { getRenderProblem } from '../render-problem';
import { getCorrections, listSubjectNames } from '../subjects';

const MUTATION_KEY = ['start-render'];

/** The same request keeps its key, across restarts too, so a lost reply costs no second credit. */
function getIdempotencyKey(request) {
  const json = JSON.stringify(request);
  if (draft$.peek().lastRequest?.json !== json) {
    const idempotencyKey = createUuid({ random: getRandomBytes(16) });
    updateDraft({ lastRequest: { json, idempotencyKey } });
  }
  return draft$.peek().lastRequest.idempotencyKey;
}

function useComicCreation({ photo, subjects, templateId, storyText }) {
  const upload = usePhotoUpload({ photo, subjects: getCorrections(subjects) });
  const creation = useCreateComicMutation();

  async function postComic(options, { isExpired }) {
    const request = {
      photoId: await upload.getPhotoId({ isExpired }),
      ...(templateId ? { templateId } : { storyText: normalizeText(storyText) }),
      subjectNames: listSubjectNames(subjects),
      ...options,
    };
    return creation.mutateAsync({ request, idempotencyKey: getIdempotencyKey(request) });
  }

  async function createComic(options) {
    if (!photo) throw new AppError('photo_not_found', 'The draft has no photo.');
    return postComic(options, { isExpired: false }).catch((error) => {
      if (getErrorCode(error) !== 'photo_not_found') throw error;
      return postComic(options, { isExpired: true });
    });
  }

  return { createComic, uploadError: upload.error };
}

/** `startRender` takes `{ styleId, panelCount, captionLang }`; the rest comes from `draft`. */
export function useStartRender(draft) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { trackEvent } = useAnalytics();
  const { data: notificationStatus } = useNotificationPermissionQuery();
  const enableNotifications = useEnableNotifications();
  const { createComic, uploadError } = useComicCreation(draft);

  function handleSuccess(comic) {
    trackEvent('render_started', { ...comic, subjectCount: comic.subjectNames.length });
    const tabsRoute = navigation.getState().routes.find(({ name }) => name === 'Tabs');
    const renderingRoute = { name: 'Rendering', params: { comicId: comic.id } };
    navigation.reset({ index: 1, routes: [tabsRoute ?? { name: 'Tabs' }, renderingRoute] });
    resetDraft();
    if (notificationStatus === 'undetermined') enableNotifications();
  }

  function handleError(error) {
    if (getErrorCode(error) !== 'no_credit') return;
    queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    navigation.navigate('Paywall');
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: createComic,
    onSuccess: handleSuccess,
    onError: handleError,
  });

  function startRender(options) {
    // `isPending` changes only with the next render, which a double tap can precede.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutation.mutate(options);
  }

  const problem = getRenderProblem({ uploadError, renderError: mutation.error });
  return { startRender, isStarting: mutation.isPending, problem };
}
