import { BrowserActionSheetProvider } from './action-sheet.browser';
import { createBrowserFileStore } from './file-store.browser';
import { createBrowserPhotoSource } from './photo-source.browser';
import { browserSharing } from './sharing.browser';
import { createBrowserTokenStorage } from './token-storage.browser';

/** Stand-ins for the native modules that the browser preview lacks. */
export function createBrowserServices() {
  return {
    tokenStorage: createBrowserTokenStorage(),
    photoSource: createBrowserPhotoSource(),
    fileStore: createBrowserFileStore(),
    sharing: browserSharing,
    ActionSheetProvider: BrowserActionSheetProvider,
  };
}
