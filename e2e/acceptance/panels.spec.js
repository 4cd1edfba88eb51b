import { expectLoadedImage } from '../support/app-driver.js';
import { expect, test } from '../support/fixtures.js';
import { getComicPage, tapPanel } from '../support/library-flow.js';

const getCenter = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

async function openFinishedComic(app, user) {
  const comic = await user.renderComic();
  await app.launchApp({ user, path: `/comics/${comic.id}` });
  await expectLoadedImage(getComicPage(app, comic));
  return comic;
}

test('redraws a panel and restores its previous version', async ({ app, user, fakeModels }) => {
  const comic = await openFinishedComic(app, user);
  const { versionId } = comic.panels[1];
  await fakeModels.holdPanels();

  await tapPanel(app, comic, 1);
  await app.pressButton('Redraw');
  await app.fillField('What should change? (optional)', 'A bigger smile');
  await app.pressButton('Redraw this panel');
  await app.waitForText('Drawing a new picture…');
  await expectLoadedImage(getComicPage(app, comic));
  await fakeModels.releaseRequest();

  await app.pressButton('Compare');
  const redrawnComic = await user.getComic(comic.id);
  expect(redrawnComic.panels[1].versionId).not.toBe(versionId);
  expect(redrawnComic.redrawsLeft).toBe(2);
  await expectLoadedImage(app.getByRole('radio', 'New'));

  await app.getByRole('radio', 'Before').click();
  await app.pressButton('Use this picture');

  await expectLoadedImage(getComicPage(app, comic));
  const restoredPanel = (await user.getComic(comic.id)).panels[1];
  expect(restoredPanel.versionId).toBe(versionId);
  expect(restoredPanel.versions).toHaveLength(2);
  expect(await user.getCreditCount()).toBe(1);
});

test('saves a dragged balloon at its previewed position', async ({ app, page, user }) => {
  const comic = await openFinishedComic(app, user);
  const { index, balloons } = comic.panels.find((panel) => panel.balloons.length > 0);
  const direction = getCenter(balloons[0].box).x < 0.5 ? 1 : -1;
  await tapPanel(app, comic, index);
  await app.pressButton('Edit text');

  const handle = page.getByTestId('balloon-handle-1');
  await handle.hover();
  const start = getCenter(await handle.boundingBox());
  const previewResponse = page.waitForResponse(
    (response) => response.url().endsWith('/preview') && response.request().method() === 'POST',
  );
  await page.mouse.down();
  await page.mouse.move(start.x + direction * 60, start.y, { steps: 12 });
  await page.mouse.up();
  const preview = await (await previewResponse).json();
  await expectLoadedImage(page.getByTestId('lettering-preview'));
  await app.pressButton('Save');

  await expectLoadedImage(getComicPage(app, comic));
  const editedComic = await user.getComic(comic.id);
  const [balloon] = editedComic.panels[index].balloons;
  expect(balloon).toMatchObject({ isPinned: true, box: preview.balloons[0].box });
  expect((balloon.box.x - balloons[0].box.x) * direction).toBeGreaterThan(0.05);
  expect(editedComic.pageImageUrl).not.toBe(comic.pageImageUrl);
});
