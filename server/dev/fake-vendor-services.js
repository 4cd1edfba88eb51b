import { ApiError } from '../src/http/api-error.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DAYS = { weekly: 7, monthly: 30, annual: 365 };

function createFakeMailer() {
  const sentMessages = [];
  return {
    sentMessages,
    async sendMail(message) {
      sentMessages.push(message);
      console.log(`Mail to ${message.to}: ${message.subject}\n\n${message.text}\n`);
    },
  };
}

/** Accepts the ID token `fake:<provider>:<subject>`. */
function createFakeIdentityProvider(provider) {
  return {
    authorizationRequest: {
      clientId: 'fake',
      authorizationEndpoint: `https://${provider}.invalid/authorize`,
      responseType: 'id_token',
      scopes: ['email'],
    },
    async verifyIdToken(idToken) {
      const [, subject] = idToken.match(new RegExp(`^fake:${provider}:([\\w.@+-]{1,100})$`)) ?? [];
      if (!subject) {
        const message = `idToken must be fake:${provider}:<subject>.`;
        throw new ApiError(401, 'invalid_identity_token', message);
      }
      return { subject, email: `${provider}-user@panelkin.test` };
    },
  };
}

/** Accepts the token `fake:<plan>:<uuid>`, which belongs to the first account that presents it. */
function createFakeStore() {
  return {
    async readReceipt({ token }) {
      const [, plan] = token.match(/^fake:(weekly|monthly|annual):[0-9a-f-]{36}$/i) ?? [];
      if (!PLAN_DAYS[plan]) return [];
      const now = new Date();
      const expiresAt = new Date(now.getTime() + PLAN_DAYS[plan] * DAY_MS);
      return [{ purchaseId: token, plan, expiresAt, purchasedAt: now, reportedAt: now }];
    },
  };
}

const FAKE_PUSH_SENDER = { sendPush: async () => ({ isTokenExpired: false }) };

/** Has the shape of `createVendorServices`, and contacts nothing. */
export function createFakeVendorServices() {
  return {
    mailer: createFakeMailer(),
    identityProviders: {
      apple: createFakeIdentityProvider('apple'),
      google: createFakeIdentityProvider('google'),
    },
    stores: { fake: createFakeStore() },
    pushSenders: { ios: FAKE_PUSH_SENDER, android: FAKE_PUSH_SENDER },
  };
}
