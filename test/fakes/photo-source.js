export function createFakePhotoSource() {
  return {};
}
