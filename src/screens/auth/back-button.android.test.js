import { act } from '@testing-library/react-native';
import { createErrorReply } from '@test/fakes/api';
import { createUser } from '@test/fixtures/user';
import {
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
  returnToApp,
  waitForRoute,
} from '@test/render-app';
import { DeviceEventEmitter } from 'react-native';

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('the back button returns from Sign up to Sign in', async () => {
  await renderApp();
  await navigateTo('SignIn');
  await pressButton('Create an account');

  await pressBackButton();

  expect(getCurrentRoute().name).toBe('SignIn');
});

test("the back button does not return to an expired account's screen", async () => {
  const { api } = await renderApp({ account: createUser() });
  await navigateTo('Credits');
  api.setHandler('GET /account', createErrorReply(401, 'unauthenticated'));
  await returnToApp();
  await waitForRoute('SignIn');

  await pressBackButton();

  await waitForRoute('Home');
});
