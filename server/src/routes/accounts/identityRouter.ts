import { identityRoutes } from '@homefolk/contract';
import {
  addIdentity,
  listIdentities,
  removeIdentity,
} from '../../services/accounts/identities';
import { issueCode } from '../../services/accounts/issueCode';
import {
  verifyAppleProof,
  verifyGoogleProof,
} from '../../services/accounts/providerProofs';
import { verifyCode } from '../../services/accounts/verifyCode';
import { defineResourceRouter } from '../resourceRouter';

const purpose = 'add_identity';

export const identityRouter = defineResourceRouter(identityRoutes, {
  'GET /me/identities': async ({ context, viewer }) => ({
    items: await listIdentities(context, viewer.id),
    nextCursor: null,
  }),
  'POST /me/identities/code': ({ context, viewer, body, networkAddress }) =>
    issueCode(context, body, { purpose, userId: viewer.id, networkAddress }),
  'POST /me/identities/verify': async ({ context, viewer, body }) => {
    const scope = { purpose, userId: viewer.id } as const;
    await addIdentity(
      context,
      viewer.id,
      await verifyCode(context, body, scope),
    );
  },
  'POST /me/identities/apple': async ({ context, viewer, body }) =>
    addIdentity(context, viewer.id, await verifyAppleProof(context, body)),
  'POST /me/identities/google': async ({ context, viewer, body }) =>
    addIdentity(context, viewer.id, await verifyGoogleProof(context, body)),
  'DELETE /me/identities/:id': ({ context, viewer, params }) =>
    removeIdentity(context, viewer.id, params.id),
});
