import { mapValues, pickBy } from 'es-toolkit';
import { CALLBACK_PATH } from '../accounts/routes.js';
import { parseSettings } from '../infrastructure/configuration.js';
import { createMailer } from '../infrastructure/mailer.js';
import { GOOGLE_PLAY_NOTIFICATION_PATH } from '../subscriptions/routes.js';
import { createApnsSender } from './apns.js';
import { createAppStore } from './app-store.js';
import { createAppleTokenClient } from './apple-tokens.js';
import { createFcmSender } from './fcm.js';
import { createGooglePlay } from './google-play.js';
import { createIdentityProvider } from './identity-provider.js';
import * as endpoints from './vendor-endpoints.js';
import * as shapes from './vendor-settings.js';

const hasAnySetting = (shape, environment) =>
  Object.keys(shape).some((name) => name in environment);

/** Sign in with Apple works without its key, but then account deletion cannot revoke it. */
function createOptionalAppleTokenClient({ APPLE_CLIENT_ID, PUBLIC_URL }, environment) {
  if (!hasAnySetting(shapes.appleKeyShape, environment)) return undefined;
  const settings = parseSettings(shapes.appleKeyShape, environment);
  return createAppleTokenClient({
    issuer: endpoints.APPLE_IDENTITY.issuer,
    clientId: APPLE_CLIENT_ID,
    redirectUri: new URL(CALLBACK_PATH, PUBLIC_URL).href,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: settings.APPLE_PRIVATE_KEY,
  });
}

function getTestPurchasePolicy({ ACCEPT_TEST_PURCHASES }) {
  if (ACCEPT_TEST_PURCHASES === undefined) return 'limit';
  return ACCEPT_TEST_PURCHASES ? 'accept' : 'refuse';
}

const IDENTITY_PROVIDERS = {
  apple: {
    shape: shapes.appleSignInShape,
    createService: (settings, environment) =>
      createIdentityProvider({
        ...endpoints.APPLE_IDENTITY,
        ...endpoints.APPLE_AUTHORIZATION,
        clientId: settings.APPLE_CLIENT_ID,
        tokenClient: createOptionalAppleTokenClient(settings, environment),
      }),
  },
  google: {
    shape: shapes.googleSignInShape,
    createService: (settings) =>
      createIdentityProvider({
        ...endpoints.GOOGLE_IDENTITY,
        ...endpoints.GOOGLE_AUTHORIZATION,
        clientId: settings.GOOGLE_CLIENT_ID,
      }),
  },
};

const STORES = {
  'app-store': {
    shape: shapes.appStoreShape,
    createService: (settings) =>
      createAppStore({
        bundleId: settings.APP_STORE_BUNDLE_ID,
        appAppleId: settings.APP_STORE_APP_ID,
        rootFingerprint: endpoints.APPLE_ROOT_FINGERPRINT,
        testPurchasePolicy: getTestPurchasePolicy(settings),
      }),
  },
  'google-play': {
    shape: shapes.googlePlayShape,
    createService: (settings) =>
      createGooglePlay({
        apiUrl: endpoints.GOOGLE_PLAY_URL,
        packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
        serviceAccount: settings.GOOGLE_PLAY_SERVICE_ACCOUNT,
        testPurchasePolicy: getTestPurchasePolicy(settings),
        pushIdentity: {
          ...endpoints.GOOGLE_IDENTITY,
          audience: new URL(GOOGLE_PLAY_NOTIFICATION_PATH, settings.PUBLIC_URL).href,
        },
      }),
  },
};

const PUSH_SENDERS = {
  ios: {
    shape: shapes.apnsShape,
    createService: (settings) =>
      createApnsSender({
        endpoint: endpoints.APNS_ENDPOINTS[settings.APNS_ENVIRONMENT],
        bundleId: settings.APNS_BUNDLE_ID,
        teamId: settings.APNS_TEAM_ID,
        keyId: settings.APNS_KEY_ID,
        privateKey: settings.APNS_PRIVATE_KEY,
      }),
  },
  android: {
    shape: shapes.fcmShape,
    createService: (settings) =>
      createFcmSender({ apiUrl: endpoints.FCM_URL, serviceAccount: settings.FCM_SERVICE_ACCOUNT }),
  },
};

/** A vendor with none of its settings is left out. With any of them, all are required. */
function createConfiguredServices(vendors, environment) {
  const configuredVendors = pickBy(vendors, ({ shape }) => hasAnySetting(shape, environment));
  return mapValues(configuredVendors, ({ shape, createService }) =>
    createService(
      parseSettings({ ...shapes.baseSettingsShape, ...shape }, environment),
      environment,
    ),
  );
}

export function createVendorServices(environment) {
  const { PUBLIC_URL, SMTP_URL, MAIL_FROM } = parseSettings(shapes.baseSettingsShape, environment);
  const from = MAIL_FROM ?? `Panelkin <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return {
    mailer: createMailer({ smtpUrl: SMTP_URL, from }),
    identityProviders: createConfiguredServices(IDENTITY_PROVIDERS, environment),
    stores: createConfiguredServices(STORES, environment),
    pushSenders: createConfiguredServices(PUSH_SENDERS, environment),
  };
}
