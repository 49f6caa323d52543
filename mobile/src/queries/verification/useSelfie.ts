import type { PoseCode } from '@homefolk/contract/rules/verification';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { invalidateResources, useApi } from '..';
import type { LocalMedia } from '../../device';

/** The key names no resource and never goes stale, so the pose cannot change while the member holds it. */
export function usePose(isHandsFree: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: ['pose', isHandsFree],
    queryFn: () =>
      api.request('POST /verification/pose', { body: { isHandsFree } }),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSubmitSelfie(poseCode: PoseCode) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(selfie: LocalMedia) {
      const { key } = await api.uploadMedia(selfie);
      await api.request('POST /verification', {
        body: { selfieKey: key, poseCode },
      });
    },
    onSettled: () => invalidateResources(queryClient, ['me']),
  });
}
