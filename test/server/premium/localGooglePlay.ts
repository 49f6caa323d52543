import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import jwt from 'jsonwebtoken';
import { afterAll } from 'vitest';
import { createGooglePlay } from '../../../server/src/gateways/receipts/googlePlay';
import { listenOnPort } from '../../../server/src/runtime/listen';

const PACKAGE_NAME = 'example.homefolk';
const ACCESS_TOKEN = 'access-token';

/** Starts a server that speaks the Android Publisher API, and returns its state with a gateway to it. */
export async function setUpGooglePlay() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const store = {
    purchases: new Map(),
    voidedTokens: [],
    acknowledgedTokens: [],
    isDown: false,
  };

  const purchasesRouter = express
    .Router()
    .use((request, response, next) =>
      store.isDown || request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`
        ? response.sendStatus(503)
        : next(),
    )
    .get('/subscriptionsv2/tokens/:token', ({ params }, response) =>
      store.purchases.has(params.token)
        ? response.json(store.purchases.get(params.token))
        : response.sendStatus(400),
    )
    .post(
      '/subscriptions/premium_monthly/tokens/:token\\:acknowledge',
      ({ params }, response) => {
        store.acknowledgedTokens.push(params.token);
        response.sendStatus(204);
      },
    )
    .get('/voidedpurchases', (_request, response) =>
      response.json({
        voidedPurchases: store.voidedTokens.map(purchaseToken => ({
          purchaseToken,
        })),
      }),
    );
  const app = express()
    .post('/token', express.urlencoded(), ({ body }, response) => {
      jwt.verify(body.assertion, publicKey, { algorithms: ['RS256'] });
      response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
    })
    .use(
      `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`,
      purchasesRouter,
    );

  const httpServer = createServer(app);
  const apiUrl = `http://127.0.0.1:${await listenOnPort(httpServer, { host: '127.0.0.1', port: 0, settingName: 'port' })}`;
  afterAll(() => void httpServer.close());

  const gateway = createGooglePlay({
    apiUrl,
    packageName: PACKAGE_NAME,
    acceptsTestPurchases: false,
    serviceAccount: {
      client_email: 'server@homefolk.example',
      private_key: privateKey
        .export({ type: 'pkcs8', format: 'pem' })
        .toString(),
      token_uri: `${apiUrl}/token`,
    },
  });
  return { store, gateway };
}
