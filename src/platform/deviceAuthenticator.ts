import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import type { AuthenticationResult, Authenticator } from '../services/authenticator';

const RESULTS_BY_ERROR: Record<string, AuthenticationResult> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_cancel: 'cancelled',
  passcode_not_set: 'noPasscode',
};

export const deviceAuthenticator: Authenticator = {
  async getMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    if (level === SecurityLevel.SECRET) return 'passcode';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'touchId' : 'faceId';
  },

  async authenticateUser(reason) {
    const result = await authenticateAsync({ promptMessage: reason });
    return result.success ? 'authenticated' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
  },
};
