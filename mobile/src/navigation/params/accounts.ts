import type { CodeRequest } from '@homefolk/contract';
import type { CodeMethod } from '@homefolk/contract/rules/signIn';

/** Why the member proves an identity: to sign in, or to add it to their account. */
export type ProofPurpose = 'signIn' | 'addIdentity';

export type AccountsParams = {
  Welcome: undefined;
  CodeAddress: { purpose: ProofPurpose; method: CodeMethod };
  Code: { purpose: ProofPurpose; request: CodeRequest; challengeId: string };
  /** Without params, onboarding resumes at the stored step. */
  Onboarding: { stepIndex: number } | undefined;
  EditProfile: undefined;
  Settings: undefined;
  SignInMethods: undefined;
  Devices: undefined;
  About: undefined;
};
