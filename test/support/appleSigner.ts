import { KeyObject, randomUUID, webcrypto } from 'node:crypto';
import type {
  JWSTransactionDecodedPayload,
  Status,
} from '@apple/app-store-server-library';
import { DAY_MS } from '@homefolk/contract/rules/time';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import jwt from 'jsonwebtoken';

export const BUNDLE_ID = 'example.homefolk';
export const APP_ID = 1234;

const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const ASN1_NULL = new Uint8Array([5, 0]);
const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

interface CertifiedKeys {
  certificate: X509Certificate;
  keys: webcrypto.CryptoKeyPair;
}

interface CertificateOptions {
  subject: string;
  issuer?: CertifiedKeys;
  isAuthority: boolean;
  oids: string[];
}

interface NotificationFields {
  transaction: JWSTransactionDecodedPayload;
  status: Status;
  signedDate: number;
  gracePeriodExpiresDate?: number;
}

async function createCertificate({
  subject,
  issuer,
  isAuthority,
  oids,
}: CertificateOptions): Promise<CertifiedKeys> {
  const keys = await webcrypto.subtle.generateKey(KEY_ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - 3650 * DAY_MS),
    notAfter: new Date(Date.now() + 3650 * DAY_MS),
    signingAlgorithm: KEY_ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...oids.map(oid => new Extension(oid, false, ASN1_NULL)),
    ],
  });
  return { certificate, keys };
}

/** Creates a certificate chain shaped like Apple's, and signs transactions and notifications with it. */
export async function createAppleSigner({ leafOids = [LEAF_OID] } = {}) {
  const root = await createCertificate({
    subject: 'CN=Root',
    isAuthority: true,
    oids: [],
  });
  const intermediate = await createCertificate({
    subject: 'CN=Intermediate',
    issuer: root,
    isAuthority: true,
    oids: [INTERMEDIATE_OID],
  });
  const leaf = await createCertificate({
    subject: 'CN=Leaf',
    issuer: intermediate,
    isAuthority: false,
    oids: leafOids,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );
  const app = { bundleId: BUNDLE_ID, environment: 'Production' };

  function signPayload(payload: object) {
    return jwt.sign(payload, KeyObject.from(leaf.keys.privateKey), {
      algorithm: 'ES256',
      header: { alg: 'ES256', x5c },
    });
  }

  function signTransaction(transaction: JWSTransactionDecodedPayload) {
    return signPayload({
      ...app,
      productId: 'premium_monthly',
      ...transaction,
    });
  }

  function signNotification({
    transaction,
    status,
    signedDate,
    gracePeriodExpiresDate,
  }: NotificationFields) {
    return signPayload({
      notificationUUID: randomUUID(),
      version: '2.0',
      signedDate,
      data: {
        ...app,
        appAppleId: APP_ID,
        status,
        signedTransactionInfo: signTransaction({ ...transaction, signedDate }),
        signedRenewalInfo: signPayload({
          ...app,
          signedDate,
          gracePeriodExpiresDate,
        }),
      },
    });
  }

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signTransaction,
    signNotification,
  };
}
