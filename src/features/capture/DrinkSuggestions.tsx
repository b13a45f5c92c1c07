import { useCallback, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDrinkTitle, type Drink } from '../../domain/drink';
import { DrinkIndex } from '../../domain/matching/DrinkIndex';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { DrinkThumbnail } from '../../ui/DrinkThumbnail';
import { formatTimes, joinParts } from '../../ui/format/formatText';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MAX_DRINK_SUGGESTION_COUNT = 3;

interface DrinkSuggestionsProps {
  typedName: string;
  onSelect: (drink: Drink) => void;
}

/** Past drinks that match `typedName`; before any typing, the most recent ones. */
export function DrinkSuggestions({
  typedName,
  onSelect,
}: DrinkSuggestionsProps): ReactElement | null {
  const colors = useColors();
  const query = useDeferredValue(typedName);
  const suggestions = useJournalQuery(
    useCallback(
      (records) => records.getIndex(DrinkIndex).suggestDrinks(query, MAX_DRINK_SUGGESTION_COUNT),
      [query],
    ),
  );
  if (suggestions.length === 0) return null;
  return (
    <View style={[styles.list, { backgroundColor: colors.background }]}>
      {suggestions.map(({ latestMoment, momentCount }) => {
        const title = formatDrinkTitle(latestMoment);
        const subtitle = joinParts([latestMoment.producer, `Had ${formatTimes(momentCount)}`]);
        return (
          <Touchable
            key={latestMoment.id}
            accessibilityLabel={`${title}, ${subtitle}`}
            accessibilityHint="Fills in this drink"
            onPress={() => onSelect(latestMoment)}
            style={[layout.mediaRow, styles.row]}
          >
            <DrinkThumbnail drink={latestMoment} size={38} />
            <View style={layout.fill}>
              <Text variant="calloutStrong" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 4, borderRadius: 14 },
  row: { paddingHorizontal: 9, paddingVertical: 5 },
});
