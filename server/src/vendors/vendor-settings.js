import { createPrivateKey } from 'node:crypto';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { APNS_ENDPOINTS } from './vendor-endpoints.js';

/** The issue holds `message` and not the parser's own error, which can quote the secret. */
function createSecretSchema(parseSecret, message) {
  return z.string().transform((text, context) => {
    const [error, value] = attempt(() => parseSecret(text));
    if (error) context.addIssue({ code: 'custom', message });
    return value;
  });
}

function createKeySchema(keyType) {
  return createSecretSchema((pem) => {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    z.literal(keyType).parse(key.asymmetricKeyType);
    return key.export({ type: 'pkcs8', format: 'pem' });
  }, `Expected an ${keyType.toUpperCase()} private key in PEM format`);
}

const keyFileSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: createKeySchema('rsa'),
});

const serviceAccountSchema = createSecretSchema((json) => {
  const keyFile = keyFileSchema.parse(JSON.parse(json));
  return {
    projectId: keyFile.project_id,
    email: keyFile.client_email,
    privateKey: keyFile.private_key,
  };
}, "Expected the content of a service account's JSON key file");

export const baseSettingsShape = {
  PUBLIC_URL: z.url(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().optional(),
  ACCEPT_TEST_PURCHASES: z.stringbool().optional(),
};

export const appleSignInShape = { APPLE_CLIENT_ID: z.string() };

export const appleKeyShape = {
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: createKeySchema('ec'),
};

export const googleSignInShape = { GOOGLE_CLIENT_ID: z.string() };

export const appStoreShape = {
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
};

export const googlePlayShape = {
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccountSchema,
};

export const apnsShape = {
  APNS_BUNDLE_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: createKeySchema('ec'),
  APNS_ENVIRONMENT: z.enum(Object.keys(APNS_ENDPOINTS)).default('production'),
};

export const fcmShape = { FCM_SERVICE_ACCOUNT: serviceAccountSchema };
