import { useSelector } from '@legendapp/state/react';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { draft$, listDraftFileNames } from '@/state/draft';
import { addDraftPhoto } from '@/state/draft-subjects';

import { navigationRef } from '../navigation-ref';

/** Deletes a photo when it leaves the draft, and recovers one that Android interrupted. */
export function useDraftPhotoLifecycle() {
  const { photoSource } = useServices();
  const { showError } = useToast();
  const fileNamesJson = useSelector(() => JSON.stringify(listDraftFileNames(draft$.get())));

  useEffect(() => {
    // A failed deletion is repeated at the next change or launch.
    photoSource.deleteOtherFiles(JSON.parse(fileNamesJson)).catch(() => {});
  }, [photoSource, fileNamesJson]);

  const recoverPendingPhoto = useEffectEvent(async () => {
    const photo = await photoSource.getPendingPhoto().catch(showError);
    if (!photo) return;
    addDraftPhoto(photo);
    navigationRef.navigate('CreatePhoto');
  });

  useEffect(() => {
    recoverPendingPhoto();
  }, []);
}
