import axios, { AxiosError } from 'axios';

import { getErrorCode } from './api/errors';
import { downloadBytes } from './download-bytes';

test('a refused download keeps the error code of its JSON body', async () => {
  const body = Buffer.from(JSON.stringify({ error: { code: 'rate_limited', message: 'Wait.' } }));
  const headers = { 'content-type': 'application/json; charset=utf-8' };
  const adapter = async (config) => {
    const response = { status: 429, data: Uint8Array.from(body).buffer, headers, config };
    throw new AxiosError('Request failed', 'ERR_BAD_REQUEST', config, null, response);
  };

  const download = downloadBytes(axios.create({ adapter }), '/comics/1/pdf');

  expect(await download.catch(getErrorCode)).toBe('rate_limited');
});
