import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../device';

const PERMISSION_KEY = ['notificationPermission'];

/** Undefined until the phone has answered. It is read again whenever the app returns to the foreground. */
export function useHasNotificationPermission(): boolean | undefined {
  const { notifications } = useDevice();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestNotificationPermission() {
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: result =>
      queryClient.setQueryData(PERMISSION_KEY, result === 'granted'),
  });
}
