import { createHash } from 'node:crypto';
import { SignedDataVerifier, VerificationStatus } from '@apple/app-store-server-library';
import { decodeJwt, decodeProtectedHeader } from 'jose';
import { createInvalidReceiptError } from '../subscriptions/purchase-errors.js';

// The library raises these only after the signature has passed.
const OTHER_APP_STATUSES = [
  VerificationStatus.INVALID_APP_IDENTIFIER,
  VerificationStatus.INVALID_ENVIRONMENT,
];

/** Signed data carries Apple's root certificate, which is trusted by its SHA-256 alone. */
function getPinnedRoot(signedData, rootFingerprint) {
  const root = Buffer.from(decodeProtectedHeader(signedData).x5c.at(-1), 'base64');
  const fingerprint = createHash('sha256').update(root).digest('hex').toUpperCase();
  if (fingerprint !== rootFingerprint) {
    throw new Error('the root certificate is not the pinned one');
  }
  return root;
}

/** One verifier serves one environment. It never gets `Xcode`, for which it skips the signature. */
function getEnvironment(signedData, acceptsTestPurchases) {
  const payload = decodeJwt(signedData);
  const { environment } = payload.data ?? payload;
  return environment === 'Sandbox' && acceptsTestPurchases ? 'Sandbox' : 'Production';
}

/**
 * Verifies the App Store's signed data without contacting Apple. Each function resolves to the
 * payload, or to undefined for genuine data of another app or environment.
 */
export function createSignatureVerifier(options) {
  const { bundleId, appAppleId, rootFingerprint, acceptsTestPurchases } = options;

  async function verifySignedData(methodName, signedData) {
    try {
      const roots = [getPinnedRoot(signedData, rootFingerprint)];
      const environment = getEnvironment(signedData, acceptsTestPurchases);
      const verifier = new SignedDataVerifier(roots, false, environment, bundleId, appAppleId);
      return await verifier[methodName](signedData);
    } catch (error) {
      if (OTHER_APP_STATUSES.includes(error.status)) return undefined;
      const reason = VerificationStatus[error.status] ?? error.message;
      throw createInvalidReceiptError(`The App Store signature is invalid: ${reason}.`);
    }
  }

  return {
    verifyTransaction: (signedData) => verifySignedData('verifyAndDecodeTransaction', signedData),
    verifyRenewalInfo: (signedData) => verifySignedData('verifyAndDecodeRenewalInfo', signedData),
    verifyNotification: (signedData) => verifySignedData('verifyAndDecodeNotification', signedData),
  };
}
