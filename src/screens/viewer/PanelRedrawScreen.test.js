import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorReply, NETWORK_FAILURE } from '@test/fakes/api';
import { COMIC_ID, createComic, updatePanel } from '@test/fixtures/comic';
import { createUser } from '@test/fixtures/user';
import {
  finishTransition,
  navigateTo,
  pressButton,
  typeText,
  waitForRoute,
} from '@test/render-app';
import { choosePanelAction, getPanelSource, renderViewer, showPanels } from '@test/render-viewer';

const REDRAW_ROUTE = 'POST /comics/:id/panels/1/redraw';
const PATCH_ROUTE = 'PATCH /comics/:id/panels/1';
const NOTE_LABEL = 'What should change? (optional)';

const COMIC = createComic();
const [OLD_VERSION] = COMIC.panels[1].versions;
const NEW_VERSION = {
  id: 'version-new',
  imageUrl: `/comics/${COMIC_ID}/images/panel-new.jpg`,
  letteredImageUrl: `/comics/${COMIC_ID}/images/lettered-new.jpg`,
};

const createRedrawnComic = ({ id, ...imageUrls }) =>
  updatePanel(createComic({ pageVersion: 2, redrawsLeft: 2 }), 1, {
    ...imageUrls,
    versionId: id,
    versions: [OLD_VERSION, NEW_VERSION],
  });

const REDRAWING_COMIC = updatePanel({ ...COMIC, isUpdating: true }, 1, { isRedrawing: true });
const REDRAWN_COMIC = createRedrawnComic(NEW_VERSION);

async function openRedraw(comic = COMIC, account) {
  const app = await renderViewer(comic, {}, account);
  app.api.setHandler(REDRAW_ROUTE, () => app.setComic(REDRAWING_COMIC));
  await choosePanelAction(1, 'Redraw');
  return app;
}

async function startRedraw() {
  const app = await openRedraw();
  await typeText(NOTE_LABEL, ' Four paws ');
  await pressButton('Redraw this panel');
  await screen.findByText('Drawing a new picture…');
  return app;
}

async function finishRedraw() {
  const app = await startRedraw();
  app.setComic(REDRAWN_COMIC);
  await screen.findByText('Panel 2 has a new picture.');
  return app;
}

const listKeys = (api) =>
  api.getRequests(REDRAW_ROUTE).map(({ headers }) => headers['Idempotency-Key']);

