import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { MomentForm } from '../../domain/capture/momentForm';
import { getLabelKey } from '../../domain/label';
import { useJournal } from '../../store/hooks/useJournal';
import { ChipButton, ChipStrip } from '../../ui/Chip';
import { getSuggestions, type SuggestionSource } from './getSuggestions';

interface SuggestionStripProps {
  source: SuggestionSource;
  typedText: string;
  /** The values that the field already has. */
  excludedValues: string[];
  /** Offers `typedText` itself when no suggestion equals it. */
  canCreate?: boolean;
  onSelect: (value: string) => void;
}

export function SuggestionStrip({
  source,
  typedText,
  excludedValues,
  canCreate = false,
  onSelect,
}: SuggestionStripProps): ReactElement | null {
  const { records } = useJournal();
  const category = useWatch<MomentForm, 'category'>({ name: 'category' });
  const suggestions = getSuggestions(records, source, typedText, category);
  const typedKey = getLabelKey(typedText);
  const isNewValue =
    canCreate && typedKey !== '' && !suggestions.map(getLabelKey).includes(typedKey);
  const visibleSuggestions = suggestions.filter((value) => !excludedValues.includes(value));
  if (visibleSuggestions.length === 0 && !isNewValue) return null;
  return (
    <View style={styles.strip}>
      <ChipStrip>
        {isNewValue && (
          <ChipButton
            label={`Add “${typedText.trim()}”`}
            tone="subtle"
            icon={Plus}
            onPress={() => onSelect(typedText)}
          />
        )}
        {visibleSuggestions.map((value) => (
          <ChipButton key={value} label={value} tone="inset" onPress={() => onSelect(value)} />
        ))}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: 8 },
});
