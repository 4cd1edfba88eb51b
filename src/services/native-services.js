import { ActionSheetProvider } from '@expo/react-native-action-sheet';

import { createBilling } from './billing';
import { createFileStore } from './file-store';
import { identity } from './identity';
import { createPhotoSource } from './photo-source';
import { createPush } from './push';
import { sharing } from './sharing';
import { createTokenStorage } from './token-storage';

export function createNativeServices() {
  return {
    tokenStorage: createTokenStorage(),
    billing: createBilling(),
    identity,
    push: createPush(),
    photoSource: createPhotoSource(),
    fileStore: createFileStore(),
    sharing,
    ActionSheetProvider,
  };
}
