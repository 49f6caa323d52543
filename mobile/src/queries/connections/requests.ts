import type { ResourceName } from '@homefolk/contract';
import { usePagedRouteQuery, useRouteQuery } from '..';
import { useGroupInvitations } from '../groups/groups';

/** The resources that show the state of a request. */
export const REQUEST_RESOURCES: ResourceName[] = [
  'requests',
  'profiles',
  'groups',
];

export function useIncomingRequests(groupId?: string) {
  return usePagedRouteQuery({
    resource: 'requests',
    route: 'GET /requests/incoming',
    input: { query: { groupId } },
    isPersisted: true,
  });
}

export function useOutgoingRequests() {
  return usePagedRouteQuery({
    resource: 'requests',
    route: 'GET /requests/outgoing',
    input: { query: {} },
    isPersisted: true,
  });
}

export function useRequestAllowance() {
  return useRouteQuery({
    resource: 'requests',
    route: 'GET /requests/allowance',
  });
}

/** The number of requests and group invitations that wait for the member's answer. */
export function useUnansweredCount(): number {
  const requests = useRouteQuery({
    resource: 'requests',
    route: 'GET /requests/incoming/count',
    isPersisted: true,
  });
  const invitations = useGroupInvitations();
  return (requests.data?.count ?? 0) + invitations.length;
}
