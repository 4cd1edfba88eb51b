import { expect, test } from 'vitest';
import { z } from 'zod';
import { modelSettingsShape } from '../../src/models/clients/model-settings.js';

const URLS = { STORY_MODEL_URL: 'http://127.0.0.1:1/v1', IMAGE_MODEL_URL: 'http://127.0.0.1:2/v1' };
const schema = z.object(modelSettingsShape);

test.each([
  ['STORY_MODEL_URL', undefined],
  ['IMAGE_MODEL_URL', undefined],
  ['STORY_MODEL_URL', 'localhost:8000/v1'],
  ['IMAGE_MODEL_FIELDS', '{steps: 4}'],
  ['STORY_MODEL_FIELDS', '[1]'],
  ['IMAGE_MODEL_REFERENCE_LIMIT', '0'],
  ['IMAGE_MODEL_REFERENCE_LABEL', 'Picture'],
  ['IMAGE_MODEL_TIMEOUT_SECONDS', 'ten'],
])('%s set to %s is rejected by name', (name, value) => {
  const { error } = schema.safeParse({ ...URLS, [name]: value });

  expect(error.issues.map(({ path }) => path[0])).toEqual([name]);
});

test('a trailing slash is removed from a URL', () => {
  const settings = schema.parse({ ...URLS, STORY_MODEL_URL: 'http://127.0.0.1:1/v1/' });

  expect(settings.STORY_MODEL_URL).toBe('http://127.0.0.1:1/v1');
});
