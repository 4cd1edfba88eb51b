import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { setDraftPhoto, useDraft } from '@/state/draft';

import { navigationRef } from '../navigation-ref';

/** Deletes a photo when it leaves the draft, and recovers one that Android interrupted. */
export function useDraftPhotoLifecycle() {
  const { photoSource } = useServices();
  const { showError } = useToast();
  const fileName = useDraft().photo?.fileName;

  useEffect(() => {
    // A failed deletion is repeated at the next change or launch.
    photoSource.deleteOtherFiles(fileName).catch(() => {});
  }, [photoSource, fileName]);

  const recoverPendingPhoto = useEffectEvent(async () => {
    const photo = await photoSource.getPendingPhoto().catch(showError);
    if (!photo) return;
    setDraftPhoto(photo);
    navigationRef.navigate('CreatePhoto');
  });

  useEffect(() => {
    recoverPendingPhoto();
  }, []);
}
