import { describe, expect, test } from 'vitest';
import { useSignedUpUser } from '../support/signed-up-user.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const server = useTestServer();
const user = useSignedUpUser(server);

const addRule = (rule) => server.fakeModels.addRule(rule);

async function expectUnsafeFailure(comic) {
  expect(comic).toMatchObject({ status: 'failed', failureCode: 'unsafe' });
  expect(await user.getCreditCount()).toBe(2);
}

describe.each(['safety', 'photo'])('when the %s check cannot answer in the request', (task) => {
  test('the render repeats it and finishes', async () => {
    addRule({ task, times: 1, action: 'unavailable' });

    expect((await user.renderComic()).status).toBe('done');
    const tasks = server.fakeModels.requests.map((request) => request.task);
    expect(tasks.slice(0, tasks.indexOf('script')).filter((name) => name === task)).toHaveLength(2);
  });

  test('a late refusal draws nothing and returns the credit', async () => {
    addRule({ task, times: 1, action: 'unavailable' });
    addRule({ task, action: 'unsafe' });

    await expectUnsafeFailure(await user.renderComic());
    expect(server.listModelRequests('image')).toEqual([]);
  });
});

test.each([
  ['hang', 1],
  ['truncated-json', 2],
])('a safety check that ends in %s does not fail the request', async (action, times) => {
  addRule({ task: 'safety', times, action });

  expect((await user.renderComic()).status).toBe('done');
});

describe("the script's text", () => {
  test('is checked while panels are drawn, and is not returned until the check passes', async () => {
    addRule({ task: 'safety', skip: 1, times: 1, action: 'hang' });
    const { id, title } = await user.startComic({
      templateId: 'best-friends',
      subjectNames: ['Mia'],
    });

    await waitUntil(() => server.listModelRequests('image').length === 4);

    const unchecked = await user.getComic(id);
    expect(unchecked).toMatchObject({ title, panelsDone: 0 });
    expect(unchecked.panels).toMatchObject(Array(4).fill({ captionText: '', balloons: [] }));
    server.fakeModels.releaseOldestRequest();
    expect((await user.waitForComic(id)).status).toBe('done');
  });

  test('fails the comic when it is unsafe, and is never shown', async () => {
    addRule({ task: 'script', action: 'unsafe' });

    const comic = await user.renderComic();

    await expectUnsafeFailure(comic);
    expect(comic.panels).toMatchObject(Array(4).fill({ captionText: '', imageUrl: null }));
  });
});
