import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { createInvalidReceiptError } from '../subscriptions/purchase-errors.js';

// Apple's root also certifies developers' own keys. These extensions mark the App Store's.
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const CHAIN_LENGTH = 3;
const CLOCK_TOLERANCE_MS = 60_000;

const hasExtension = (certificate, oid) =>
  new ParsedCertificate(certificate.raw).getExtension(oid) !== null;

const isIssuedBy = (certificate, issuer) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }, time) =>
  Date.parse(validFrom) - CLOCK_TOLERANCE_MS <= time &&
  time <= Date.parse(validTo) + CLOCK_TOLERANCE_MS;

function getTrustedKey(signedData, rootFingerprint) {
  const { x5c } = decodeProtectedHeader(signedData);
  if (x5c?.length !== CHAIN_LENGTH) throw new Error(`x5c must hold ${CHAIN_LENGTH} certificates`);
  const chain = x5c.map((encoded) => new X509Certificate(Buffer.from(String(encoded), 'base64')));
  const [leaf, intermediate, root] = chain;
  if (root.fingerprint256.replaceAll(':', '') !== rootFingerprint) {
    throw new Error('the root certificate is not the pinned one');
  }
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('a certificate is not signed by the next one');
  }
  if (!hasExtension(leaf, RECEIPT_SIGNER_OID) || !hasExtension(intermediate, INTERMEDIATE_OID)) {
    throw new Error('a certificate lacks its App Store extension');
  }
  const { signedDate } = decodeJwt(signedData);
  if (!chain.every((certificate) => isValidAt(certificate, signedDate))) {
    throw new Error('a certificate is not valid at signedDate');
  }
  return leaf.publicKey;
}

/** Verifies a JWS against the root whose SHA-256 is `rootFingerprint`, and returns its payload. */
export async function verifySignedData(signedData, rootFingerprint) {
  try {
    const publicKey = getTrustedKey(signedData, rootFingerprint);
    await compactVerify(signedData, publicKey, { algorithms: ['ES256'] });
    return decodeJwt(signedData);
  } catch (error) {
    throw createInvalidReceiptError(`The App Store signature is invalid: ${error.message}.`);
  }
}
