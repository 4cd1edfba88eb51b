import { range, uniq } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { renderWithFailedPanels, startStalledComic } from '../support/comic-scenarios.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await server.signUp();
});

const shareComic = async ({ id }) =>
  (await user.request.post(`/comics/${id}/share`).expect(200)).body;
const stopSharing = ({ id }) => user.request.delete(`/comics/${id}/share`).expect(204);

test('sharing gives a 10-character slug and its public URL', async () => {
  const { slug, url } = await shareComic(await user.renderComic());

  expect(slug).toMatch(/^[0-9A-Za-z]{10}$/);
  expect(url).toBe(`https://panelkin.test/s/${slug}`);
});

test('concurrent requests give the same link', async () => {
  const comic = await user.renderComic();

  const links = await Promise.all(range(15).map(() => shareComic(comic)));

  const { shareSlug } = await user.getComic(comic.id);
  expect(uniq(links.map((link) => link.slug))).toEqual([shareSlug]);
});

test('sharing again after revocation gives a new slug and leaves the old one revoked', async () => {
  const comic = await user.renderComic();
  const oldLink = await shareComic(comic);
  await stopSharing(comic);

  const newLink = await shareComic(comic);

  expect((await server.request.get(`/s/${newLink.slug}`)).status).toBe(200);
  expect((await server.request.get(`/s/${oldLink.slug}`)).status).toBe(410);
});

test('a repeated revocation succeeds and leaves no slug on the comic', async () => {
  const comic = await user.renderComic();
  await shareComic(comic);

  await stopSharing(comic);
  await stopSharing(comic);

  expect((await user.getComic(comic.id)).shareSlug).toBeNull();
});

test('a partial comic can be shared', async () => {
  const { slug } = await shareComic(await renderWithFailedPanels(server, user));

  expect((await server.request.get(`/s/${slug}`)).status).toBe(200);
});

test('a canceled comic gives 409', async () => {
  const { id } = await startStalledComic(server, user, { panelsDone: 3 });
  await user.request.post(`/comics/${id}/cancel`).expect(200);

  const { body } = await user.request.post(`/comics/${id}/share`).expect(409);

  expect(body.error.code).toBe('comic_not_finished');
});

test.each(['post', 'delete'])('%s by another user gives 404 and keeps the link', async (method) => {
  const comic = await user.renderComic();
  const { slug } = await shareComic(comic);
  const otherUser = await server.signUp();

  await otherUser.request[method](`/comics/${comic.id}/share`).expect(404);

  expect((await user.getComic(comic.id)).shareSlug).toBe(slug);
});

describe.each([
  ['revocation', stopSharing],
  ['deletion of the comic', ({ id }) => user.request.delete(`/comics/${id}`).expect(204)],
  ['deletion of the account', () => user.request.delete('/account').expect(204)],
])('after %s', (eventName, endSharing) => {
  test('the page says that the comic is no longer shared', async () => {
    const comic = await user.renderComic();
    const { slug } = await shareComic(comic);
    await endSharing(comic);

    const { text } = await server.request.get(`/s/${slug}`).expect(410);

    expect(text).toContain('<h1>This comic is no longer shared</h1>');
  });

  test('images that loaded before give 410', async () => {
    const comic = await user.renderComic();
    const { slug } = await shareComic(comic);
    const getStatuses = () =>
      Promise.all(
        ['preview.jpg', 'page.jpg', 'panels/0.webp', 'masthead-wide.webp'].map(
          async (path) => (await server.request.get(`/s/${slug}/${path}`)).status,
        ),
      );
    expect(await getStatuses()).toEqual([200, 200, 200, 200]);

    await endSharing(comic);

    expect(await getStatuses()).toEqual([410, 410, 410, 410]);
  });
});

test.each(['AAAAAAAAAA', 'short', '%00'])('the unknown slug %s gives 410', async (slug) => {
  expect((await server.request.get(`/s/${slug}`)).status).toBe(410);
});
