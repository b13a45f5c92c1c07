import { useServices } from '../services/useServices';
import { useRootNavigation } from './useRootNavigation';

type ImportRouteName = 'ImportBackup' | 'ImportFile';

/** Returns a function that opens the file picker, then the screen that imports the chosen file. */
export function useFileImport(): (routeName: ImportRouteName) => void {
  const { dialogs, documentPicker } = useServices();
  const navigation = useRootNavigation();
  return function startImport(routeName) {
    documentPicker.pickDocument().then(
      (document) => document && navigation.navigate(routeName, { document }),
      () =>
        dialogs.showAlert({
          title: 'That file couldn’t be opened',
          message: 'Check that it has finished downloading and that your iPhone has free space.',
        }),
    );
  };
}
