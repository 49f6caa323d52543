import { VISIBILITY_RESOURCES } from '@homefolk/contract/rules/safety';
import { usePagedRouteQuery, useRouteMutation } from '..';

const EXCLUSION_ROUTES = {
  blocked: { list: 'GET /blocks', undo: 'DELETE /blocks/:userId' },
  hidden: {
    list: 'GET /hidden-members',
    undo: 'DELETE /hidden-members/:userId',
  },
} as const;

export type ExclusionKind = keyof typeof EXCLUSION_ROUTES;

const MUTATION_OPTIONS = { invalidates: VISIBILITY_RESOURCES };

export function useBlockMember() {
  return useRouteMutation('PUT /blocks/:userId', MUTATION_OPTIONS);
}

export function useCreateReport() {
  return useRouteMutation('POST /reports', MUTATION_OPTIONS);
}

export function useExcludedMembers(kind: ExclusionKind) {
  return usePagedRouteQuery({
    resource: 'profiles',
    route: EXCLUSION_ROUTES[kind].list,
  });
}

export function useUndoExclusion(kind: ExclusionKind) {
  return useRouteMutation(EXCLUSION_ROUTES[kind].undo, MUTATION_OPTIONS);
}
