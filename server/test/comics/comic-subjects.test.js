import { expect, test } from 'vitest';
import { createGroupPhoto } from '../support/photo-fixtures.js';
import { createErrorResponse } from '../support/error-response.js';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

async function uploadSubject(owner, photo) {
  return (await owner.uploadPhoto(photo)).subjects[0].id;
}

const uploadTwoSubjects = async () => [
  await uploadSubject(user),
  await uploadSubject(user, await createGroupPhoto(2)),
];

test('a comic has the subjects of two photos, in the requested order', async () => {
  const [firstId, secondId] = await uploadTwoSubjects();

  const comic = await user.renderComic({
    subjectIds: [secondId, firstId],
    subjectNames: ['Ben', 'Mia'],
  });

  expect(comic).toMatchObject({
    status: 'done',
    subjects: [
      { id: secondId, name: 'Ben' },
      { id: firstId, name: 'Mia' },
    ],
  });
});

test('a panel request carries a crop and the photo of each of its subjects', async () => {
  await user.renderComic({ subjectIds: await uploadTwoSubjects() });

  const requests = server.listModelRequests('image');
  const groupRequest = requests.find(({ prompt }) => prompt.includes('On the right'));

  // With three references, the two photos share the last one.
  expect(groupRequest.images).toHaveLength(3);
  expect(groupRequest.prompt).toMatch(/The photo in the .+ of image 3 and the .+ of image 3/);
});

test('a subject has its saved name unless the request gives one', async () => {
  const subjectIds = await uploadTwoSubjects();
  await user.startComic({ subjectIds, subjectNames: ['Mia', 'Ben'] });

  const comic = await user.startComic({ subjectIds, subjectNames: [''] });

  expect(comic.subjectNames).toEqual(['', 'Ben']);
});

test('a saved name is checked for safety', async () => {
  const subjectId = await uploadSubject(user);
  await user.request.patch(`/subjects/${subjectId}`).send({ name: 'Gore' }).expect(200);

  expect(await user.postComic({ subjectIds: [subjectId] })).toMatchObject(
    createErrorResponse(422, 'unsafe'),
  );
});

test.each(['postComic', 'postScript'])("%s refuses another user's subject", async (method) => {
  const otherId = await uploadSubject(await server.signUp());
  const subjectIds = [await uploadSubject(user), otherId];

  expect(await user[method]({ subjectIds })).toMatchObject(
    createErrorResponse(404, 'photo_not_found'),
  );
});

test.each([
  ['a subject twice', (id) => ({ subjectIds: [id, id.toUpperCase()] })],
  ['both photoId and subjectIds', (id) => ({ subjectIds: [id], photoId: id })],
  ['neither photoId nor subjectIds', () => ({ photoId: undefined })],
  ['a leadIndex without a subject', (id) => ({ subjectIds: [id], leadIndex: 1 })],
])('%s gives 400', async (_, createChoices) => {
  const choices = createChoices(await uploadSubject(user));

  expect(await user.postComic(choices)).toMatchObject(createErrorResponse(400, 'invalid_request'));
});

test('the lead and the detail reach the script, and no image prompt', async () => {
  await user.renderComic({
    subjectIds: await uploadTwoSubjects(),
    templateId: 'birthday-surprise',
    leadIndex: 1,
    detailText: '  Collects teaspoons ',
  });

  expect(server.listModelRequests('script')[0].input).toMatchObject({
    lead: 'Subject 2',
    leadRole: expect.stringContaining('birthday'),
    detail: 'Collects teaspoons',
  });
  expect(
    server
      .listModelRequests('image')
      .map(({ prompt }) => prompt)
      .join(),
  ).not.toContain('teaspoons');
});

test.each([
  ['Loves gore', 'unsafe'],
  ['Writes \u{13000}', 'unprintable_text'],
])('the detail "%s" gives %s', async (detailText, code) => {
  expect(await user.postComic({ detailText })).toMatchObject(createErrorResponse(422, code));
});

test('an unsafe detail whose check was deferred fails the comic', async () => {
  server.fakeModels.addRule({ task: 'safety', times: 1, action: 'unavailable' });

  const comic = await user.renderComic({ detailText: 'Loves gore' });

  expect(comic).toMatchObject({ status: 'failed', failureCode: 'unsafe' });
});
