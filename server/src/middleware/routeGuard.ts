import type { RateLimit, RouteDefinition } from '@homefolk/contract';
import { MINUTE_MS } from '@homefolk/contract/rules/time';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';
import {
  authenticateToken,
  type Viewer,
} from '../services/sessions/authenticate';
import { authorizeViewer } from '../services/sessions/authorize';

const DEFAULT_READ_LIMIT: RateLimit = { maxCount: 1200, windowMs: MINUTE_MS };
const DEFAULT_WRITE_LIMIT: RateLimit = { maxCount: 300, windowMs: MINUTE_MS };

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, since one subscriber holds a whole prefix. */
export function getNetworkAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}

/** Enforces a route's access level and rate limit. Returns the viewer, unless the route is public. */
export async function guardRoute(
  context: Context,
  routeKey: string,
  { access, rateLimit }: Pick<RouteDefinition, 'access' | 'rateLimit'>,
  request: Request,
): Promise<Viewer | undefined> {
  let viewer: Viewer | undefined;
  if (access !== 'public') {
    const token = /^Bearer (\S+)$/i.exec(
      request.get('Authorization') ?? '',
    )?.[1];
    viewer = await authenticateToken(context, token);
    authorizeViewer(context, viewer, access);
  }
  const { maxCount, windowMs } =
    rateLimit ??
    (routeKey.startsWith('GET') ? DEFAULT_READ_LIMIT : DEFAULT_WRITE_LIMIT);
  await context.rateLimiter.consume(
    routeKey,
    viewer?.id ?? getNetworkAddress(request),
    {
      maxCount: maxCount * context.settings.RATE_LIMIT_MULTIPLIER,
      windowMs,
    },
  );
  return viewer;
}
