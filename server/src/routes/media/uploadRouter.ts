import { promisify } from 'node:util';
import { idSchema, mediaKeySchema } from '@homefolk/contract';
import { MAX_UPLOAD_BYTES, MEDIA_KINDS } from '@homefolk/contract/rules/media';
import { Router, type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { ApiError, parseInput } from '../../apiError';
import type { Context } from '../../context';
import { requireSignedUrl } from '../../middleware/signedUrl';
import { getErrorCode } from '../../runtime/errorCode';
import { getUploaderId, storeUpload } from '../../services/media/uploads';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const grantSchema = z.object({
  sessionId: idSchema,
  kind: z.enum(MEDIA_KINDS),
  key: mediaKeySchema,
});

function createSizeError(maxBytes: number): ApiError {
  return new ApiError('media_too_large', `file exceeds ${maxBytes} bytes`);
}

function createFormError(): ApiError {
  return new ApiError(
    'invalid_input',
    'The body must be multipart/form-data with one file, in the field "file"',
  );
}

/** Streams the multipart field `file` into `directory` and returns its path. */
async function receiveMultipartFile(
  request: Request,
  response: Response,
  directory: string,
  maxBytes: number,
) {
  if (
    Number(request.get('Content-Length')) >
    maxBytes + MULTIPART_OVERHEAD_BYTES
  ) {
    throw createSizeError(maxBytes);
  }
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  try {
    await promisify(multer({ dest: directory, limits }).single('file'))(
      request,
      response,
    );
  } catch (error) {
    if (getErrorCode(error) === 'LIMIT_FILE_SIZE') {
      throw createSizeError(maxBytes);
    }
    const isSystemError = error instanceof Error && 'syscall' in error;
    throw isSystemError ? error : createFormError();
  }
  if (!request.file) {
    throw createFormError();
  }
  return request.file.path;
}

export function createUploadRouter(context: Context): Router {
  return Router().post(
    '/media/uploads/:sessionId/:kind/:key',
    requireSignedUrl(context, context.secretKeys.mediaUpload),
    async (request, response) => {
      const grant = parseInput(grantSchema, request.params);
      const mediaRef = await storeUpload(context, {
        ownerId: await getUploaderId(context, grant),
        kind: grant.kind,
        key: grant.key,
        receiveFile: directory =>
          receiveMultipartFile(
            request,
            response,
            directory,
            MAX_UPLOAD_BYTES[grant.kind],
          ),
      });
      response.json(mediaRef);
    },
  );
}
