import { pipeline } from 'node:stream/promises';
import { mediaKeySchema } from '@homefolk/contract';
import { SECOND_MS } from '@homefolk/contract/rules/time';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../apiError';
import type { Context } from '../../context';
import { requireSignedUrl } from '../../middleware/signedUrl';
import { findMediaObject } from '../../services/media/downloads';
import {
  MEDIA_AUDIENCES,
  URL_WINDOWS_MS,
} from '../../services/media/mediaUrls';
import { MEDIA_VARIANTS } from '../../services/media/mediaVariants';

/** What `request.range()` returns when no requested byte exists. */
const RANGE_UNSATISFIABLE = -1;

const CACHE_CONTROL = {
  member: `private, max-age=${URL_WINDOWS_MS.member / SECOND_MS}, immutable`,
  moderator: 'no-store',
};

const downloadSchema = z.object({
  audience: z.enum(MEDIA_AUDIENCES),
  key: mediaKeySchema,
  variant: z.enum(MEDIA_VARIANTS),
  viewerToken: z.string().optional(),
});

export function createDownloadRouter(context: Context): Router {
  return Router().get(
    '/media/files/:audience/:key/:variant{/:viewerToken}',
    requireSignedUrl(context, context.secretKeys.mediaDownload),
    async (request, response) => {
      const download = parseInput(downloadSchema, request.params);
      const { name, contentType, byteCount } = await findMediaObject(
        context,
        download,
      );
      const ranges = request.range(byteCount, { combine: true });
      if (ranges === RANGE_UNSATISFIABLE) {
        response.status(416).set('Content-Range', `bytes */${byteCount}`).end();
        return;
      }
      const requestedRange = Array.isArray(ranges) ? ranges[0] : undefined;
      const { start, end } = requestedRange ?? { start: 0, end: byteCount - 1 };
      const stream = await context.gateways.mediaStore.readObject(name, {
        start,
        end,
      });
      if (requestedRange) {
        response
          .status(206)
          .set('Content-Range', `bytes ${start}-${end}/${byteCount}`);
      }
      response.set({
        'Accept-Ranges': 'bytes',
        'Cache-Control': CACHE_CONTROL[download.audience],
        'Content-Length': String(end - start + 1),
        'Content-Type': contentType,
        'Cross-Origin-Resource-Policy': 'cross-origin',
      });
      await pipeline(stream, response);
    },
  );
}
