import type { QueueFilter } from '@homefolk/contract';
import { usePagedRouteQuery, useRouteMutation, useRouteQuery } from '..';

const resource = 'moderation';

export function useModerationCounts(query: QueueFilter) {
  return useRouteQuery({
    resource,
    route: 'GET /moderation/counts',
    input: { query },
  });
}

export function useReportQueue(query: QueueFilter) {
  return usePagedRouteQuery({
    resource,
    route: 'GET /moderation/reports',
    input: { query },
  });
}

export function useReportDetail(
  id: string | null | undefined,
  query: QueueFilter = {},
) {
  return useRouteQuery(
    {
      resource,
      route: 'GET /moderation/reports/:id',
      input: { params: { id: id ?? '' }, query },
    },
    { enabled: Boolean(id) },
  );
}

export function useResolveReport() {
  return useRouteMutation('POST /moderation/reports/:id/resolve', {
    invalidates: [resource, 'posts'],
  });
}

export type DecisionListName = 'appeals' | 'sanctions';

export function useDecisionList(listName: DecisionListName) {
  return usePagedRouteQuery({ resource, route: `GET /moderation/${listName}` });
}

export function useModerationLog() {
  return usePagedRouteQuery({ resource, route: 'GET /moderation/log' });
}
