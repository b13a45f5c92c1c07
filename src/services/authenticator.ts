/** What the device asks for first. With a biometric method, the passcode is the fallback. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'passcode' | 'none';

export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

/** Failures are returned as values; neither function rejects. */
export interface Authenticator {
  getMethod: () => Promise<AuthenticationMethod>;
  authenticateUser: (reason: string) => Promise<AuthenticationResult>;
}
