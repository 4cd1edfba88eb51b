import { beforeEach, describe, expect, test } from 'vitest';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';

const EVENT = {
  name: 'render_started',
  properties: { templateId: 'best-friends', styleId: 'cartoon', panelCount: 4, captionLang: 'de' },
};

const postEvents = ({ request }, events) => request.post('/analytics/events').send({ events });
const selectEvents = ({ context }) => context.database('analyticsEvents');

describe('in the EU region', () => {
  const server = useTestServer(() => ({ settings: { DATA_REGION: 'eu' } }));

  beforeEach(async () => {
    await selectEvents(server).delete();
  });

  test("stores a signed-in user's event with its date and nothing about the user", async () => {
    await postEvents(await server.signUp(), [EVENT]).expect(204);

    expect(await selectEvents(server)).toEqual([{ ...EVENT, recordedOn: expect.any(Date) }]);
  });

  test("stores a guest's event that has no properties", async () => {
    await postEvents(server, [{ name: 'tour_completed' }]).expect(204);

    expect(await selectEvents(server)).toMatchObject([{ name: 'tour_completed', properties: {} }]);
  });

  test.each([
    { name: 'story_typed' },
    { name: 'render_started', userId: 'someone' },
    { name: 'render_started', properties: { storyText: 'We got lost' } },
    { name: 'render_started', properties: { templateId: 'we-got-lost' } },
    { name: 'render_started', properties: { styleId: 'constructor' } },
    { name: 'render_started', properties: { captionLang: 'xx' } },
  ])('refuses the whole batch when it holds %j', async (event) => {
    const response = await postEvents(server, [EVENT, event]);

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
    expect(await selectEvents(server)).toEqual([]);
  });
});

describe.each(['us', undefined])('with DATA_REGION %s', (region) => {
  const server = useTestServer(() => ({ settings: { DATA_REGION: region } }));

  test('accepts an event and stores nothing', async () => {
    await postEvents(server, [EVENT]).expect(204);

    expect(await selectEvents(server)).toEqual([]);
  });
});
