export interface AppleCredential {
  idToken: string;
  /** The raw nonce. The token's `nonce` claim is its SHA-256 in lower-case hex. */
  nonce: string;
  /** The server exchanges it for the refresh token that it revokes on account deletion. */
  authorizationCode: string;
  /** Present on Android, where Apple requires it again in the code exchange. */
  redirectUri?: string;
  /** Apple sends the name on the first sign-in only. */
  firstName?: string;
}

export interface GoogleCredential {
  idToken: string;
  firstName?: string;
}

export interface IdentitySignIn<Credential> {
  /** Shows the provider's sheet. Resolves to `null` if the member cancels, and rejects on failure. */
  requestCredential(): Promise<Credential | null>;
}
