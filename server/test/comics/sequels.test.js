import { beforeEach, expect, test } from 'vitest';
import { listSeriesEpisodes } from '../../src/comics/comic-repository.js';
import { grantPro, startStalledComic } from '../support/comic-scenarios.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);
let firstEpisode;

beforeEach(async () => {
  await grantPro(server, user);
  firstEpisode = await user.renderComic({
    templateId: 'tokyo-detective',
    styleId: 'neon-noir',
    subjectNames: ['Mia'],
  });
  server.fakeModels.resetState();
});

const renderSequel = ({ id }, choices) => user.renderComic({ previousComicId: id, ...choices });

test('a sequel keeps the subjects, their names and the look', async () => {
  expect(await renderSequel(firstEpisode, { styleId: 'neon-noir' })).toMatchObject({
    status: 'done',
    subjects: firstEpisode.subjects,
    styleId: 'neon-noir',
    previousComicId: firstEpisode.id,
    episodeNumber: 2,
    episodeCount: 2,
    seriesId: firstEpisode.seriesId,
    seriesTitle: firstEpisode.title,
  });
});

test("a request with only previousComicId has that comic's choices", async () => {
  const { body } = await user.request
    .post('/comics')
    .set('Idempotency-Key', 'sequel')
    .send({ previousComicId: firstEpisode.id })
    .expect(201);

  expect(await user.waitForComic(body.id)).toMatchObject({
    status: 'done',
    styleId: 'neon-noir',
    panelCount: 4,
    captionLang: 'en',
  });
});

test('the script request has the previous episode and the new storyText', async () => {
  await renderSequel(firstEpisode, { storyText: 'The case moves to the beach' });

  expect(server.listModelRequests('script')[0].input).toMatchObject({
    story: 'The case moves to the beach',
    previousEpisode: {
      title: firstEpisode.title,
      episodeNumber: 1,
      summaries: Array(4).fill(expect.any(String)),
    },
  });
});

test('concurrent sequels get consecutive numbers', async () => {
  const sequels = await Promise.all(
    [firstEpisode, firstEpisode, firstEpisode].map((comic) => renderSequel(comic)),
  );

  expect(sequels.map(({ episodeNumber }) => episodeNumber).sort()).toEqual([2, 3, 4]);
});

test('a failed episode frees its number, and is not in the series', async () => {
  server.fakeModels.addRule({ task: 'script', times: 1, action: 'refuse' });
  await renderSequel(firstEpisode);

  const sequel = await renderSequel(firstEpisode);

  expect(sequel).toMatchObject({ episodeNumber: 2, episodeCount: 2 });
  expect(await listSeriesEpisodes(server.context.database, sequel)).toMatchObject([
    { id: firstEpisode.id },
    { id: sequel.id },
  ]);
});

test('a series continues after its first episode is deleted', async () => {
  const secondEpisode = await renderSequel(firstEpisode);
  await user.request.delete(`/comics/${firstEpisode.id}`).expect(204);

  const thirdEpisode = await renderSequel(secondEpisode);

  expect(thirdEpisode).toMatchObject({
    episodeNumber: 3,
    seriesId: firstEpisode.seriesId,
    seriesTitle: secondEpisode.title,
  });
  expect((await user.getComic(secondEpisode.id)).previousComicId).toBeNull();
});

test('a sequel changes the ETag of the earlier episode', async () => {
  const { headers } = await user.request.get(`/comics/${firstEpisode.id}`);
  await user.startComic({ previousComicId: firstEpisode.id });

  const { body } = await user.request
    .get(`/comics/${firstEpisode.id}`)
    .set('If-None-Match', headers.etag);

  expect(body.episodeCount).toBe(2);
});

test('after the photo is deleted, a sequel needs a new one', async () => {
  await user.request.delete(`/subjects/${firstEpisode.subjects[0].id}`).expect(204);

  const response = await user.postComic({ previousComicId: firstEpisode.id });
  const sequel = await renderSequel(firstEpisode, { photoId: (await user.uploadPhoto()).id });

  expect(response).toMatchObject(createErrorResponse(410, 'photo_expired'));
  expect(sequel).toMatchObject({ status: 'done', episodeNumber: 2 });
});

test('a comic without a page has no sequel', async () => {
  const { id } = await startStalledComic(server, user);
  await user.request.post(`/comics/${id}/cancel`);

  expect(await user.postComic({ previousComicId: id })).toMatchObject(
    createErrorResponse(409, 'comic_not_finished'),
  );
});

test('another user can neither continue nor list the series', async () => {
  const otherUser = await server.signUp();

  const response = await otherUser.postComic({ previousComicId: firstEpisode.id });
  const list = await otherUser.request.get('/comics').query({ seriesId: firstEpisode.seriesId });

  expect(response).toMatchObject(createErrorResponse(404, 'not_found'));
  expect(list.body.comics).toEqual([]);
});
