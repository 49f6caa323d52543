import { verificationRoutes } from '@homefolk/contract';
import { issuePose } from '../../services/verification/poses';
import {
  getVerificationState,
  submitSelfie,
} from '../../services/verification/requests';
import {
  decideVerification,
  getVerificationCase,
  listVerificationRequests,
} from '../../services/verification/review';
import { defineResourceRouter } from '../resourceRouter';

const verificationRouter = defineResourceRouter(verificationRoutes, {
  'GET /verification': ({ context, viewer }) =>
    getVerificationState(context, viewer.id),
  'POST /verification/pose': ({ context, viewer, body }) =>
    issuePose(context, viewer.id, body.isHandsFree),
  'POST /verification': ({ context, viewer, body }) =>
    submitSelfie(context, viewer.id, body),
  'GET /moderation/verifications': ({ context, viewer, query }) =>
    listVerificationRequests(context, viewer.id, query.cursor),
  'GET /moderation/verifications/:id': ({ context, viewer, params }) =>
    getVerificationCase(context, viewer.id, params.id),
  'POST /moderation/verifications/:id/resolve': async ({
    context,
    viewer,
    params,
    body,
  }) => {
    await decideVerification(context, viewer.id, params.id, body);
    const { items } = await listVerificationRequests(context, viewer.id);
    return { nextId: items[0]?.id ?? null };
  },
});

export const verificationRouters = [verificationRouter];
