import type { PhotoSource, PickResult } from '../services/photoPicker';
import { STORAGE_FULL_ERROR, type ErrorDescription } from './writeErrors';

export type PickFailure = Exclude<PickResult, { kind: 'picked' | 'cancelled' }>;

const DENIED_ERRORS: Record<PhotoSource, ErrorDescription> = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow the camera in the Settings app, or choose a photo from your library.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Allow access to your photos in the Settings app, or take a new photo.',
  },
};

export function describePickFailure(failure: PickFailure): ErrorDescription {
  switch (failure.kind) {
    case 'denied':
      return DENIED_ERRORS[failure.source];
    case 'storageFull':
      return STORAGE_FULL_ERROR;
    case 'failed':
      return {
        title: 'That photo couldn’t be opened',
        message: 'Try again, or use another photo.',
      };
  }
}
