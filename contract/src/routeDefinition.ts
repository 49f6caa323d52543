import type { z } from 'zod';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/**
 * Who may call a route. Each level adds a requirement to the previous one.
 * - `public`: no token.
 * - `session`: a valid token, including that of a suspended or banned member.
 * - `account`: an active account, with or without a profile.
 * - `member`: onboarding is complete.
 * - `moderator`: the moderator role.
 */
export type RouteAccess =
  'public' | 'session' | 'account' | 'member' | 'moderator';

export interface RateLimit {
  maxCount: number;
  windowMs: number;
}

export interface RouteDefinition {
  summary: string;
  access: RouteAccess;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Omitted for a route that responds with 204. */
  response?: z.ZodType;
  /** Per member, or per network address on a public route. Replaces the server's default limit. */
  rateLimit?: RateLimit;
}

/** The key holds the method and the path, so the app needs only this table's type. */
export type RouteTable = Record<`${HttpMethod} /${string}`, RouteDefinition>;

export function defineRoutes<const Table extends RouteTable>(
  table: Table,
): Table {
  return table;
}

type InputPart = 'params' | 'query' | 'body';

/** The request as a client writes it. */
export type RequestInput<Definition> = {
  [Part in keyof Definition & InputPart]: z.input<Definition[Part]>;
};

/** The request as a handler receives it, validated and normalized. */
export type ParsedInput<Definition> = {
  [Part in keyof Definition & InputPart]: z.output<Definition[Part]>;
};

export type ResponseBody<Definition> = Definition extends {
  response: z.ZodType;
}
  ? z.output<Definition['response']>
  : void;
