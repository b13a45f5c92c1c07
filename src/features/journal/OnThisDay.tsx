import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { CARD_RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MAX_CARD_COUNT = 2;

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

export function OnThisDay(): ReactElement {
  const today = useToday();
  const anniversaries = useJournalQuery(
    useCallback((records) => findAnniversaries(records.getIndex(Timeline).entries, today), [today]),
  );
  return (
    <>
      {anniversaries.slice(0, MAX_CARD_COUNT).map((anniversary) => (
        <AnniversaryCard key={anniversary.moment.id} {...anniversary} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12, borderRadius: CARD_RADIUS },
});
