import { useQueryClient } from '@tanstack/react-query';
import { cacheMe, invalidateResources, useMe, useRouteMutation } from '..';
import { resetDiscoverResults } from './useDiscover';

/** Sends a position or a city, and refreshes whatever depends on what changed. */
export function useUpdateLocation() {
  const queryClient = useQueryClient();
  const me = useMe();
  return useRouteMutation('PUT /me/location', {
    onMutate: () => me,
    onSuccess(updatedMe, _input, previousMe) {
      cacheMe(queryClient, updatedMe);
      if (updatedMe.cityId === previousMe.cityId) {
        invalidateResources(queryClient, ['discover', 'profiles']);
      } else {
        resetDiscoverResults(queryClient);
        invalidateResources(queryClient, ['profiles', 'posts', 'groups']);
      }
    },
  });
}
