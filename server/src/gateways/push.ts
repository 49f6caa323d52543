import type { DeviceToken } from '@homefolk/contract';
import type { Settings } from '../settings';
import { postToRelay } from './relay';

const HTTP_STATUS_GONE = 410;

export interface Push {
  device: DeviceToken;
  notification: {
    /** A push replaces a displayed one that has the same `id`. */
    id: string;
    title: string;
    body: string;
    badgeCount: number;
    data: Record<string, string>;
  };
}

export interface PushGateway {
  /** Rejects if the push should be retried. */
  sendPush(push: Push): Promise<'accepted' | 'invalid_token'>;
}

/** Returns the gateway to the operator's relay, or undefined without `PUSH_RELAY_URL`. */
export function createPushGateway({
  PUSH_RELAY_URL: url,
  PUSH_RELAY_TOKEN: token,
}: Settings): PushGateway | undefined {
  if (!url) {
    return undefined;
  }
  return {
    async sendPush(push) {
      const status = await postToRelay({ url, token }, push);
      if (status === HTTP_STATUS_GONE) {
        return 'invalid_token';
      }
      if (status >= 300) {
        throw new Error(`The push relay responded with status ${status}`);
      }
      return 'accepted';
    },
  };
}
