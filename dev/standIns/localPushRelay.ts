import type { Push, PushGateway } from '../../server/src/gateways/push';

export interface LocalPushRelay extends PushGateway {
  /** Removes and returns the latest push to `endpointId`. */
  takePush(endpointId: string): Push['notification'] | null;
}

/** Keeps the server's latest push to each phone until the dev panel delivers it. */
export function createLocalPushRelay(): LocalPushRelay {
  const pushesByEndpointId = new Map<string, Push['notification']>();

  return {
    async sendPush({ device, notification }) {
      pushesByEndpointId.set(device.endpointId, notification);
      return 'accepted';
    },
    takePush(endpointId) {
      const push = pushesByEndpointId.get(endpointId) ?? null;
      pushesByEndpointId.delete(endpointId);
      return push;
    },
  };
}
