import { expectLoadedImage } from '../support/app-driver.js';
import { getRenderButton, openOptions } from '../support/create-flow.js';
import { waitForCachedComic } from '../support/device-storage.js';
import { expect, test } from '../support/fixtures.js';
import {
  chooseComicAction,
  getComicPage,
  openComic,
  pressDialogButton,
} from '../support/library-flow.js';
import { API_URL } from '../support/locations.js';

test('10. Share link', async ({ app, page, user, consoleMonitor }) => {
  const comic = await user.renderComic();
  await app.launchApp({ user });
  await openComic(app, comic);

  // The browser preview copies the link where a phone opens the share sheet.
  await app.pressButton('Share link');
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toMatch(/\/s\/[\w-]{10}$/);
  const url = await readClipboard();
  expect(url).toBe(`${API_URL}/s/${(await user.getComic(comic.id)).shareSlug}`);

  const linkPage = await page.context().newPage();
  await linkPage.goto(url);
  await expect(linkPage.getByRole('heading', { name: comic.title })).toBeVisible();
  await expect(linkPage.getByRole('figure')).toHaveCount(comic.panelCount);
  await expect(linkPage.getByRole('figure')).toContainText(
    comic.panels.map((panel) => panel.captionText),
  );
  for (const figure of await linkPage.getByRole('figure').all()) await expectLoadedImage(figure);
  await expect(linkPage.getByRole('button').or(linkPage.getByRole('textbox'))).toHaveCount(0);

  await page.bringToFront();
  await chooseComicAction(app, 'Delete');
  await pressDialogButton(app, 'Delete');
  await app.waitForText('No comics yet – create your first');
  await user.request.get(`/comics/${comic.id}`).expect(404);

  consoleMonitor.allowFailedRequests(410);
  await linkPage.reload();
  await expect(
    linkPage.getByRole('heading', { name: 'This comic is no longer shared' }),
  ).toBeVisible();
  await expect(linkPage.getByRole('figure')).toHaveCount(0);
});

test('11. Offline', async ({ app, page, user, consoleMonitor }) => {
  const comic = await user.renderComic();
  const card = page.getByRole('button', { name: comic.title });
  await app.launchApp({ user });
  await expectLoadedImage(app.getButton('Cartoon'));
  await app.openTab('myComics');
  await expectLoadedImage(card);
  await waitForCachedComic(page, comic);

  consoleMonitor.allowFailedRequests('ERR_INTERNET_DISCONNECTED');
  await app.relaunchOffline();

  await app.openTab('myComics');
  await expectLoadedImage(card);
  await card.click();
  await expectLoadedImage(getComicPage(app, comic));
  await app.getByRole('tab', 'Panels').click();
  await expectLoadedImage(app.getByRole('img', /^Panel 1\b/));
  await app.pressButton('Back');

  await app.openTab('home');
  await openOptions(app);
  await expectLoadedImage(app.getByRole('radio', 'Cartoon'));
  await expect(getRenderButton(app)).toBeDisabled();
  await expect(app.getText("You're offline")).toBeInViewport();
});

test('12. Empty library', async ({ app, user }) => {
  await app.launchApp({ user });

  await app.openTab('myComics');
  await app.waitForText('No comics yet – create your first');
  await app.pressButton('Create a comic');

  await expect(app.getByRole('heading', 'Photo')).toBeVisible();
  await expect(app.getButton('Choose a photo')).toBeEnabled();
});

test('shows Create above the tab bar at 320 x 568', async ({ app, page, user }) => {
  await user.renderComic();
  await page.setViewportSize({ width: 320, height: 568 });

  await app.launchApp({ user });

  await app.waitForText('Your latest comics');
  const buttonBox = await app.getButton('Create').boundingBox();
  const tabBox = await app.getByRole('tab', 'Home').boundingBox();
  expect(buttonBox.y + buttonBox.height).toBeLessThan(tabBox.y);
});
