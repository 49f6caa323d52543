export type VerificationParams = {
  Verification: undefined;
  VerificationQueue: undefined;
};
