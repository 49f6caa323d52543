import type { ResourceName, RouteKey, RouteResponse } from '@homefolk/contract';
import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import type { ApiInput } from '../services/apiClient';
import { invalidateResources } from './queryClient';

interface RouteMutationOptions<
  Key extends RouteKey,
  OnMutateResult,
> extends Omit<
  UseMutationOptions<RouteResponse<Key>, Error, ApiInput<Key>, OnMutateResult>,
  'mutationFn'
> {
  /** The resources to refetch after a success. */
  invalidates?: readonly ResourceName[];
}

/** Calls `route` through `useMutation`. The mutation's variables are the route's input. */
export function useRouteMutation<
  Key extends RouteKey,
  OnMutateResult = unknown,
>(
  route: Key,
  {
    invalidates = [],
    ...options
  }: RouteMutationOptions<Key, OnMutateResult> = {},
) {
  const { api, queryClient } = useRuntime();
  return useMutation<RouteResponse<Key>, Error, ApiInput<Key>, OnMutateResult>({
    ...options,
    mutationFn: input => api.request<Key>(route, input),
    onSuccess(...args) {
      const result = options.onSuccess?.(...args);
      invalidateResources(queryClient, invalidates);
      return result;
    },
  });
}
