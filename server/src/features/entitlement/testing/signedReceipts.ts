// Signs receipts in the formats of the stores, with generated keys.
import 'reflect-metadata';
import { generateKeyPairSync, sign, webcrypto, type KeyObject } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator, type X509Certificate } from '@peculiar/x509';
import { CompactSign } from 'jose';

const PURCHASE_TIME_MS = Date.parse('2024-05-01T12:00:00Z');
const ASN1_NULL = new Uint8Array([0x05, 0x00]);

interface CertificateWithKey {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

export interface AppleChain {
  leaf: CertificateWithKey;
  intermediate: CertificateWithKey;
  root: CertificateWithKey;
}

interface AppleChainOptions {
  leafOid?: string;
  intermediateOid?: string;
  isIntermediateCa?: boolean;
}

export interface GoogleKeyPair {
  base64PublicKey: string;
  privateKey: KeyObject;
}

/** Generates a chain shaped like Apple's: P-384 authorities and a P-256 leaf. It is valid during 2024 only. */
export async function generateAppleChain({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  isIntermediateCa = true,
}: AppleChainOptions = {}): Promise<AppleChain> {
  const root = await generateCertificate('CN=Root', 'P-384', [new BasicConstraintsExtension(true)]);
  const intermediateExtensions = [
    new BasicConstraintsExtension(isIntermediateCa),
    new Extension(intermediateOid, false, ASN1_NULL),
  ];
  const intermediate = await generateCertificate('CN=Intermediate', 'P-384', intermediateExtensions, root);
  const leaf = await generateCertificate('CN=Leaf', 'P-256', [new Extension(leafOid, false, ASN1_NULL)], intermediate);
  return { leaf, intermediate, root };
}

/** Without `issuer` the certificate is self-signed. */
async function generateCertificate(
  subject: string,
  namedCurve: string,
  extensions: Extension[],
  issuer?: CertificateWithKey,
): Promise<CertificateWithKey> {
  const keyPair = await webcrypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2024-01-01T00:00:00Z'),
    notAfter: new Date('2025-01-01T00:00:00Z'),
    publicKey: keyPair.publicKey,
    signingKey: issuer?.privateKey ?? keyPair.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions,
  });
  return { certificate, privateKey: keyPair.privateKey };
}

export function signAppleReceipt(chain: AppleChain, overrides: Record<string, unknown> = {}): Promise<string> {
  const transaction = {
    transactionId: '2000000999',
    originalTransactionId: '2000000123',
    bundleId: 'app.overtop',
    productId: 'app.overtop.pro',
    type: 'Non-Consumable',
    environment: 'Production',
    originalPurchaseDate: PURCHASE_TIME_MS,
    signedDate: Date.parse('2024-06-01T00:00:00Z'),
    ...overrides,
  };
  const x5c = [chain.leaf, chain.intermediate, chain.root].map(({ certificate }) => certificate.toString('base64'));
  return new CompactSign(Buffer.from(JSON.stringify(transaction)))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(chain.leaf.privateKey);
}

export function generateGoogleKeyPair(): GoogleKeyPair {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return { base64PublicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'), privateKey };
}

export function signGoogleReceipt(keyPair: GoogleKeyPair, overrides: Record<string, unknown> = {}): string {
  const originalJson = JSON.stringify({
    orderId: 'GPA.1234-5678-9012-34567',
    packageName: 'app.overtop',
    productId: 'app.overtop.pro',
    purchaseTime: PURCHASE_TIME_MS,
    purchaseState: 0,
    purchaseToken: 'token-123',
    quantity: 1,
    acknowledged: false,
    ...overrides,
  });
  const signature = sign('sha1', Buffer.from(originalJson), keyPair.privateKey).toString('base64');
  return JSON.stringify({ originalJson, signature });
}
