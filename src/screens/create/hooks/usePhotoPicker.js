import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { getErrorCode } from '@/services/api/errors';
import { setDraftPhoto } from '@/state/draft';

/** `deniedMethod` or `error` describes the latest pick. A failed pick keeps the current photo. */
export function usePhotoPicker() {
  const { photoSource } = useServices();
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (method) => photoSource.pickPhoto(method),
    onSuccess: (photo, method) => photo && setDraftPhoto({ ...photo, method }),
  });
  const isDenied = getErrorCode(error) === 'permission_denied';

  return {
    pickPhoto: mutate,
    pendingMethod: isPending ? variables : null,
    deniedMethod: isDenied ? variables : null,
    error: isDenied ? null : error,
  };
}
