import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDrinkTitle } from '../../domain/drink';
import type { Filters } from '../../domain/filterPreset';
import type { Moment } from '../../domain/moment';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { rateMoment, toggleFavorite } from '../../store/commands/moments';
import { useJournal } from '../../store/hooks/useJournal';
import { useLabelDirectory } from '../../store/hooks/useLabelDirectory';
import { CATEGORY_LABELS, CategoryIcon } from '../../ui/category';
import { ChipButton, ChipGroup } from '../../ui/Chip';
import { FavoriteButton } from '../../ui/FavoriteButton';
import { formatLongDateTime } from '../../ui/format/formatDate';
import { layout } from '../../ui/layout';
import { RatingInput } from '../../ui/RatingInput';
import { Text } from '../../ui/Text';
import { LONG_NAME_LENGTH } from '../../ui/theme';
import { useWriteErrorAlert } from '../../ui/writeErrors';

/** The date, name, rating, note, people and tags of a moment. */
export function MomentSummary({ moment }: { moment: Moment }): ReactElement {
  const journal = useJournal();
  const navigation = useRootNavigation();
  const showWriteError = useWriteErrorAlert();
  const people = useLabelDirectory('people').resolveIds(moment.personIds);
  const tags = useLabelDirectory('tags').resolveIds(moment.tagIds);

  function showMoments(title: string, filters: Partial<Filters>): void {
    navigation.push('RelatedMoments', { title, filters });
  }

  return (
    <View style={styles.summary}>
      <View style={layout.row}>
        <CategoryIcon category={moment.category} />
        <Text variant="callout" color="textSecondary" style={layout.fill}>
          {CATEGORY_LABELS[moment.category]} · {formatLongDateTime(moment)}
        </Text>
      </View>
      <Text
        variant={moment.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
        accessibilityRole="header"
        selectable
      >
        {formatDrinkTitle(moment)}
      </Text>
      <View style={[layout.row, styles.ratingRow]}>
        <RatingInput
          accessibilityLabel="Rating"
          pitch={38}
          rating={moment.rating ?? 0}
          onChange={(rating) =>
            void rateMoment(journal, moment.id, rating || undefined).catch(showWriteError)
          }
        />
        <Text variant="caption" color="textSecondary" style={layout.fill}>
          {moment.rating === undefined && 'Tap to rate'}
        </Text>
        <FavoriteButton
          isFavorite={moment.favorite}
          onToggle={() => void toggleFavorite(journal, moment.id).catch(showWriteError)}
        />
      </View>
      {moment.note !== undefined && (
        <Text variant="note" selectable>
          {moment.note}
        </Text>
      )}
      {people.length + tags.length > 0 && (
        <ChipGroup>
          {people.map(({ id, label }) => (
            <ChipButton
              key={id}
              label={label}
              icon={Users}
              onPress={() => showMoments(label, { personIds: [id] })}
            />
          ))}
          {tags.map(({ id, label }) => (
            <ChipButton
              key={id}
              label={label}
              icon={Tag}
              onPress={() => showMoments(label, { tagIds: [id] })}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  /** Aligns the first star, which has padding of its own, with the text. */
  ratingRow: { marginLeft: -5, marginTop: -4 },
});
