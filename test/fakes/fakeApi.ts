import {
  routeTable,
  type ParsedInput,
  type RouteDefinition,
  type RouteKey,
  type RouteResponse,
  type Routes,
} from '@homefolk/contract';
import { ApiError } from '../../mobile/src/services/apiError';
import type {
  ApiTransport,
  RouteRequest,
} from '../../mobile/src/services/apiTransport';
import type { FakeNetwork } from './fakeNetwork';
import { buildMediaRef, FAKE_SERVER_URL } from './sampleData';

type RouteHandler<Key extends RouteKey> = (
  input: ParsedInput<Routes[Key]>,
) => RouteResponse<Key> | Promise<RouteResponse<Key>>;

export interface FakeApi extends ApiTransport {
  /** The requests that reached the server, oldest first. */
  requests: RouteRequest[];
  listRequests(route: RouteKey): RouteRequest[];
  /** Sets the response of `route`. To refuse the request, `handler` throws an ApiError. */
  handleRoute<Key extends RouteKey>(
    route: Key,
    handler: RouteHandler<NoInfer<Key>>,
  ): void;
}

/**
 * An in-memory server without rules of its own. It checks each request and response against the
 * contract, and responds with `not_found` on a route that has no handler.
 */
export function createFakeApi(network: FakeNetwork): FakeApi {
  const handlers = new Map<RouteKey, { handler(input: unknown): unknown }>();
  const requests: RouteRequest[] = [];

  function assertOnline() {
    if (!network.isOnline()) {
      throw new ApiError({
        code: 'network',
        message: 'The network is offline',
      });
    }
  }

  const api: FakeApi = {
    requests,
    listRequests: route => requests.filter(request => request.route === route),
    handleRoute: (route, handler) => void handlers.set(route, { handler }),
    async sendRequest(request) {
      assertOnline();
      requests.push(request);
      const registration = handlers.get(request.route);
      if (!registration) {
        throw new ApiError({
          code: 'not_found',
          message: `No handler for ${request.route}`,
        });
      }
      const definition: RouteDefinition = routeTable[request.route];
      const response = await registration.handler({
        params: definition.params?.parse(request.params),
        query: definition.query?.parse(serializeQuery(request.query)),
        body: definition.body?.parse(request.body ?? {}),
      });
      return definition.response?.parse(response);
    },
    async uploadForm(uploadUrl, _form, { onProgress }) {
      assertOnline();
      onProgress?.(1);
      return buildMediaRef({
        kind: uploadUrl.endsWith('/video') ? 'video' : 'image',
      });
    },
  };
  api.handleRoute('POST /auth/sign-out', () => {});
  api.handleRoute('POST /media/uploads', ({ body }) => ({
    uploadUrl: `${FAKE_SERVER_URL}/uploads/${body.kind}`,
  }));
  return api;
}

/** A query string carries every value as text. */
function serializeQuery(query: RouteRequest['query'] = {}) {
  return Object.fromEntries(
    Object.entries(query)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(value)]),
  );
}
