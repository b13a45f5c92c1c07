import type { PhotoSource } from '../../../services/photoPicker';
import { useServices } from '../../../services/useServices';
import type { ScanEditor } from './useScanEditor';

export interface PageActions {
  addPage: () => void;
  retakePage: (pageIndex: number) => void;
  cropPage: (pageIndex: number, photoUri: string) => Promise<void>;
}

export function usePageActions({ scan, readPickedPage }: ScanEditor): PageActions {
  const { dialogs, photoPicker } = useServices();

  function choosePhotoSource(title: string, pageIndex: number): void {
    function pickPage(source: PhotoSource): void {
      const pick = photoPicker.pickImages({ source, purpose: 'scan', maxCount: 1 });
      void readPickedPage(pageIndex, pick);
    }

    dialogs.showActionSheet({
      title,
      actions: [
        { label: 'Take photo', onSelect: () => pickPage('camera') },
        { label: 'Choose from library', onSelect: () => pickPage('library') },
      ],
    });
  }

  async function confirmLosingEdits(pageIndex: number): Promise<boolean> {
    const pageLines = scan.lines.filter((line) => line.pageIndex === pageIndex);
    if (pageLines.every((line) => line.editedText === line.rawText)) return true;
    return dialogs.requestConfirmation({
      title: 'Read this page again?',
      message: 'Your changes to its lines will be replaced.',
      confirmLabel: 'Crop',
      isDestructive: true,
    });
  }

  return {
    addPage: () => choosePhotoSource('Add page', scan.photos.length),
    retakePage: (pageIndex) => choosePhotoSource('Retake photo', pageIndex),
    async cropPage(pageIndex, photoUri) {
      if (await confirmLosingEdits(pageIndex)) {
        await readPickedPage(pageIndex, photoPicker.cropImage(photoUri, 'scan'));
      }
    },
  };
}
