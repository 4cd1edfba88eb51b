import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createPhotoSource } from './photo-source';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

/** A manipulator context whose saved file holds the name of its format. */
function createContext(decodedSize) {
  let size = decodedSize;
  const saveAsync = async ({ format }) => ({ ...size, uri: writeCacheFile('saved', format) });
  const context = {
    resize(newSize) {
      size = newSize;
      return context;
    },
    rotate: jest.fn(() => context),
    crop: jest.fn(({ width, height }) => context.resize({ width, height })),
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  };
  return context;
}

function createPickerResult({ decodedSize, ...overrides } = {}) {
  const uri = writeCacheFile('original', 'original');
  const asset = {
    uri,
    mimeType: 'image/jpeg',
    width: 4000,
    height: 3000,
    fileSize: 1000,
    ...overrides,
  };
  ImageManipulator.manipulate.mockReturnValue(
    createContext(decodedSize ?? { width: asset.width, height: asset.height }),
  );
  return { canceled: false, assets: [asset] };
}

function pickFromLibrary(overrides) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(overrides));
  return createPhotoSource().pickPhoto('library');
}

const readStoredFile = async ({ fileName }) =>
  new File(await createPhotoSource().findUri(fileName)).text();

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('preparation', () => {
  test.each([
    [
      { width: 4000, height: 3000 },
      { width: 2048, height: 1536 },
    ],
    [
      { width: 512, height: 700 },
      { width: 512, height: 700 },
    ],
    [{ decodedSize: { width: 3000, height: 4000 } }, { width: 1536, height: 2048 }],
  ])('the asset %j is stored as %j', async (asset, expectedSize) => {
    expect(await pickFromLibrary(asset)).toMatchObject(expectedSize);
  });

  test.each([
    ['image/heic', 'jpeg'],
    ['image/heif', 'jpeg'],
    ['image/jpeg', 'jpeg'],
  ])('%s is encoded again as %s', async (mimeType, format) => {
    const photo = await pickFromLibrary({ mimeType });

    expect([photo.mimeType, await readStoredFile(photo)]).toEqual([`image/${format}`, format]);
  });

  test('a reduced PNG stays a PNG, so that the server can make transparent corners white', async () => {
    const photo = await pickFromLibrary({ mimeType: 'image/png' });

    expect([photo.mimeType, await readStoredFile(photo)]).toEqual(['image/png', 'png']);
  });

  test.each([
    ['unsupported_format', { mimeType: 'image/gif' }],
    ['payload_too_large', { fileSize: 15 * 2 ** 20 + 1 }],
    ['photo_too_small', { width: 511, height: 900 }],
    ['photo_too_narrow', { width: 9000, height: 2000 }],
  ])('%s refuses %j', async (code, asset) => {
    await expect(pickFromLibrary(asset)).rejects.toMatchObject({ code });
  });

  test.each([
    { width: 9248, height: 6936, fileSize: 20 * 2 ** 20 },
    { width: 16_320, height: 12_240, fileSize: 60 * 2 ** 20 },
  ])('the high-resolution asset %j is reduced while it is decoded', async (asset) => {
    const reducedImage = { release() {} };
    jest.spyOn(Image, 'loadAsync').mockResolvedValue(reducedImage);

    const photo = await pickFromLibrary({ ...asset, decodedSize: { width: 4096, height: 3072 } });

    expect(photo).toMatchObject({ width: 2048, height: 1536 });
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(reducedImage);
  });

  test('an undecodable file is refused as corrupt', async () => {
    const renderAsync = () => Promise.reject(new Error('Could not load the image'));
    ImageManipulator.manipulate.mockReturnValueOnce({ renderAsync, release() {} });

    await expect(pickFromLibrary()).rejects.toMatchObject({ code: 'corrupt_image' });
  });
});

describe('editing', () => {
  async function editPhoto(edit, asset) {
    const photo = await pickFromLibrary(asset);
    const context = createContext(photo);
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, editedPhoto: await createPhotoSource().editPhoto(photo, edit) };
  }

  test('the crop is measured on the rotated photo', async () => {
    const cropBox = { x: 0.5, y: 0.25, width: 0.5, height: 0.5 };

    const { context } = await editPhoto({ degrees: 90, cropBox });

    expect(context.rotate).toHaveBeenCalledWith(90);
    expect(context.crop).toHaveBeenCalledWith({
      originX: 768,
      originY: 512,
      width: 768,
      height: 1024,
    });
  });

  test('rounding keeps the crop inside the photo and at the minimum size', async () => {
    const cropBox = { x: 0.7504, y: 0, width: 0.2496, height: 1 };

    const { context } = await editPhoto({ degrees: 0, cropBox });

    expect(context.crop).toHaveBeenCalledWith({
      originX: 1536,
      originY: 0,
      width: 512,
      height: 1536,
    });
  });

  test('an edited PNG stays a PNG', async () => {
    const edit = { degrees: 90, cropBox: { x: 0, y: 0, width: 1, height: 1 } };

    const { editedPhoto } = await editPhoto(edit, { mimeType: 'image/png' });

    expect(await readStoredFile(editedPhoto)).toBe('png');
  });
});

describe('the picker', () => {
  test.each([
    ['camera', ImagePicker.requestCameraPermissionsAsync],
    ['library', ImagePicker.requestMediaLibraryPermissionsAsync],
  ])('a denied %s permission is reported', async (method, requestPermission) => {
    requestPermission.mockResolvedValue({ granted: false });

    await expect(createPhotoSource().pickPhoto(method)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test('a storage permission that the camera was denied is reported', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(createPhotoSource().pickPhoto('camera')).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  test('canceling resolves to null', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createPhotoSource().pickPhoto('camera')).toBeNull();
  });

  test('a pending result is prepared like a picked photo', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult());

    expect(await createPhotoSource().getPendingPhoto()).toMatchObject({ width: 2048 });
  });

  test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
    'the pending result %j resolves to null',
    async (result) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(result);

      expect(await createPhotoSource().getPendingPhoto()).toBeNull();
    },
  );
});

describe('storage', () => {
  test('no copy of the photo stays in the cache', async () => {
    await pickFromLibrary();

    expect(new Directory(Paths.cache).list()).toEqual([]);
  });

  test('the upload part names the file in the document directory', async () => {
    const photo = await pickFromLibrary();

    expect(await createPhotoSource().createUploadPart(photo)).toEqual({
      uri: new File(Paths.document, 'draft', photo.fileName).uri,
      name: photo.fileName,
      type: 'image/jpeg',
    });
  });

  test('deleteOtherFiles keeps only the named files', async () => {
    const photoSource = createPhotoSource();
    const [oldPhoto, newPhoto] = [await pickFromLibrary(), await pickFromLibrary()];

    await photoSource.deleteOtherFiles([newPhoto.fileName]);

    expect(await photoSource.findUri(oldPhoto.fileName)).toBeNull();
    expect(await readStoredFile(newPhoto)).toBe('jpeg');
  });
});
