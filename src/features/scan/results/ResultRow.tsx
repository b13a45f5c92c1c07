import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drink } from '../../../domain/drink';
import { formatDrinkTitle } from '../../../domain/drink';
import type { LocalDate } from '../../../domain/localTime';
import type { VerdictItem } from '../../../domain/scan/groupVerdicts';
import { foldText } from '../../../domain/text';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useToday } from '../../../services/useToday';
import { useActiveMoment } from '../../../store/hooks/useRecords';
import { Button } from '../../../ui/Button';
import { CATEGORY_LABELS } from '../../../ui/category';
import { ChipButton } from '../../../ui/Chip';
import { DrinkThumbnail } from '../../../ui/DrinkThumbnail';
import { formatLocalDate } from '../../../ui/format/formatDate';
import { describeRating, formatTimes, joinParts } from '../../../ui/format/formatText';
import { IconButton } from '../../../ui/IconButton';
import { layout } from '../../../ui/layout';
import { RatingStars } from '../../../ui/RatingStars';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { FitRing, formatFit } from './FitRing';
import type { LineLogging } from './useLineLogging';

const THUMBNAIL_SIZE = 48;

/** Returns what the drink's name does not already say. */
function describeNewDrink({ name, category, grapes, region, style }: Drink): string {
  const descriptors = [grapes[0] ?? style, region].filter(
    (descriptor) => descriptor !== undefined && !foldText(name).includes(foldText(descriptor)),
  );
  return joinParts(descriptors) || CATEGORY_LABELS[category];
}

function explainVerdict(item: VerdictItem, today: LocalDate): string {
  switch (item.bucket) {
    case 'had':
      return joinParts([
        `Had ${formatTimes(item.momentCount)}`,
        item.lastDate && formatLocalDate(item.lastDate, today),
      ]);
    case 'match':
      return item.reason;
    case 'new':
      return item.knownProducer === undefined
        ? describeNewDrink(item.drink)
        : `You’ve had others from ${item.knownProducer}`;
  }
}

interface ResultRowProps {
  item: VerdictItem;
  logging: LineLogging;
}

export function ResultRow({ item, logging }: ResultRowProps): ReactElement {
  const navigation = useRootNavigation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const loggedMoment = useActiveMoment(logging.momentIdsByLineId[item.lineId] ?? '');
  const title = formatDrinkTitle(item.drink);
  const explanation = explainVerdict(item, today);
  const caption = joinParts([explanation, item.price]);
  const rating = item.bucket === 'had' ? item.rating : undefined;
  const linkedMomentId = item.bucket === 'had' ? item.matchedMomentId : loggedMoment?.id;
  const spokenScore =
    item.bucket === 'had'
      ? describeRating(item.rating)
      : item.bucket === 'match' && `${formatFit(item.fitScore)} match`;

  function openMoment(momentId: string): void {
    navigation.navigate('MomentDetail', { momentId });
  }

  return (
    <View style={[styles.row, isLargeText && styles.wrappedRow]}>
      <Touchable
        accessibilityLabel={joinParts([title, spokenScore, caption], ', ')}
        onPress={() => (linkedMomentId ? openMoment(linkedMomentId) : logging.openCapture(item))}
        style={[layout.mediaRow, styles.summary, isLargeText && styles.fullWidth]}
      >
        {item.bucket === 'match' ? (
          <FitRing fitScore={item.fitScore} size={THUMBNAIL_SIZE} />
        ) : (
          <DrinkThumbnail drink={item.drink} size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.text}>
          <Text variant="drinkName" numberOfLines={3}>
            {title}
          </Text>
          {rating !== undefined && (
            <View style={layout.row}>
              <RatingStars rating={rating} />
              <Text variant="caption" color="textSecondary" style={layout.fill}>
                {item.price}
              </Text>
            </View>
          )}
          <Text variant="caption" color="textSecondary">
            {rating === undefined ? caption : explanation}
          </Text>
        </View>
      </Touchable>
      {loggedMoment ? (
        <ChipButton
          label="Logged"
          accessibilityLabel={`Open your moment of ${title}`}
          tone="subtle"
          icon={Check}
          onPress={() => openMoment(loggedMoment.id)}
        />
      ) : (
        <>
          <Button
            label="Log"
            accessibilityLabel={`Log ${title}`}
            variant="plain"
            size="small"
            onPress={() => logging.openCapture(item)}
          />
          <IconButton
            icon={Plus}
            accessibilityLabel={`Quick-log ${title}`}
            variant="secondary"
            onPress={() => void logging.logImmediately(item)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingRight: 12,
  },
  summary: { flex: 1, paddingRight: 4 },
  wrappedRow: { columnGap: 12, paddingBottom: 8 },
  fullWidth: { minWidth: '100%' },
  text: { flex: 1, gap: 2 },
});
