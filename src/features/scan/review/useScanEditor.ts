import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { DrinkIndex } from '../../../domain/matching/DrinkIndex';
import { matchScan } from '../../../domain/scan/matchScan';
import type { Scan } from '../../../domain/scan/scan';
import { TasteStatistics } from '../../../domain/taste/TasteStatistics';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { getCurrentYear } from '../../../services/clock';
import type { PickResult } from '../../../services/photoPicker';
import { useAutosave } from '../../../services/useAutosave';
import { useServices } from '../../../services/useServices';
import { saveScan } from '../../../store/commands/scans';
import { useJournal } from '../../../store/hooks/useJournal';
import { usePickedImages } from '../../../ui/usePickedImages';
import { useWriteErrorAlert } from '../../../ui/writeErrors';
import { describeReadError, readPage } from '../readPage';

export interface ScanEditor {
  scan: Scan;
  isReading: boolean;
  editScan: (getNextScan: (scan: Scan) => Scan) => void;
  /** Reads the photo that `pick` returns into the page at `pageIndex`. */
  readPickedPage: (pageIndex: number, pick: Promise<PickResult>) => Promise<void>;
  showResults: () => Promise<void>;
}

/** Holds a scan while it is reviewed, and stores it after each pause in editing. */
export function useScanEditor(
  storedScan: Scan,
  onPageRead: (scan: Scan, pageIndex: number) => void,
): ScanEditor {
  const services = useServices();
  const journal = useJournal();
  const navigation = useRootNavigation();
  const getPickedImages = usePickedImages();
  const showWriteError = useWriteErrorAlert();
  const [scan, setScan] = useState(storedScan);
  const [isReading, setIsReading] = useState(false);

  const storeScan = useCallback(() => {
    // The screen still holds the lines, and Match reports the same failure.
    saveScan(journal, scan).catch(() => undefined);
  }, [journal, scan]);
  // While a page is read, `scan` is about to be replaced; storing it would drop the new page.
  const storeCurrentScan = isReading ? undefined : storeScan;
  useAutosave(storeCurrentScan);
  const storeBeforeUnmount = useEffectEvent(() => storeCurrentScan?.());
  useEffect(() => () => storeBeforeUnmount(), []);

  async function readPickedPage(pageIndex: number, pick: Promise<PickResult>): Promise<void> {
    const [image] = await getPickedImages(pick);
    if (image === undefined) return;
    setIsReading(true);
    try {
      const nextScan = await readPage(journal, services, { scan, pageIndex, imageUri: image.uri });
      setScan(nextScan);
      onPageRead(nextScan, pageIndex);
    } catch (error) {
      void services.dialogs.showAlert(describeReadError(error));
    }
    setIsReading(false);
  }

  async function showResults(): Promise<void> {
    const matchedScan = matchScan(scan, {
      drinkIndex: journal.records.getIndex(DrinkIndex),
      tasteStatistics: journal.records.getIndex(TasteStatistics),
      currentYear: getCurrentYear(services.clock),
    });
    setScan(matchedScan);
    await saveScan(journal, matchedScan).then(
      () => navigation.navigate('ScanResults', { scanId: scan.id }),
      showWriteError,
    );
  }

  return { scan, isReading, editScan: setScan, readPickedPage, showResults };
}
