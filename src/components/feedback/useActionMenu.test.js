import { createComic } from '@test/fixtures/comic';
import { pressButton } from '@test/render-app';
import { renderViewer } from '@test/render-viewer';
import { AccessibilityInfo, ActionSheetIOS, Platform } from 'react-native';

test('with a screen reader, only iOS opens the system action sheet', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const showSystemSheet = jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockReturnValue();
  await renderViewer(createComic());

  await pressButton('More actions');

  const lastLabels = showSystemSheet.mock.calls.map(([{ options }]) => options.slice(-2));
  expect(lastLabels).toEqual(Platform.select({ ios: [['Delete', 'Cancel']], android: [] }));
});