describe('the redraw request', () => {
  test('the allowance is shown', async () => {
    await openRedraw();

    expect(await screen.findByText(/^3 redraws left/)).toBeOnTheScreen();
  });

  test('the note is sent and the screen closes', async () => {
    const { api } = await startRedraw();

    expect(api.getRequests(REDRAW_ROUTE).map(({ body }) => body)).toEqual([{ note: 'Four paws' }]);
    await waitForRoute('Viewer');
  });

  test('nothing is sent without the consent', async () => {
    const { api } = await openRedraw(COMIC, createUser({ hasAiConsent: false }));

    await pressButton('Redraw this panel');
    await pressButton('Not now');

    expect(api.getRequests(REDRAW_ROUTE)).toEqual([]);
  });

  test('an exhausted allowance offers Pro', async () => {
    await openRedraw({ ...COMIC, redrawsLeft: 0 });

    await pressButton('Go Pro');

    await waitForRoute('Paywall');
  });

  test('Redraw is hidden once the photo has expired', async () => {
    await renderViewer({ ...COMIC, canRedraw: false });

    await showPanels();

    expect(screen.getByRole('button', { name: 'Edit text' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Redraw' })).toBeNull();
  });

  test('a refused note is kept in its field', async () => {
    const { api } = await openRedraw();
    api.setHandler(REDRAW_ROUTE, createErrorReply(422, 'unsafe'));
    await typeText(NOTE_LABEL, 'Something rude');

    await pressButton('Redraw this panel');

    await screen.findByText("We can't draw that. Try another note.");
    expect(screen.getByDisplayValue('Something rude')).toBeOnTheScreen();
  });

  test('a note is restored when the screen reopens', async () => {
    await openRedraw();
    await typeText(NOTE_LABEL, 'Four paws');

    await pressButton('Close');
    await choosePanelAction(1, 'Redraw');

    expect(await screen.findByDisplayValue('Four paws')).toBeOnTheScreen();
  });
});

describe('a lost reply', () => {
  test('closes the screen when a refetch shows the running redraw', async () => {
    const { api, setComic } = await openRedraw();
    api.setHandler(REDRAW_ROUTE, () => setComic(REDRAWING_COMIC) && NETWORK_FAILURE);

    await pressButton('Redraw this panel');

    await waitForRoute('Viewer');
    expect(screen.getByText('Drawing a new picture…')).toBeOnTheScreen();
  });

  test('is retried with the same idempotency key after a restart', async () => {
    const { api, restartApp } = await openRedraw();
    api.setHandler(REDRAW_ROUTE, NETWORK_FAILURE);
    await pressButton('Redraw this panel');
    await screen.findByText(/can't reach Panelkin/);
    await restartApp();
    await navigateTo('PanelRedraw', { comicId: COMIC_ID, index: 1 });
    api.setHandler(REDRAW_ROUTE, REDRAWING_COMIC);
    const earlierCount = listKeys(api).length;

    await pressButton('Redraw this panel');

    expect(listKeys(api)).toEqual(Array(earlierCount + 1).fill(listKeys(api)[0]));
    await finishTransition();
  });
});

describe('a failed redraw', () => {
  const FAILED_COMIC = updatePanel(COMIC, 1, { redrawFailureCode: 'render_failed' });

  test('is reported after the user has left the viewer', async () => {
    const { setComic } = await startRedraw();
    await pressButton('Back');

    setComic(FAILED_COMIC);

    expect(await screen.findByText(/Nothing changed, and it wasn't counted/)).toBeOnTheScreen();
  });

  test('is retried with its note and a new idempotency key', async () => {
    const { api, setComic } = await startRedraw();
    setComic(FAILED_COMIC);
    await screen.findByText(/couldn't redraw panel 2/);

    await choosePanelAction(1, 'Redraw');
    await pressButton('Redraw this panel');

    await waitForRoute('Viewer');
    expect(api.getRequests(REDRAW_ROUTE)[1].body).toEqual({ note: 'Four paws' });
    expect(new Set(listKeys(api)).size).toBe(2);
  });
});

describe('version selection', () => {
  test('keeping the new version removes the notice without a request', async () => {
    const { api } = await finishRedraw();
    await pressButton('Compare');
    expect(screen.getByRole('radio', { name: 'New' })).toBeChecked();

    await pressButton('Keep this picture');

    await waitForRoute('Viewer');
    expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
    expect(api.getRequests(PATCH_ROUTE)).toEqual([]);
  });

  test('the previous version is previewed and restored', async () => {
    const { api, setComic } = await finishRedraw();
    api.setHandler(PATCH_ROUTE, () => setComic(createRedrawnComic(OLD_VERSION)));
    await pressButton('Compare');

    await userEvent.press(screen.getByRole('radio', { name: 'Before' }));
    await waitFor(() => expect(getPanelSource(/^Panel 2/)).toMatch(/lettered-1/));
    await pressButton('Use this picture');

    await waitForRoute('Viewer');
    expect(api.getRequests(PATCH_ROUTE)[0].body).toEqual({ versionId: OLD_VERSION.id });
  });

  test('a redraw that finished while the app was closed shows its notice', async () => {
    const { setComic, restartApp } = await startRedraw();
    setComic(REDRAWN_COMIC);

    await restartApp();
    await navigateTo('Viewer', { comicId: COMIC_ID });

    expect(await screen.findByRole('button', { name: 'Compare' })).toBeOnTheScreen();
  });

  test('an earlier version can be restored after the photo has expired', async () => {
    const { api } = await renderViewer(
      { ...REDRAWN_COMIC, canRedraw: false },
      { [PATCH_ROUTE]: createRedrawnComic(OLD_VERSION) },
    );
    await choosePanelAction(1, 'Versions');

    await userEvent.press(screen.getByRole('radio', { name: 'Version 1' }));
    await pressButton('Use this picture');

    await waitForRoute('Viewer');
    expect(api.getRequests(PATCH_ROUTE)[0].body).toEqual({ versionId: OLD_VERSION.id });
  });
});
