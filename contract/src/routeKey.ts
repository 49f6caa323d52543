import type { HttpMethod } from './routeDefinition';

export const API_PREFIX = '/api';

/** Splits a route key such as `GET /users/:id`. */
export function parseRouteKey(routeKey: string): {
  method: HttpMethod;
  path: string;
} {
  const separatorIndex = routeKey.indexOf(' ');
  return {
    method: routeKey.slice(0, separatorIndex) as HttpMethod,
    path: routeKey.slice(separatorIndex + 1),
  };
}

/** Replaces each `:name` segment of `path` with the URL-encoded value of `params[name]`. */
export function interpolatePath(
  path: string,
  params: Record<string, unknown> = {},
): string {
  return path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
