import type { ReactElement, RefObject } from 'react';
import { FlatList, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { restoreLine } from '../../../domain/scan/editScan';
import type { ScanLine } from '../../../domain/scan/scan';
import { GUTTER } from '../../../ui/theme';
import { OmittedLines } from './OmittedLines';
import { ReviewLine } from './ReviewLine';
import type { ScanEditor } from './useScanEditor';

/** Keeps the selected line's tools clear of the bottom bar, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 160;
/** A usual menu page is mounted whole, so that scrolling to its end needs no estimate. */
const INITIAL_LINE_COUNT = 40;

export type ReviewListHandle = FlatList<ScanLine>;

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

interface ReviewListProps extends Pick<ScanEditor, 'scan' | 'editScan'> {
  selectedLineId: string | undefined;
  onSelectLine: (lineId: string) => void;
  emptyState: ReactElement;
  ref: RefObject<ReviewListHandle | null>;
}

/** Uses FlatList: FlashList would recycle a focused text field into another line. */
export function ReviewList({
  scan,
  editScan,
  selectedLineId,
  onSelectLine,
  emptyState,
  ref,
}: ReviewListProps): ReactElement {
  return (
    <FlatList
      ref={ref}
      data={scan.lines}
      renderItem={({ item, index }) => (
        <ReviewLine
          line={item}
          lineNumber={index + 1}
          isFirst={index === 0}
          isLast={index === scan.lines.length - 1}
          isSelected={item.id === selectedLineId}
          onSelect={onSelectLine}
          editScan={editScan}
        />
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <OmittedLines
          lines={scan.omittedLines}
          onRestore={(lineId) => editScan((current) => restoreLine(current, lineId))}
        />
      }
      ListFooterComponentStyle={styles.footer}
      initialNumToRender={INITIAL_LINE_COUNT}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        ref.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  /** Leaves room for a suggestion under the last line to appear clear of a toast. */
  footer: { paddingTop: GUTTER, paddingBottom: 112 },
});
