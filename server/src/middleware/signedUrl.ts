import type { KeyObject } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { verifySignedRequest } from '../services/media/mediaUrls';

export function requireSignedUrl(
  context: Context,
  key: KeyObject,
): RequestHandler {
  return ({ path, query }, _response, next) => {
    verifySignedRequest(context, key, {
      path,
      expires: Number(query.expires),
      signature: String(query.signature),
    });
    next();
  };
}
