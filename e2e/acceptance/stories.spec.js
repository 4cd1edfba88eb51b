import { launchOnOptions, pressNext, seedCharacters, startRender } from '../support/create-flow.js';
import { expect, test } from '../support/fixtures.js';
import { openComic } from '../support/library-flow.js';
import { API_URL } from '../support/locations.js';
import { editScriptText, previewScript } from '../support/script-flow.js';

test('starts a second episode in three presses', async ({ app, user }) => {
  const firstEpisode = await seedCharacters(user);
  await app.launchApp({ user });
  await openComic(app, firstEpisode);

  await app.pressButton('Next episode');
  await pressNext(app);
  const { id } = await startRender(app);

  expect(await user.waitForComic(id)).toMatchObject({
    status: 'done',
    episodeNumber: 2,
    seriesId: firstEpisode.seriesId,
    subjects: firstEpisode.subjects,
  });
});

test('renders an edited script after a restart', async ({ app, page, user }) => {
  await launchOnOptions(app, user);
  await previewScript(app);
  await editScriptText(app, 'Title', 'Lost Again');
  await editScriptText(app, 'Caption of panel 2', 'The map was upside down.');
  expect(await user.getCreditCount()).toBe(2);

  await page.reload();
  await app.waitForText('2 free left');
  await app.openRoute('CreateOptions');
  await app.pressButton('Edit script');
  const { id } = await startRender(app);

  const comic = await user.waitForComic(id);
  expect(comic).toMatchObject({ status: 'done', title: 'Lost Again' });
  expect(comic.panels[1].captionText).toBe('The map was upside down.');
});

test('opens the comic and charges one credit when the response is lost', async ({
  app,
  page,
  user,
  consoleMonitor,
}) => {
  consoleMonitor.allowFailedRequests('ERR_FAILED');
  await launchOnOptions(app, user);
  await page.route(`${API_URL}/comics`, async (route) => {
    const request = route.request();
    const key = request.headers()['idempotency-key'];
    await user.request.post('/comics').set('Idempotency-Key', key).send(request.postDataJSON());
    await route.abort();
  });

  await app.pressButton('Render');

  await expect(app.getButton('Next episode')).toBeVisible();
  expect(await user.getCreditCount()).toBe(1);
});
