import type { ResourceName, RouteKey } from '@homefolk/contract';
import type { QueryKey } from '@tanstack/react-query';
import type { ApiInput } from '../services/apiClient';

export type RouteQueryOptions<Key extends RouteKey> = {
  /** The query is refetched whenever this resource changes. */
  resource: ResourceName;
  route: Key;
  input?: ApiInput<Key>;
  /** Keeps the data readable after a cold start without a network. */
  isPersisted?: boolean;
} & (object extends ApiInput<Key> ? unknown : { input: unknown });

/** Without `input`, the key also matches every query of `route` when it is used as a filter. */
export function getRouteQueryKey<Key extends RouteKey>(
  resource: ResourceName,
  route: Key,
  input?: ApiInput<Key>,
): QueryKey {
  return [resource, route, input ?? {}];
}
