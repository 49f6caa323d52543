import { signInRoutes } from '@homefolk/contract';
import { issueCode } from '../../services/accounts/issueCode';
import { listSignInMethods } from '../../services/accounts/methods';
import {
  verifyAppleProof,
  verifyGoogleProof,
} from '../../services/accounts/providerProofs';
import { signInWithIdentity } from '../../services/accounts/signIn';
import { verifyCode } from '../../services/accounts/verifyCode';
import { defineResourceRouter } from '../resourceRouter';

const purpose = 'sign_in';

export const signInRouter = defineResourceRouter(signInRoutes, {
  'GET /auth/methods': ({ context }) => ({
    methods: listSignInMethods(context),
  }),
  'POST /auth/code': ({ context, body, networkAddress }) =>
    issueCode(context, body, { purpose, networkAddress }),
  'POST /auth/verify': async ({ context, body }) => {
    const identity = await verifyCode(context, body, { purpose });
    return signInWithIdentity(context, identity, body.deviceName);
  },
  'POST /auth/apple': async ({ context, body }) => {
    const identity = await verifyAppleProof(context, body);
    return signInWithIdentity(context, identity, body.deviceName);
  },
  'POST /auth/google': async ({ context, body }) => {
    const identity = await verifyGoogleProof(context, body);
    return signInWithIdentity(context, identity, body.deviceName);
  },
});
