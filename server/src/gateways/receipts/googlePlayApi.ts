import { MINUTE_MS, SECOND_MS } from '@homefolk/contract/rules/time';
import jwt from 'jsonwebtoken';
import { z } from 'zod';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 6 * SECOND_MS;
const TOKEN_RENEWAL_MARGIN_MS = 5 * MINUTE_MS;

/** Google's answers to a purchase token that is malformed, unknown or long expired. */
const UNKNOWN_RESOURCE_STATUSES = [400, 404, 410];

export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const accessTokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export interface GooglePlayApiOptions {
  apiUrl: string;
  packageName: string;
  serviceAccount: z.infer<typeof serviceAccountSchema>;
}

/** Returns the JSON body, or undefined if Google does not know the resource at `path`. */
export type GooglePlayApi = (
  method: 'GET' | 'POST',
  path: string,
  now: Date,
) => Promise<unknown>;

async function readJsonBody(response: Response): Promise<unknown> {
  const text = await response.text();
  if (!response.ok) {
    throw Object.assign(new Error('Google refused the request'), {
      code: `HTTP_${response.status}`,
    });
  }
  return JSON.parse(text || '{}');
}

export function createGooglePlayApi({
  apiUrl,
  packageName,
  serviceAccount,
}: GooglePlayApiOptions): GooglePlayApi {
  let cachedToken = { value: '', renewalTime: 0 };

  async function getAccessToken(now: Date): Promise<string> {
    if (cachedToken.renewalTime <= now.getTime()) {
      const assertion = jwt.sign(
        { scope: OAUTH_SCOPE },
        serviceAccount.private_key,
        {
          algorithm: 'RS256',
          issuer: serviceAccount.client_email,
          audience: serviceAccount.token_uri,
          expiresIn: '1h',
        },
      );
      const response = await fetch(serviceAccount.token_uri, {
        method: 'POST',
        body: new URLSearchParams({
          grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
          assertion,
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const token = accessTokenSchema.parse(await readJsonBody(response));
      const renewalTime =
        now.getTime() + token.expires_in * SECOND_MS - TOKEN_RENEWAL_MARGIN_MS;
      cachedToken = { value: token.access_token, renewalTime };
    }
    return cachedToken.value;
  }

  return async (method, path, now) => {
    const response = await fetch(
      `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      {
        method,
        headers: { Authorization: `Bearer ${await getAccessToken(now)}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      },
    );
    if (UNKNOWN_RESOURCE_STATUSES.includes(response.status)) {
      await response.body?.cancel();
      return undefined;
    }
    return readJsonBody(response);
  };
}
