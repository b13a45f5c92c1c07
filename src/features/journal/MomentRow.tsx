import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDrinkTitle } from '../../domain/drink';
import type { LocalDate } from '../../domain/localTime';
import type { Moment } from '../../domain/moment';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useJournal } from '../../store/hooks/useJournal';
import { usePhotoUri } from '../../store/hooks/usePhotoUri';
import { CATEGORY_LABELS, CategoryIcon } from '../../ui/category';
import { DrinkThumbnail } from '../../ui/DrinkThumbnail';
import { formatShortDate } from '../../ui/format/formatDate';
import { describeRating, joinParts } from '../../ui/format/formatText';
import { layout } from '../../ui/layout';
import { RatingStars } from '../../ui/RatingStars';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

function getSubtitle({ category, producer, style, region, grapes }: Moment): string {
  const descriptor = category === 'wine' ? (region ?? style ?? grapes[0]) : (style ?? region);
  return joinParts([producer, descriptor]) || CATEGORY_LABELS[category];
}

interface MomentRowProps {
  moment: Moment;
  today: LocalDate;
}

export const MomentRow = memo(function MomentRow({ moment, today }: MomentRowProps): ReactElement {
  const colors = useColors();
  const navigation = useRootNavigation();
  const photoUri = usePhotoUri(useJournal().momentPhotos, moment.photos[0]);
  const title = formatDrinkTitle(moment);
  const subtitle = getSubtitle(moment);
  const date = formatShortDate(moment, today);
  const spokenParts = [title, subtitle, describeRating(moment.rating), date];
  return (
    <Touchable
      testID="moment-row"
      accessibilityLabel={joinParts([...spokenParts, moment.favorite && 'Favorite'], ', ')}
      onPress={() => navigation.navigate('MomentDetail', { momentId: moment.id })}
      style={layout.mediaRow}
    >
      <DrinkThumbnail drink={moment} photoUri={photoUri} size={62} />
      <View style={styles.text}>
        <View style={layout.row}>
          <Text variant="drinkName" numberOfLines={2} style={layout.fill}>
            {title}
          </Text>
          {moment.favorite && <Heart color={colors.accent} fill={colors.accent} size={16} />}
        </View>
        <View style={[layout.row, styles.subtitle]}>
          <CategoryIcon category={moment.category} />
          <Text variant="callout" color="textSecondary" numberOfLines={1} style={layout.fill}>
            {subtitle}
          </Text>
        </View>
        <View style={layout.row}>
          <RatingStars rating={moment.rating ?? 0} />
          <Text variant="caption" color="textSecondary" align="right" style={layout.fill}>
            {date}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, gap: 1 },
  subtitle: { gap: 4 },
});
