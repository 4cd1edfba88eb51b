import { createFakeApi } from '@test/fakes/api';
import { waitFor } from '@testing-library/react-native';

import { createAnalytics } from './analytics';
import { createApiClient } from './api/client';

async function sendEvent(name, properties) {
  const api = createFakeApi({ 'POST /analytics/events': null });
  const { httpAdapter } = api;
  const apiClient = createApiClient({
    httpAdapter,
    getToken: () => 'token',
    getLanguage: () => 'en',
  });
  createAnalytics(apiClient).trackEvent(name, properties);
  await waitFor(() => expect(api.getRequests('POST /analytics/events')).toHaveLength(1));
  return api.getRequests('POST /analytics/events')[0];
}

test('properties outside the allow list and null values are dropped', async () => {
  const request = await sendEvent('render_started', {
    styleId: 'cartoon',
    templateId: null,
    storyText: 'We get lost',
  });

  expect(request.body.events).toEqual([
    { name: 'render_started', properties: { styleId: 'cartoon' } },
  ]);
});

test('an event is sent without the session token', async () => {
  const request = await sendEvent('paywall_viewed');

  expect(request.headers.Authorization).toBeUndefined();
});

test('an event outside the allow list throws', async () => {
  await expect(sendEvent('story_typed')).rejects.toThrow('"story_typed" is not in the allow list');
});
