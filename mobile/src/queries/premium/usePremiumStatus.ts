import { useRouteQuery } from '..';

export function usePremiumStatus() {
  return useRouteQuery({
    resource: 'me',
    route: 'GET /premium',
    isPersisted: true,
  });
}
