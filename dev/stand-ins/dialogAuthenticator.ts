import type { Authenticator } from '../../src/services/authenticator';
import type { Dialogs } from '../../src/services/dialogs';

/** Shows a dialog in place of the Face ID prompt. */
export function createDialogAuthenticator(dialogs: Dialogs): Authenticator {
  return {
    getMethod: async () => 'faceId',
    async authenticateUser(reason) {
      const request = { title: 'Face ID', message: reason, confirmLabel: 'Recognize me' };
      return (await dialogs.requestConfirmation(request)) ? 'authenticated' : 'cancelled';
    },
  };
}
