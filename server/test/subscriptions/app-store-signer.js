import { createHash } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function issueCertificate({ name, issuer, isAuthority, oid, notAfter }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date(Date.now() - 2 * YEAR_MS),
    notAfter: notAfter ?? new Date(Date.now() + 2 * YEAR_MS),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { name, privateKey: keys.privateKey, content: Buffer.from(certificate.rawData) };
}

export async function createRoot() {
  const root = await issueCertificate({ name: 'CN=Test Root', isAuthority: true });
  const fingerprint = createHash('sha256').update(root.content).digest('hex').toUpperCase();
  return { ...root, fingerprint };
}

/** Returns a function that signs like the App Store. `overrides` make one certificate invalid. */
export async function createSigner(root, overrides = {}) {
  const intermediate = await issueCertificate({
    name: 'CN=Test Intermediate',
    issuer: root,
    isAuthority: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    name: 'CN=Test Leaf',
    issuer: intermediate,
    isAuthority: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ content }) => content.toString('base64'));
  return (payload, header) =>
    new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c, ...header })
      .sign(leaf.privateKey);
}
