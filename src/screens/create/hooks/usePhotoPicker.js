import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { getErrorCode } from '@/services/api/errors';
import { draft$, updateDraft } from '@/state/draft';
import { applyPickedPhoto } from '@/state/draft-subjects';

/**
 * `deniedMethod` or `error` describes the latest pick. A failed pick leaves the draft as it is.
 * `onPick` gets the index of the new photo.
 */
export function usePhotoPicker({ shownPhoto, onPick }) {
  const { photoSource } = useServices();

  async function pickPhoto({ method, replacedPhoto }) {
    updateDraft({ replacedPhotoKey: replacedPhoto?.fileName ?? null });
    const pickedPhoto = await photoSource.pickPhoto(method);
    if (!pickedPhoto) return;
    const photo = { ...pickedPhoto, method };
    applyPickedPhoto(photo);
    const index = draft$.peek().photos.findIndex(({ fileName }) => fileName === photo.fileName);
    onPick(Math.max(index, 0));
  }

  const { mutateAsync, isPending, error, variables } = useMutation({ mutationFn: pickPhoto });
  // `error` reports the failure.
  const startPhotoPick = useSingleFlight((request) => mutateAsync(request).catch(() => {}));
  const isDenied = getErrorCode(error) === 'permission_denied';

  return {
    addPhoto: (method) => startPhotoPick({ method }),
    /** Replaces `shownPhoto`, or adds the first photo. */
    changePhoto: (method) => startPhotoPick({ method, replacedPhoto: shownPhoto }),
    pendingMethod: isPending ? variables.method : null,
    deniedMethod: isDenied ? variables.method : null,
    error: isDenied ? null : error,
  };
}
