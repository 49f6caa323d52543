import { VISIBILITY_RESOURCES } from '@homefolk/contract/rules/safety';
import { usePagedRouteQuery, useRouteMutation } from '..';
import { useRuntime } from '../../runtime/RuntimeContext';
import { evictMember } from './evictMember';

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
  const runtime = useRuntime();
  return useRouteMutation('PUT /blocks/:userId', {
    ...MUTATION_OPTIONS,
    onSuccess: (_response, { params }) => evictMember(runtime, params.userId),
  });
}

/** `authorId` is the member whom the report hides, if the app knows them. */
export function useCreateReport(authorId: string | undefined) {
  const runtime = useRuntime();
  return useRouteMutation('POST /reports', {
    ...MUTATION_OPTIONS,
    onSuccess() {
      if (authorId) {
        evictMember(runtime, authorId);
      }
    },
  });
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
