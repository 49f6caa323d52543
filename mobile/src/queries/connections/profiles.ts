import { useRouteQuery } from '..';

export function useMemberProfile(memberId: string) {
  return useRouteQuery({
    resource: 'profiles',
    route: 'GET /users/:id',
    input: { params: { id: memberId } },
    isPersisted: true,
  });
}
