import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createVendorServices } from '../../src/vendors/vendor-services.js';
import { createErrorResponse } from '../support/error-response.js';
import { useTestServer } from '../support/test-server.js';
import { createRsaKeyPair } from '../support/vendor-mock.js';

const exportPem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

const RSA_KEY = exportPem(createRsaKeyPair());
const EC_KEY = exportPem(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
const SERVICE_ACCOUNT = JSON.stringify({
  project_id: 'comics',
  client_email: 'server@comics.test',
  private_key: RSA_KEY,
  token_uri: 'https://comics.test/token',
});

const REQUIRED_SETTINGS = { PUBLIC_URL: 'https://comics.test', SMTP_URL: 'smtp://comics.test' };
const ALL_SETTINGS = {
  ...REQUIRED_SETTINGS,
  APPLE_CLIENT_ID: 'apple-client',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: EC_KEY,
  GOOGLE_CLIENT_ID: 'google-client',
  APP_STORE_BUNDLE_ID: 'test.comics',
  APP_STORE_APP_ID: '123',
  GOOGLE_PLAY_PACKAGE_NAME: 'test.comics',
  GOOGLE_PLAY_SERVICE_ACCOUNT: SERVICE_ACCOUNT,
  APNS_BUNDLE_ID: 'test.comics',
  APNS_TEAM_ID: 'TEAM',
  APNS_KEY_ID: 'KEY',
  APNS_PRIVATE_KEY: EC_KEY.replaceAll('\n', '\\n'),
  FCM_SERVICE_ACCOUNT: SERVICE_ACCOUNT,
};

// These services hold the vendors' real addresses, so no request may leave the process.
vi.stubGlobal('fetch', () => Promise.reject(new Error('Outbound request in a test')));
afterAll(() => vi.unstubAllGlobals());

describe('vendor settings', () => {
  test('need only SMTP_URL, and then configure no vendor', () => {
    const { identityProviders, stores, pushSenders } = createVendorServices(REQUIRED_SETTINGS);

    expect([identityProviders, stores, pushSenders]).toEqual([{}, {}, {}]);
  });

  test('configure every vendor when all are set', () => {
    const { identityProviders, stores, pushSenders } = createVendorServices(ALL_SETTINGS);

    expect(Object.keys({ ...identityProviders, ...stores, ...pushSenders })).toEqual([
      'apple',
      'google',
      'app-store',
      'google-play',
      'ios',
      'android',
    ]);
  });

  test('configure Apple sign-in without its key, and then no token client', () => {
    const settings = { ...REQUIRED_SETTINGS, APPLE_CLIENT_ID: 'apple-client' };

    expect(createVendorServices(settings).identityProviders.apple.tokenClient).toBeUndefined();
  });

  test.each([
    [undefined, 'limit'],
    ['true', 'accept'],
    ['false', 'refuse'],
  ])('with ACCEPT_TEST_PURCHASES %s %s test purchases in both stores', (value, expectedPolicy) => {
    const { stores } = createVendorServices({ ...ALL_SETTINGS, ACCEPT_TEST_PURCHASES: value });

    const policies = Object.values(stores).map(({ testPurchasePolicy }) => testPurchasePolicy);
    expect(policies).toEqual([expectedPolicy, expectedPolicy]);
  });

  test.each([
    'SMTP_URL',
    'APPLE_KEY_ID',
    'APP_STORE_APP_ID',
    'GOOGLE_PLAY_SERVICE_ACCOUNT',
    'APNS_KEY_ID',
  ])('name %s when it alone is missing', (name) => {
    const { [name]: omitted, ...settings } = ALL_SETTINGS;

    expect(() => createVendorServices(settings)).toThrow(`${name} is required.`);
  });

  test.each([
    ['APNS_PRIVATE_KEY', RSA_KEY],
    ['FCM_SERVICE_ACCOUNT', SERVICE_ACCOUNT.slice(0, -1)],
  ])('name an invalid %s without quoting it', (name, value) => {
    expect(() => createVendorServices({ ...ALL_SETTINGS, [name]: value })).toThrow(
      new RegExp(`\\n${name}: Expected [\\w ']+$`),
    );
  });
});

describe('the production services', () => {
  const server = useTestServer(() => ({ services: createVendorServices(ALL_SETTINGS) }));

  test.each(['apple', 'google'])('refuse the fake ID token of %s', async (provider) => {
    const credentials = { idToken: `fake:${provider}:1`, nonce: randomUUID() };

    const response = await server.request.post(`/auth/${provider}`).send(credentials);

    expect(response).toMatchObject(createErrorResponse(401, 'invalid_identity_token'));
  });

  test.each(['fake', 'app-store', 'google-play', 'constructor'])(
    'refuse a fake receipt for the store %s',
    async (store) => {
      const user = await server.signUp();
      const receipt = { store, token: `fake:annual:${randomUUID()}` };

      const response = await user.request.post('/subscription').send(receipt);

      expect(response).toMatchObject(createErrorResponse(422, 'invalid_receipt'));
    },
  );
});
