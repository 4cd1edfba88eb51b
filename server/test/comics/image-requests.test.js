import { expect, test } from 'vitest';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const user = useSignedUpUser(server);

test('every panel request of a pet has the same photo, crop and description', async () => {
  const pet = { kind: 'pet', boundingBox: { x: 0.2, y: 0.1, width: 0.6, height: 0.7 } };
  const photo = await user.uploadPhoto(undefined, [pet]);

  await user.renderComic({ photoId: photo.id });

  const { description } = await server.context
    .database('subjects')
    .where({ photoId: photo.id })
    .first();
  const requests = server.listModelRequests('image');
  expect(requests.map(({ images }) => images.length)).toEqual([2, 2, 2, 2]);
  for (const { images, prompt } of requests) {
    expect(Buffer.concat(images).equals(Buffer.concat(requests[0].images))).toBe(true);
    expect(prompt).toContain(description);
  }
});

test('no image prompt holds a caption or a name', async () => {
  const comic = await user.renderComic({ captionLang: 'ja', subjectNames: ['Zuleika'] });

  const prompts = server.listModelRequests('image').map(({ prompt }) => prompt);

  for (const text of ['Zuleika', ...comic.panels.map((panel) => panel.captionText)]) {
    expect(prompts.join('\n')).not.toContain(text);
  }
});

test("the script request has the user's story, names and caption language", async () => {
  await user.renderComic({
    storyText: 'We bake a cake',
    subjectNames: ['<3 Mia'],
    captionLang: 'de',
  });

  const [{ input }] = server.listModelRequests('script');

  expect(input).toMatchObject({
    story: 'We bake a cake',
    subjects: [{ name: '<3 Mia' }],
    language: { code: 'de' },
  });
});
