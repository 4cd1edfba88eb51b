export const APPLE_IDENTITY = {
  issuer: 'https://appleid.apple.com',
  keySetUrl: 'https://appleid.apple.com/auth/keys',
};

export const APPLE_AUTHORIZATION = {
  authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
  // Apple does not issue an ID token without a code.
  responseType: 'code id_token',
  scopes: ['email'],
};

export const GOOGLE_IDENTITY = {
  issuer: ['https://accounts.google.com', 'accounts.google.com'],
  keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

export const GOOGLE_AUTHORIZATION = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  responseType: 'id_token',
  scopes: ['openid', 'email'],
};

/** SHA-256 of Apple Root CA - G3, which is valid until 2039-04-30. */
export const APPLE_ROOT_FINGERPRINT =
  '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';

export const GOOGLE_PLAY_URL = 'https://androidpublisher.googleapis.com';
export const FCM_URL = 'https://fcm.googleapis.com';

export const APNS_ENDPOINTS = {
  production: { address: 'api.push.apple.com', port: 443 },
  sandbox: { address: 'api.sandbox.push.apple.com', port: 443 },
};

/** A purchase makes up to three requests in a row, inside the app's 15 s timeout. */
export const VENDOR_TIMEOUT_MS = 4000;
