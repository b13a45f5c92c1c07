import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  canSplitAt,
  deleteLine,
  dismissSuggestion,
  editLine,
  mergeWithNextLine,
  splitLine,
} from '../../../domain/scan/editScan';
import type { ScanLine } from '../../../domain/scan/scan';
import { useJournal } from '../../../store/hooks/useJournal';
import { CardSegment, type CardPosition } from '../../../ui/Card';
import { ChipButton, ChipGroup } from '../../../ui/Chip';
import { joinParts } from '../../../ui/format/formatText';
import { IconButton } from '../../../ui/IconButton';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TextInput } from '../../../ui/TextInput';
import { GUTTER, useColors } from '../../../ui/theme';
import { NameSuggestion } from './NameSuggestion';
import { useReviewToast } from './useReviewToast';
import type { ScanEditor } from './useScanEditor';

interface ReviewLineProps extends CardPosition {
  line: ScanLine;
  lineNumber: number;
  isSelected: boolean;
  onSelect: (lineId: string) => void;
  editScan: ScanEditor['editScan'];
}

export const ReviewLine = memo(function ReviewLine({
  line,
  lineNumber,
  isFirst,
  isLast,
  isSelected,
  onSelect,
  editScan,
}: ReviewLineProps): ReactElement {
  const colors = useColors();
  const journal = useJournal();
  const showToast = useReviewToast();
  const cursorIndexRef = useRef(0);
  const caption = joinParts([line.price, line.detail]);
  const { refinedText } = line;

  function splitAtCursor(): void {
    const cursorIndex = cursorIndexRef.current;
    if (canSplitAt(line.editedText, cursorIndex)) {
      const newLineId = journal.createId();
      editScan((scan) => splitLine(scan, line.id, cursorIndex, newLineId));
    } else {
      showToast('Put the cursor between the two names first.');
    }
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={[styles.line, isSelected && { backgroundColor: colors.accentSubtle }]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <TextInput
              accessibilityLabel={`Drink ${lineNumber}`}
              placeholder="Drink name"
              autoCapitalize="words"
              autoFocus={isSelected && line.editedText === ''}
              multiline
              scrollEnabled={false}
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
              value={line.editedText}
              onChangeText={(text) => editScan((scan) => editLine(scan, line.id, text))}
              onFocus={() => onSelect(line.id)}
              onSelectionChange={({ nativeEvent }) => {
                cursorIndexRef.current = nativeEvent.selection.start;
              }}
              style={styles.input}
            />
            {caption !== '' && (
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={isSelected ? 3 : 1}
                style={styles.caption}
              >
                {caption}
              </Text>
            )}
          </View>
          {isSelected ? (
            <IconButton
              icon={Trash}
              accessibilityLabel="Delete line"
              onPress={() => editScan((scan) => deleteLine(scan, line.id))}
            />
          ) : (
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={`Options for line ${lineNumber}`}
              variant="plain"
              onPress={() => onSelect(line.id)}
            />
          )}
        </View>
        {refinedText !== undefined && (
          <NameSuggestion
            name={refinedText}
            isLineSelected={isSelected}
            onAccept={() => editScan((scan) => editLine(scan, line.id, refinedText))}
            onDismiss={() => editScan((scan) => dismissSuggestion(scan, line.id))}
          />
        )}
        {isSelected && (
          <ChipGroup>
            <ChipButton label="Split here" icon={Scissors} onPress={splitAtCursor} />
            {!isLast && (
              <ChipButton
                label="Merge with next"
                icon={Merge}
                onPress={() => editScan((scan) => mergeWithNextLine(scan, line.id))}
              />
            )}
          </ChipGroup>
        )}
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  line: { paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 4 },
  input: { paddingTop: 11, paddingBottom: 11 },
  /** Overlaps the padding that makes the input a full-size touch target. */
  caption: { marginTop: -10, marginBottom: 8, pointerEvents: 'none' },
});
