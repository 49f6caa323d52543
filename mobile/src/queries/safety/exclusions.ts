import { VISIBILITY_RESOURCES } from '@homefolk/contract/rules/safety';
import { useRouteMutation } from '..';

export function useBlockMember() {
  return useRouteMutation('PUT /blocks/:userId', {
    invalidates: VISIBILITY_RESOURCES,
  });
}

export function useCreateReport() {
  return useRouteMutation('POST /reports', {
    invalidates: VISIBILITY_RESOURCES,
  });
}
