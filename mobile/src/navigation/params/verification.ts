export type VerificationParams = {
  Verification: undefined;
  Selfie: undefined;
  VerificationQueue: undefined;
  VerificationReview: { requestId: string };
};
