import { randomUUID } from 'expo-crypto';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { AppError } from './api/errors';
import { prepareEditedPhoto, preparePhoto } from './photo-preparation';
import { createPhotoStore } from './photo-store';

/**
 * @typedef {'camera' | 'library'} PhotoMethod
 * @typedef {{ fileName: string, mimeType: string, width: number, height: number }} PhotoFile
 */

// Quality 1 makes the picker copy the original, so that the photo is encoded only once.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

// The iOS camera has no original to copy, and at quality 1 its JPEG can exceed the size limit.
const CAMERA_OPTIONS = { ...PICKER_OPTIONS, quality: 0.9 };

const PICKERS = {
  camera: {
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launchPicker: () => ImagePicker.launchCameraAsync(CAMERA_OPTIONS),
  },
  library: {
    requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launchPicker: () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS),
  },
};

async function pickAsset(method) {
  const deniedError = new AppError('permission_denied', `Permission for ${method} was denied.`);
  const { granted } = await PICKERS[method].requestPermission();
  if (!granted) throw deniedError;

  return PICKERS[method].launchPicker().catch((error) => {
    // Before Android 10 the camera also asks for the storage permission.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? deniedError : error;
  });
}

export function createPhotoSource(store = createPhotoStore()) {
  /** @returns {Promise<PhotoFile>} */
  async function storePhoto({ uri, width, height, format }) {
    const fileName = `${randomUUID()}.${format}`;
    await store.importFile(uri, fileName);
    return { fileName, mimeType: `image/${format}`, width, height };
  }

  async function importResult(pickerResult) {
    const asset = pickerResult?.assets?.[0];
    if (!asset) return null;
    try {
      return await storePhoto(await preparePhoto(asset));
    } finally {
      // The picker's copy has the original's location metadata.
      await store.deleteTemporaryFile(asset.uri);
    }
  }

  return {
    /** Takes a PhotoMethod. Resolves to null when the user cancels. */
    pickPhoto: async (method) => importResult(await pickAsset(method)),

    /** The photo that was taken while Android had terminated the app's process, or null. */
    getPendingPhoto: async () => importResult(await ImagePicker.getPendingResultAsync()),

    /** Stores a rotated and cropped copy of a PhotoFile. `edit` is `{ degrees, cropBox }`. */
    async editPhoto(photo, edit) {
      const uri = await store.findUri(photo.fileName);
      return storePhoto(await prepareEditedPhoto({ ...photo, uri }, edit));
    },

    findUri: store.findUri,
    createUploadPart: store.createUploadPart,
    deleteOtherFiles: store.deleteOtherFiles,
    openSettings: () => Linking.openSettings(),
  };
}
