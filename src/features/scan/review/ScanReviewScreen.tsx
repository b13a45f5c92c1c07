import { useFocusEffect } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { addBlankLine, hasText } from '../../../domain/scan/editScan';
import type { Scan } from '../../../domain/scan/scan';
import type { RootScreenProps } from '../../../navigation/routes';
import { useJournal } from '../../../store/hooks/useJournal';
import { BusyPage } from '../../../ui/BusyPage';
import { EmptyState } from '../../../ui/EmptyState';
import { formatCount } from '../../../ui/format/formatText';
import { IconButton } from '../../../ui/IconButton';
import { NavigationBar } from '../../../ui/NavigationBar';
import { Screen } from '../../../ui/Screen';
import { useToast } from '../../../ui/Toast';
import { ReviewActions } from './ReviewActions';
import { ReviewList, type ReviewListHandle } from './ReviewList';
import { ScanPhoto } from './ScanPhoto';
import { useNameRefinement } from './useNameRefinement';
import { usePageActions } from './usePageActions';
import { useReviewToast } from './useReviewToast';
import { useScanEditor } from './useScanEditor';

/** The first line with a suggestion is scrolled to this fraction of the list's height. */
const SUGGESTION_VIEW_POSITION = 0.3;

function describeDrinkCount(count: number): string {
  return count === 0 ? 'No drinks found' : `${formatCount(count, 'drink')} found`;
}

function ScanReview({ storedScan }: { storedScan: Scan }): ReactElement {
  const journal = useJournal();
  const showToast = useReviewToast();
  const { hideToast } = useToast();
  useFocusEffect(useCallback(() => hideToast, [hideToast]));

  const [selectedLineId, setSelectedLineId] = useState<string>();
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const editor = useScanEditor(storedScan, showReadPage);
  const { scan, editScan } = editor;
  const { addPage, retakePage, cropPage } = usePageActions(editor);
  const selectedLine = scan.lines.find((line) => line.id === selectedLineId);
  const pageIndex = selectedLine?.pageIndex ?? chosenPageIndex;
  const drinkCount = scan.lines.filter(hasText).length;

  const listRef = useRef<ReviewListHandle>(null);
  const [addedLineId, setAddedLineId] = useState<string>();
  useEffect(() => {
    if (addedLineId !== undefined) listRef.current?.scrollToEnd({ animated: false });
  }, [addedLineId]);
  const refinement = useNameRefinement(editor, (index) =>
    listRef.current?.scrollToIndex({ index, viewPosition: SUGGESTION_VIEW_POSITION }),
  );

  function addDrink(): void {
    const lineId = journal.createId();
    editScan((current) => addBlankLine(current, lineId));
    setSelectedLineId(lineId);
    setAddedLineId(lineId);
  }

  function showPage(index: number): void {
    setSelectedLineId(undefined);
    setChosenPageIndex(index);
  }

  /** The lines of a later page are below the viewport, so a toast reports them. */
  function showReadPage({ lines, photos }: Scan, index: number): void {
    showPage(index);
    if (photos.length === 1) return;
    const lineCount = lines.filter((line) => line.pageIndex === index).length;
    showToast(`${describeDrinkCount(lineCount)} on page ${index + 1}`);
  }

  function showResults(): void {
    Keyboard.dismiss();
    void editor.showResults();
  }

  if (editor.isReading) {
    return (
      <Screen>
        <NavigationBar />
        <BusyPage title="Reading the menu" message="The photo never leaves this iPhone." />
      </Screen>
    );
  }

  return (
    <Screen>
      <NavigationBar
        title={drinkCount > 0 ? describeDrinkCount(drinkCount) : 'Review'}
        trailing={<IconButton icon={ImagePlus} accessibilityLabel="Add page" onPress={addPage} />}
      />
      <ScanPhoto
        photos={scan.photos}
        pageIndex={pageIndex}
        frame={selectedLine?.frame}
        onShowPage={showPage}
        onCrop={(photoUri) => void cropPage(pageIndex, photoUri)}
      />
      <ReviewList
        ref={listRef}
        scan={scan}
        editScan={editScan}
        selectedLineId={selectedLineId}
        onSelectLine={setSelectedLineId}
        emptyState={
          <EmptyState
            icon={ScanSearch}
            title="No drinks found"
            message="Retake the photo with the list flat and well lit, or add the drinks yourself."
          />
        }
      />
      <ReviewActions
        lines={scan.lines}
        refinement={refinement}
        onAddDrink={addDrink}
        onMatch={showResults}
        onRetake={() => retakePage(pageIndex)}
      />
    </Screen>
  );
}

export function ScanReviewScreen({ route }: RootScreenProps<'ScanReview'>): ReactElement | null {
  const scan = useJournal().records.getRecord('scans', route.params.scanId);
  return scan ? <ScanReview storedScan={scan} /> : null;
}
