import { Platform } from 'react-native';

/** Grants the permission on request. `openNotification(comicId)` simulates a tap. */
export function createFakePush() {
  let permissionStatus = 'undetermined';
  let pendingComicId = null;
  let openListener = null;

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') permissionStatus = 'granted';
      return permissionStatus;
    },
    getDeviceToken: async () => ({
      platform: Platform.OS === 'android' ? 'android' : 'ios',
      token: 'fake-device-token',
    }),
    revokeDeviceToken: async () => {},
    addOpenListener(listener) {
      openListener = listener;
      if (pendingComicId) listener(pendingComicId);
      pendingComicId = null;
      return () => {
        openListener = null;
      };
    },
    openSettings: async () => {},

    setPermissionStatus(status) {
      permissionStatus = status;
    },
    openNotification(comicId) {
      if (openListener) openListener(comicId);
      else pendingComicId = comicId;
    },
  };
}
