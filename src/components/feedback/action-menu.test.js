import { act, screen } from '@testing-library/react-native';
import { createErrorReply } from '@test/fakes/api';
import { createComic } from '@test/fixtures/comic';
import { navigateTo, pressButton, returnToApp, waitForRoute } from '@test/render-app';
import { renderViewer } from '@test/render-viewer';
import { AccessibilityInfo, ActionSheetIOS } from 'react-native';

const showSystemSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockReturnValue();
const dismissSystemSheet = jest.spyOn(ActionSheetIOS, 'dismissActionSheet').mockReturnValue();

async function openMenu({ isScreenReaderEnabled }) {
  showSystemSheet.mockClear();
  dismissSystemSheet.mockClear();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
  const app = await renderViewer(createComic());
  await pressButton('More actions');
  return app;
}

async function expireSession(api) {
  api.setHandler('GET /account', createErrorReply(401, 'unauthenticated'));
  await returnToApp();
  await waitForRoute('SignIn');
}

test('an expired session closes the open menu', async () => {
  const { api } = await openMenu({ isScreenReaderEnabled: false });
  await screen.findByText('Rename');

  await expireSession(api);

  expect(screen.queryByText('Rename', { includeHiddenElements: true })).toBeNull();
});

describe('with VoiceOver', () => {
  test('an action of the system sheet runs', async () => {
    await openMenu({ isScreenReaderEnabled: true });
    const [{ options }, selectRow] = showSystemSheet.mock.lastCall;

    await act(async () => selectRow(options.indexOf('Rename')));

    expect(screen.getByDisplayValue('The Shortcut')).toBeOnTheScreen();
  });

  test('an expired session dismisses the system sheet', async () => {
    const { api } = await openMenu({ isScreenReaderEnabled: true });

    await expireSession(api);

    expect(dismissSystemSheet).toHaveBeenCalledTimes(1);
  });

  test('a system sheet that the user has canceled is not dismissed again', async () => {
    await openMenu({ isScreenReaderEnabled: true });
    const [{ cancelButtonIndex }, selectRow] = showSystemSheet.mock.lastCall;

    await act(async () => selectRow(cancelButtonIndex));
    await navigateTo('Credits');

    expect(dismissSystemSheet).not.toHaveBeenCalled();
  });
});
