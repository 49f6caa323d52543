import type { CodeProof, CodeRequest, SignInResult } from '@homefolk/contract';
import type { ProviderMethod } from '@homefolk/contract/rules/signIn';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateResources, useApi, useSession } from '..';
import { useDevice } from '../../device';
import { useLocale } from '../../i18n';
import type { ProofPurpose } from '../../navigation/params/accounts';

const PROOF_ROUTES = {
  signIn: {
    code: 'POST /auth/code',
    verify: 'POST /auth/verify',
    apple: 'POST /auth/apple',
    google: 'POST /auth/google',
  },
  addIdentity: {
    code: 'POST /me/identities/code',
    verify: 'POST /me/identities/verify',
    apple: 'POST /me/identities/apple',
    google: 'POST /me/identities/google',
  },
} as const;

/** A sign-in route returns a session to start. A route that adds an identity returns nothing. */
function useProofResult() {
  const { signIn } = useSession();
  const queryClient = useQueryClient();
  return async function applyResult(result: SignInResult | void) {
    if (result) {
      await signIn(result);
    } else {
      invalidateResources(queryClient, ['me']);
    }
  };
}

export function useCodeRequest(purpose: ProofPurpose) {
  const api = useApi();
  const locale = useLocale();
  return useMutation({
    mutationFn: (request: CodeRequest) =>
      api.request(PROOF_ROUTES[purpose].code, { body: { ...request, locale } }),
  });
}

export function useCodeProof(purpose: ProofPurpose) {
  const api = useApi();
  const { deviceName } = useDevice().info;
  const applyResult = useProofResult();
  return useMutation({
    async mutationFn(proof: CodeProof) {
      const body = { ...proof, deviceName };
      await applyResult(
        await api.request(PROOF_ROUTES[purpose].verify, { body }),
      );
    },
  });
}

interface ProviderProofOptions {
  /** Called after a proof in which the provider shared the member's first name. */
  onFirstName?: (firstName: string) => void;
  onError: (error: Error) => void;
}

/** Shows the provider's sheet and sends its credential. Cancelling the sheet is not an error. */
export function useProviderProof(
  purpose: ProofPurpose,
  { onFirstName, onError }: ProviderProofOptions,
) {
  const api = useApi();
  const { appleSignIn, googleSignIn, info } = useDevice();
  const applyResult = useProofResult();
  return useMutation({
    async mutationFn(method: ProviderMethod) {
      const provider = method === 'apple' ? appleSignIn : googleSignIn;
      const credential = await provider?.requestCredential();
      if (!credential) {
        return;
      }
      const { firstName, ...proof } = credential;
      const body = { ...proof, deviceName: info.deviceName };
      await applyResult(
        await api.request(PROOF_ROUTES[purpose][method], { body }),
      );
      if (firstName) {
        onFirstName?.(firstName);
      }
    },
    onError,
  });
}
