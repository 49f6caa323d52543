import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import jwt from 'jsonwebtoken';
import { afterAll } from 'vitest';
import { createAppleIdentityGateway } from '../../../server/src/gateways/signIn/apple';
import { createGoogleIdentityGateway } from '../../../server/src/gateways/signIn/google';
import { listenOnPort } from '../../../server/src/runtime/listen';

export const BUNDLE_ID = 'example.homefolk';
export const SERVICES_ID = 'example.homefolk.android';
const GOOGLE_CLIENT_ID = 'homefolk.apps.example';
const APPLE_ISSUER = 'https://appleid.apple.com';

/** Serves `app` on loopback until the test file ends, and returns its origin. */
async function serveApp(app) {
  const httpServer = createServer(app);
  const port = await listenOnPort(httpServer, {
    host: '127.0.0.1',
    port: 0,
    settingName: 'PORT',
  });
  afterAll(() => void httpServer.close());
  return `http://127.0.0.1:${port}`;
}

export function generateRsaKeys() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

export async function setUpSmsRelay() {
  const relay = { url: '', status: 202, messages: [] };
  relay.url = await serveApp(
    express().post('/', express.json(), (request, response) => {
      relay.messages.push({
        ...request.body,
        authorization: request.get('Authorization'),
      });
      response.sendStatus(relay.status);
    }),
  );
  return relay;
}

/** Serves Apple's and Google's key and token endpoints, and points the real gateways at them. */
export async function setUpIdentityProviders() {
  const signingKeys = generateRsaKeys();
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const state = { isAvailable: true, revokedTokens: [], lastForm: {} };

  function requireClientSecret({ body }, _response, next) {
    jwt.verify(body.client_secret, clientKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: 'TEAM_ID',
      subject: body.client_id,
      audience: APPLE_ISSUER,
    });
    state.lastForm = body;
    next();
  }

  const apiOrigin = await serveApp(
    express()
      .use(express.urlencoded())
      .use((_request, response, next) =>
        state.isAvailable ? next() : response.sendStatus(503),
      )
      .get(['/auth/keys', '/oauth2/v3/certs'], (_request, response) => {
        const key = signingKeys.publicKey.export({ format: 'jwk' });
        response.json({
          keys: [{ ...key, kid: 'key-1', use: 'sig', alg: 'RS256' }],
        });
      })
      .post('/auth/token', requireClientSecret, ({ body }, response) =>
        body.code === 'expired-code'
          ? response.status(400).json({ error: 'invalid_grant' })
          : response.json({ refresh_token: `refresh-${body.code}` }),
      )
      .post('/auth/revoke', requireClientSecret, ({ body }, response) => {
        state.revokedTokens.push(body.token);
        response.end();
      }),
  );

  function signIdToken(
    claims,
    { key = signingKeys.privateKey, ...options } = {},
  ) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    const payload = { sub: randomUUID(), jti: randomUUID(), exp, ...claims };
    return jwt.sign(payload, key, {
      algorithm: 'RS256',
      keyid: 'key-1',
      ...options,
    });
  }

  return {
    state,
    publicKeyPem: signingKeys.publicKey.export({ type: 'spki', format: 'pem' }),
    gateways: {
      googleIdentity: createGoogleIdentityGateway({
        apiOrigin,
        clientIds: [GOOGLE_CLIENT_ID],
      }),
      appleIdentity: createAppleIdentityGateway({
        apiOrigin,
        clientIds: [BUNDLE_ID, SERVICES_ID],
        teamId: 'TEAM_ID',
        keyId: 'KEY_ID',
        privateKey: clientKeys.privateKey,
      }),
    },
    createProof(provider, claims = {}, signOptions = {}) {
      if (provider === 'google') {
        const defaults = {
          iss: 'https://accounts.google.com',
          aud: GOOGLE_CLIENT_ID,
        };
        return {
          idToken: signIdToken({ ...defaults, ...claims }, signOptions),
        };
      }
      const nonce = randomUUID();
      const nonceHash = createHash('sha256').update(nonce).digest('hex');
      const defaults = { iss: APPLE_ISSUER, aud: BUNDLE_ID, nonce: nonceHash };
      const idToken = signIdToken({ ...defaults, ...claims }, signOptions);
      return { idToken, nonce, authorizationCode: randomUUID() };
    },
  };
}
