// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';
import type { SignedPurchase } from './receipt';

const JWS_ALGORITHM = 'ES256';
// Apple's root also anchors certificates issued to developers. These extensions identify the App Store's own chain.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]) });

/** The fields of JWSTransactionDecodedPayload that the server reads. Dates are Unix time in milliseconds. */
const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  originalTransactionId: z.string().min(1),
  originalPurchaseDate: z.number(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

type CertificateChain = [leaf: X509Certificate, intermediate: X509Certificate, root: X509Certificate];

/** Verifies the signature and certificate chain of a StoreKit 2 JWS transaction. Rejects if either is invalid. */
export async function decodeAppleReceipt(receipt: string, rootFingerprint: string): Promise<SignedPurchase> {
  const { x5c: chain } = headerSchema.parse(decodeProtectedHeader(receipt));
  await assertTrustedChain(chain, rootFingerprint);

  const [leaf] = chain;
  const leafKey = await importX509(leaf.toString('pem'), JWS_ALGORITHM);
  const { payload } = await compactVerify(receipt, leafKey, { algorithms: [JWS_ALGORITHM] });
  const transaction = transactionSchema.parse(JSON.parse(new TextDecoder().decode(payload)));
  // A lifetime purchase outlasts the leaf certificate, so validity is checked at signedDate, not at the current time.
  assertChainValidity(chain, new Date(transaction.signedDate));

  return {
    appId: transaction.bundleId,
    productId: transaction.productId,
    purchaseId: transaction.originalTransactionId,
    purchasedAt: new Date(transaction.originalPurchaseDate),
    state: transaction.revocationDate === undefined ? 'purchased' : 'revoked',
  };
}

/** Returns the SHA-256 digest of the certificate's DER encoding, in lowercase hexadecimal. */
export async function calculateFingerprint(certificate: X509Certificate): Promise<string> {
  return Buffer.from(await certificate.getThumbprint('SHA-256')).toString('hex');
}

async function assertTrustedChain(
  [leaf, intermediate, root]: CertificateChain,
  rootFingerprint: string,
): Promise<void> {
  const actualFingerprint = await calculateFingerprint(root);
  if (actualFingerprint !== rootFingerprint) {
    throw new Error(`root certificate fingerprint must be ${rootFingerprint}, got ${actualFingerprint}`);
  }
  if (!intermediate.getExtension(BasicConstraintsExtension)?.ca) {
    throw new Error(`certificate "${intermediate.subject}" is not a certificate authority`);
  }
  await assertIssuer(intermediate, root);
  await assertIssuer(leaf, intermediate);
  assertExtension(intermediate, WWDR_INTERMEDIATE_OID);
  assertExtension(leaf, RECEIPT_SIGNING_OID);
}

async function assertIssuer(certificate: X509Certificate, issuer: X509Certificate): Promise<void> {
  const isSignedByIssuer = await certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true });
  if (!isSignedByIssuer) {
    throw new Error(`certificate "${certificate.subject}" is not signed by "${issuer.subject}"`);
  }
}

function assertExtension(certificate: X509Certificate, oid: string): void {
  if (!certificate.getExtension(oid)) {
    throw new Error(`certificate "${certificate.subject}" lacks extension ${oid}`);
  }
}

function assertChainValidity(chain: CertificateChain, signedDate: Date): void {
  for (const { subject, notBefore, notAfter } of chain) {
    if (signedDate < notBefore || signedDate > notAfter) {
      throw new Error(`certificate "${subject}" is not valid at signedDate ${signedDate.toISOString()}`);
    }
  }
}
