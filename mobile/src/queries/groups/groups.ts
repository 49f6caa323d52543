import type {
  BlockedGroupMember,
  GroupInvitation,
  ResourceName,
} from '@homefolk/contract';
import { usePagedRouteQuery, useRouteQuery } from '..';

/** The resources that show a group's name, photo or members. */
export const GROUP_RESOURCES: ResourceName[] = ['groups', 'channels'];

export function useGroup(groupId: string) {
  return useRouteQuery({
    resource: 'groups',
    route: 'GET /groups/:id',
    input: { params: { id: groupId } },
    isPersisted: true,
  });
}

export function useOpenGroups() {
  return usePagedRouteQuery({
    resource: 'groups',
    route: 'GET /groups/open',
    input: { query: {} },
    isPersisted: true,
  });
}

export function useBlockedGroupMembers(groupId: string): BlockedGroupMember[] {
  const { data } = useRouteQuery({
    resource: 'groups',
    route: 'GET /groups/:id/blocked-members',
    input: { params: { id: groupId } },
  });
  return data?.items ?? [];
}

export function useGroupInvitations(): GroupInvitation[] {
  const { data } = useRouteQuery({
    resource: 'requests',
    route: 'GET /group-invitations',
    isPersisted: true,
  });
  return data?.items ?? [];
}
