import * as Notifications from 'expo-notifications';

import { createPush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'fcm-token' }),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const createResponse = (data) => ({ notification: { request: { content: { data } } } });

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await createPush().getPermissionStatus()).toBe(expectedStatus);
});

test("the device token has the API's shape", async () => {
  expect(await createPush().getDeviceToken()).toEqual({ platform: 'android', token: 'fcm-token' });
});

test('the channel is created with the token, where the permission needed no request', async () => {
  Notifications.setNotificationChannelAsync.mockClear();

  await createPush().getDeviceToken();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'comics',
    expect.anything(),
  );
});

test('the tap that launched the app is reported and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse({ comicId: 'id' }));
  const listener = jest.fn();

  createPush().addOpenListener(listener);

  expect(listener).toHaveBeenCalledWith('id');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap on a notification without a comicId is ignored', () => {
  const listener = jest.fn();
  createPush().addOpenListener(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(createResponse({}));

  expect(listener).not.toHaveBeenCalled();
});
