import { expect, test, vi } from 'vitest';
import { tryCheckInRequest } from '../../src/models/clients/try-check-in-request.js';
import {
  ModelResponseError,
  ModelUnavailableError,
} from '../../src/models/clients/model-errors.js';

test('returns the result of a check that resolves', async () => {
  expect(await tryCheckInRequest(async () => false)).toBe(false);
});

test.each([new ModelUnavailableError('down'), new ModelResponseError('invalid')])(
  'a $name is logged and gives undefined',
  async (error) => {
    const logger = { warn: vi.fn() };

    expect(await tryCheckInRequest(() => Promise.reject(error), logger)).toBeUndefined();
    expect(logger.warn).toHaveBeenCalledWith({ error }, expect.any(String));
  },
);

test('any other error propagates', async () => {
  await expect(tryCheckInRequest(() => Promise.reject(new TypeError()))).rejects.toThrow(TypeError);
});
