export function createBrowserPhotoSource() {
  return {};
}
