import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '..';
import { useDevice } from '../../device';
import { useHasNotificationPermission } from './permission';

const MAX_RETRY_COUNT = 3;

/** Registers the phone with the push vendor and the server, once notifications are permitted. */
export function usePushRegistration(): void {
  const api = useApi();
  const { pushGateway, info } = useDevice();
  const { platform } = info;
  const hasPermission = useHasNotificationPermission();
  const [token, setToken] = useState<string>();

  useEffect(
    () => (hasPermission ? pushGateway?.onToken(setToken) : undefined),
    [pushGateway, hasPermission],
  );

  // Registering is idempotent. As a query it waits for the network, repeats after a reconnect and ends at sign-out.
  useQuery({
    queryKey: ['pushRegistration', token],
    queryFn:
      pushGateway && token
        ? async ({ signal }) => {
            const { endpointId } = await pushGateway.register(token, platform);
            await api.request('PUT /me/device-token', {
              body: { token, platform, endpointId },
              signal,
            });
            return endpointId;
          }
        : skipToken,
    staleTime: Infinity,
    retry: MAX_RETRY_COUNT,
  });
}
