export function createFakeSharing() {
  return {
    shareFile: jest.fn(async () => {}),
    shareLink: jest.fn(async () => {}),
    clearExports: jest.fn(),
  };
}
