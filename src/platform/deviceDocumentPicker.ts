import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../services/documentPicker';
import { createPickerGuard } from './createPickerGuard';
import { translateStorageErrors } from './translateStorageErrors';

// A second native call would reject, and the app would report an error above the open picker.
const runPicker = createPickerGuard();

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // iOS has already copied the file into the app's temporary directory. A second copy in the
    // cache would double the space that a backup needs, and leave the first copy undeleted.
    const result = await translateStorageErrors(() =>
      runPicker(() => getDocumentAsync({ copyToCacheDirectory: false })),
    );
    const asset = result?.assets?.[0];
    return asset && { uri: asset.uri, name: asset.name };
  },
};
