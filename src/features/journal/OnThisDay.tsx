import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { formatDrinkTitle } from '../../domain/drink';
import { findAnniversaries, type Anniversary } from '../../domain/timeline/findAnniversaries';
import { Timeline } from '../../domain/timeline/Timeline';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useToday } from '../../services/useToday';
import { useJournal } from '../../store/hooks/useJournal';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { usePhotoUri } from '../../store/hooks/usePhotoUri';
import { DrinkThumbnail } from '../../ui/DrinkThumbnail';
import { formatCount } from '../../ui/format/formatText';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CARD_RADIUS, GUTTER, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MAX_CARD_COUNT = 8;
const CARD_GAP = 8;

function AnniversaryCard({ moment, yearCount }: Anniversary): ReactElement {
  const colors = useColors();
  const navigation = useRootNavigation();
  const photoUri = usePhotoUri(useJournal().momentPhotos, moment.photos[0]);
  const caption = `On this day · ${formatCount(yearCount, 'year')} ago`;
  return (
    <Touchable
      accessibilityLabel={`${caption}, ${formatDrinkTitle(moment)}`}
      onPress={() => navigation.navigate('MomentDetail', { momentId: moment.id })}
      style={[layout.mediaRow, styles.card, { backgroundColor: colors.accentSubtle }]}
    >
      <DrinkThumbnail drink={moment} photoUri={photoUri} size={44} />
      <View style={layout.fill}>
        <Text variant="captionStrong" color="accent">
          {caption}
        </Text>
        <Text variant="drinkName" numberOfLines={1}>
          {formatDrinkTitle(moment)}
        </Text>
      </View>
      <ChevronRight color={colors.accent} size={20} />
    </Touchable>
  );
}

export function OnThisDay(): ReactElement | null {
  const screenWidth = useSafeAreaFrame().width;
  const today = useToday();
  const anniversaries = useJournalQuery(
    useCallback((records) => findAnniversaries(records.getIndex(Timeline).entries, today), [today]),
  );
  if (anniversaries.length === 0) return null;

  // Narrower cards expose the edge of the next one.
  const cardWidth = screenWidth - (anniversaries.length > 1 ? 4 : 2) * GUTTER;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      decelerationRate="fast"
      snapToInterval={cardWidth + CARD_GAP}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {anniversaries.slice(0, MAX_CARD_COUNT).map((anniversary) => (
        <View key={anniversary.moment.id} style={{ width: cardWidth }}>
          <AnniversaryCard {...anniversary} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER, marginBottom: 12 },
  stripContent: { gap: CARD_GAP, paddingHorizontal: GUTTER },
  card: { borderRadius: CARD_RADIUS },
});
