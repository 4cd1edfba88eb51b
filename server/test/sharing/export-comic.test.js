import { beforeEach, describe, expect, test } from 'vitest';
import { renderWithFailedPanels, startStalledComic } from '../support/comic-scenarios.js';
import { useTestServer } from '../support/test-server.js';
import { parsePdf } from './parse-pdf.js';

const A4_SIZE = '595.28 841.89';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await server.signUp();
});

const requestPdf = ({ id }, layout) =>
  user.request.get(`/comics/${id}/pdf`).query({ layout }).responseType('blob');

const getPdf = async (comic, layout) => (await requestPdf(comic, layout).expect(200)).body;

async function renderTitledComic(title, choices) {
  const { id } = await user.renderComic(choices);
  return (await user.request.patch(`/comics/${id}`).send({ title }).expect(200)).body;
}

describe('the page layout', () => {
  test('is the default, and is one A4 page', async () => {
    const response = await requestPdf(await user.renderComic()).expect(200);

    expect(response.type).toBe('application/pdf');
    expect(parsePdf(response.body).pageSizes).toEqual([A4_SIZE]);
  });

  test('embeds the 300 dpi page image unchanged', async () => {
    const comic = await user.renderComic();
    const { body: pageImage } = await user.request.get(comic.pageImageUrl).expect(200);

    expect((await getPdf(comic, 'page')).includes(pageImage)).toBe(true);
  });

  test('holds the title, the captions and the names literally', async () => {
    const comic = await renderTitledComic('Mr. & Mrs. Lost', { subjectNames: ['<3 Mia'] });

    const { pageTexts } = parsePdf(await getPdf(comic, 'page'));

    const captions = comic.panels.map((panel) => panel.captionText);
    expect(pageTexts).toEqual([['Mr. & Mrs. Lost', ...captions, '<3 Mia']]);
  });
});

describe('the book layout', () => {
  test('has a cover with the title and the names, then one caption a page', async () => {
    const choices = { subjectNames: ['<3 Mia'], panelCount: 6 };
    const comic = await renderTitledComic('Mr. & Mrs. Lost', choices);

    const { pageTexts } = parsePdf(await getPdf(comic, 'book'));

    const panelPages = comic.panels.map((panel) => [panel.captionText]);
    expect(pageTexts).toEqual([['Mr. & Mrs. Lost', '<3 Mia'], ...panelPages]);
  });

  test('embeds the art of a panel unchanged', async () => {
    const comic = await user.renderComic();
    const { body: art } = await user.request.get(comic.panels[3].imageUrl).expect(200);

    expect((await getPdf(comic, 'book')).includes(art)).toBe(true);
  });

  test('keeps a page for a failed first panel', async () => {
    const comic = await renderWithFailedPanels(server, user, { firstFailedIndex: 0 });

    expect(parsePdf(await getPdf(comic, 'book')).pageSizes).toEqual(Array(5).fill(A4_SIZE));
  });
});

test('a Japanese title is kept in the metadata', async () => {
  const comic = await renderTitledComic('猫が逃げた！');

  expect(parsePdf(await getPdf(comic, 'page')).title).toBe('猫が逃げた！');
});

test('a Japanese title is kept in the file name', async () => {
  const { headers } = await requestPdf(await renderTitledComic('猫が逃げた！')).expect(200);

  const fileName = encodeURIComponent('猫が逃げた！.pdf');
  expect(headers['content-disposition']).toContain(`filename*=UTF-8''${fileName}`);
});

test('quotes and path separators in a title stay out of the header', async () => {
  const { headers } = await requestPdf(await renderTitledComic('../"Tom"/Mia; x=1')).expect(200);

  expect(headers['content-disposition']).toBe('attachment; filename="Tom Mia; x=1.pdf"');
});

test('a comic that is rendering gives 409', async () => {
  const { id } = await startStalledComic(server, user);

  const { body } = await user.request.get(`/comics/${id}/pdf`).expect(409);

  expect(body.error.code).toBe('comic_not_finished');
  await user.request.post(`/comics/${id}/cancel`);
});

test("another user's comic gives 404", async () => {
  const { id } = await user.renderComic();
  const otherUser = await server.signUp();

  const { status } = await otherUser.request.get(`/comics/${id}/pdf`);

  expect(status).toBe(404);
});

test('an unknown layout gives 400', async () => {
  const { status } = await requestPdf(await user.renderComic(), 'poster');

  expect(status).toBe(400);
});
