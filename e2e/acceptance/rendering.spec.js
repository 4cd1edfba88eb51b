import { expectLoadedImage } from '../support/app-driver.js';
import { listCannedCaptions } from '../support/canned-captions.js';
import {
  chooseCaptionLanguage,
  getPanelCountOption,
  launchOnOptions,
  openOptions,
  startRender,
  STORY_TEXT,
} from '../support/create-flow.js';
import { expect, test } from '../support/fixtures.js';
import { getComicPage, pressDialogButton } from '../support/library-flow.js';
import { countPanelsByRow } from '../support/page-grid.js';

const getPanelImages = (app) =>
  app.getByRole('img', /^Panel \d+/).locator('xpath=descendant-or-self::img');

test('4. Free render', async ({ app, page, user, fakeModels }) => {
  await app.launchApp({ user });
  await app.waitForText('2 free left');
  await openOptions(app);
  await fakeModels.holdPanels();
  await app.getByRole('radio', 'Cartoon').click();
  await getPanelCountOption(app, 4).click();
  const { id } = await startRender(app);

  for (const panelsDone of [0, 1, 2, 3]) {
    await app.waitForText(`Panel ${panelsDone + 1} of 4`);
    await expect(getPanelImages(app)).toHaveCount(panelsDone);
    if (panelsDone > 0) await expectLoadedImage(getPanelImages(app));
    expect(await user.getComic(id)).toMatchObject({ status: 'rendering', panelsDone });
    await fakeModels.releaseRequest();
  }

  const comic = await user.waitForComic(id);
  expect(comic).toMatchObject({
    status: 'done',
    styleId: 'cartoon',
    panelsDone: 4,
    storyText: STORY_TEXT,
  });
  expect(await user.getCreditCount()).toBe(1);
  await expectLoadedImage(getComicPage(app, comic));
  await app.pressButton('Back');
  await app.openTab('home');
  await app.waitForText('1 free left');
  await app.openTab('myComics');
  await expectLoadedImage(page.getByRole('button', { name: `${comic.title}, Done` }));
});

test('7. Caption language', async ({ app, user }) => {
  await launchOnOptions(app, user);
  await getPanelCountOption(app, 9).click();
  await chooseCaptionLanguage(app, 'German');
  const { id } = await startRender(app);

  const comic = await user.waitForComic(id, undefined, { timeoutMs: 150_000 });
  const captions = comic.panels.map((panel) => panel.captionText);
  expect(comic).toMatchObject({ status: 'done', panelsDone: 9, captionLang: 'de' });
  expect(listCannedCaptions('de')).toEqual(expect.arrayContaining(captions));
  const pageImage = (await user.request.get(comic.pageImageUrl).expect(200)).body;
  expect(await countPanelsByRow(pageImage)).toEqual([3, 3, 3]);

  await expectLoadedImage(getComicPage(app, comic));
  await app.getByRole('tab', 'Panels').click();
  for (const { index, captionText, balloons } of comic.panels) {
    if (index > 0) await app.pressButton('Next panel');
    await app.waitForText(`Panel ${index + 1} of 9`);
    const panel = app.getByRole('img', new RegExp(`^Panel ${index + 1}\\b`));
    await expect(panel).toBeInViewport();
    await expectLoadedImage(panel);
    const label = await panel.getAttribute('aria-label');
    for (const text of [captionText, ...balloons.map((balloon) => balloon.text)]) {
      expect(label).toContain(text);
    }
  }
});

test('9. Cancel', async ({ app, user, fakeModels }) => {
  await launchOnOptions(app, user);
  await fakeModels.holdPanels(1);
  const { id } = await startRender(app);
  await app.waitForText('Panel 2 of 4');
  expect(await user.getCreditCount()).toBe(1);

  await app.pressButton('Cancel');
  await pressDialogButton(app, 'Cancel comic');

  await app.waitForText('Comic canceled');
  expect(await user.getComic(id)).toMatchObject({ status: 'canceled' });
  expect(await user.getCreditCount()).toBe(2);
  await app.pressButton('Back');
  await app.openTab('home');
  await app.waitForText('2 free left');
});
