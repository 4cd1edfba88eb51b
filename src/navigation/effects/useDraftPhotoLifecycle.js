import { useSelector } from '@legendapp/state/react';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { draft$, listDraftFileNames } from '@/state/draft';
import { applyPickedPhoto, removeDraftPhoto } from '@/state/draft-subjects';

import { navigationRef } from '../navigation-ref';

async function syncPhotoFiles(photoSource) {
  await photoSource.deleteOtherFiles(listDraftFileNames(draft$.peek()));
  for (const { fileName } of draft$.peek().photos) {
    if (!(await photoSource.findUri(fileName))) removeDraftPhoto(fileName);
  }
}

/**
 * Deletes a photo's file when it leaves the draft, drops a photo whose file is missing, and
 * recovers one that Android interrupted.
 */
export function useDraftPhotoLifecycle() {
  const { photoSource } = useServices();
  const { showError } = useToast();
  const fileNames = useSelector(() => listDraftFileNames(draft$.get()).join());

  useEffect(() => {
    // A failed deletion is repeated at the next change or launch.
    syncPhotoFiles(photoSource).catch(() => {});
  }, [photoSource, fileNames]);

  const recoverPendingPhoto = useEffectEvent(async () => {
    const photo = await photoSource.getPendingPhoto().catch(showError);
    if (!photo) return;
    applyPickedPhoto(photo);
    navigationRef.navigate('CreatePhoto');
  });

  useEffect(() => {
    recoverPendingPhoto();
  }, []);
}
