export function createPhotoSource() {
  return {};
}
