import { mediaRoutes } from '@homefolk/contract';
import { createUploadUrl } from '../../services/media/uploads';
import { defineResourceRouter } from '../resourceRouter';
import { createDownloadRouter } from './downloadRouter';
import { createUploadRouter } from './uploadRouter';

const uploadUrlRouter = defineResourceRouter(mediaRoutes, {
  'POST /media/uploads': ({ context, viewer, body }) => ({
    uploadUrl: createUploadUrl(context, viewer.sessionId, body.kind),
  }),
});

export const mediaRouters = [
  uploadUrlRouter,
  createUploadRouter,
  createDownloadRouter,
];
