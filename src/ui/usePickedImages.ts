import type { PickedImage, PickResult } from '../services/photoPicker';
import { useServices } from '../services/useServices';
import { describePickFailure } from './pickErrors';

/** Returns a function that unwraps the images of a pick, or explains its failure in an alert. */
export function usePickedImages(): (pick: Promise<PickResult>) => Promise<PickedImage[]> {
  const { dialogs, systemSettings } = useServices();
  return async function getPickedImages(pick) {
    const result = await pick;
    if (result.kind === 'picked') return result.images;
    if (result.kind === 'denied') {
      const request = { ...describePickFailure(result), confirmLabel: 'Open Settings' };
      if (await dialogs.requestConfirmation(request)) systemSettings.openAppSettings();
    } else if (result.kind !== 'cancelled') {
      await dialogs.showAlert(describePickFailure(result));
    }
    return [];
  };
}
