import { createComic, updatePanel } from './fixtures/comic';
import { pressButton, waitForRoute } from './render-app';
import { choosePanelAction, renderViewer } from './render-viewer';

export const PATCH_ROUTE = 'PATCH /comics/:id/panels/0';
export const PREVIEW_ROUTE = 'POST /comics/:id/panels/0/preview';

export const BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };
export const BALLOON = { speakerIndex: 0, kind: 'speech', text: 'This way.' };

export const createLetteredComic = (balloon) =>
  updatePanel(createComic(), 0, {
    balloons: [{ ...BALLOON, box: BOX, isPinned: false, ...balloon }],
    heads: [{ subjectIndex: 0, box: { x: 0.4, y: 0.6, width: 0.2, height: 0.2 } }],
  });

export const COMIC = createLetteredComic();

const createPreview = ({ body }) => ({
  isFitting: !body.captionText.includes('long'),
  balloons: body.balloons.map((balloon) => ({ box: BOX, ...balloon })),
  imageDataUri: `data:image/jpeg;base64,${btoa(body.captionText)}`,
});

export async function openEditor(comic = COMIC) {
  const app = await renderViewer(comic, { [PREVIEW_ROUTE]: createPreview });
  app.api.setHandler(PATCH_ROUTE, ({ body }) => app.setComic(updatePanel(comic, 0, body)));
  await choosePanelAction(0, 'Edit text');
  return app;
}

export async function saveAndGetRequest(api) {
  await pressButton('Save');
  await waitForRoute('Viewer');
  return api.getRequests(PATCH_ROUTE).at(-1).body;
}
