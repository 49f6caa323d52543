import { SECOND_MS } from '@homefolk/contract/rules/time';

const RELAY_TIMEOUT_MS = 8 * SECOND_MS;

/** An HTTP service that the operator runs, which forwards SMS or pushes to a provider. */
export interface Relay {
  url: string;
  token?: string;
}

/** Posts `payload` as JSON and returns the HTTP status. */
export async function postToRelay(
  { url, token }: Relay,
  payload: object,
): Promise<number> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(payload),
    redirect: 'error',
    signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  return response.status;
}
