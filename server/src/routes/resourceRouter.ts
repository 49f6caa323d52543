import type {
  HttpMethod,
  ParsedInput,
  ResponseBody,
  RouteDefinition,
  RouteTable,
} from '@homefolk/contract';
import { parseRouteKey } from '@homefolk/contract/routeKey';
import { MAX_PAYLOAD_BYTES } from '@homefolk/contract/rules/transport';
import express, { Router, type Request } from 'express';
import { parseInput } from '../apiError';
import type { Context } from '../context';
import { getNetworkAddress, guardRoute } from '../middleware/routeGuard';
import type { Viewer } from '../services/sessions/authenticate';

export type RouterFactory = (context: Context) => Router;

type HandlerRequest<Definition> = ParsedInput<Definition> & {
  context: Context;
  viewer: Definition extends { access: 'public' } ? undefined : Viewer;
  networkAddress: string;
};

type Handlers<Table> = {
  [Key in keyof Table]: (
    request: HandlerRequest<Table[Key]>,
  ) => Promise<ResponseBody<Table[Key]>> | ResponseBody<Table[Key]>;
};

const parseJsonBody = express.json({ limit: MAX_PAYLOAD_BYTES });

function parseRequest(
  { params, query, body }: RouteDefinition,
  request: Request,
) {
  return {
    params: params && parseInput(params, request.params),
    query: query && parseInput(query, request.query),
    body: body && parseInput(body, request.body ?? {}),
  };
}

/** Binds one handler to each route of `table`, behind that route's access check, rate limit and validation. */
export function defineResourceRouter<Table extends RouteTable>(
  table: Table,
  handlers: Handlers<Table>,
): RouterFactory {
  return context => {
    const router = Router();
    for (const [routeKey, definition] of Object.entries<RouteDefinition>(
      table,
    )) {
      const { method, path } = parseRouteKey(routeKey);
      // Iteration loses the link between a key and its handler's type; the signature above checks it.
      const handler = handlers[routeKey as keyof Table] as (
        request: unknown,
      ) => unknown;

      router[method.toLowerCase() as Lowercase<HttpMethod>](
        path,
        parseJsonBody,
        async (request, response) => {
          const viewer = await guardRoute(
            context,
            routeKey,
            definition,
            request,
          );
          const result = await handler({
            ...parseRequest(definition, request),
            context,
            viewer,
            networkAddress: getNetworkAddress(request),
          });
          response.set('Cache-Control', 'no-store');
          if (definition.response) {
            // Parsing drops undeclared fields, so a column added to a query cannot leak.
            response.json(definition.response.parse(result));
          } else {
            response.status(204).end();
          }
        },
      );
    }
    return router;
  };
}
