import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDrinkTitle } from '../../domain/drink';
import { useServices } from '../../services/useServices';
import { useToday } from '../../services/useToday';
import { countRemainingDays, type DeletedMoment } from '../../store/commands/recentlyDeleted';
import { useJournal } from '../../store/hooks/useJournal';
import { usePhotoUri } from '../../store/hooks/usePhotoUri';
import { DrinkThumbnail } from '../../ui/DrinkThumbnail';
import { formatShortDate } from '../../ui/format/formatDate';
import { formatCount, joinParts } from '../../ui/format/formatText';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDeletedMomentActions } from './useDeletedMomentActions';

/** From this many remaining days, the count is shown as a warning. */
const WARNING_DAY_COUNT = 3;

export function DeletedMomentRow({ moment }: { moment: DeletedMoment }): ReactElement {
  const colors = useColors();
  const { clock, dialogs } = useServices();
  const today = useToday();
  const photoUri = usePhotoUri(useJournal().momentPhotos, moment.photos[0]);
  const { restoreSelection, confirmPurge } = useDeletedMomentActions([moment]);

  const title = formatDrinkTitle(moment);
  const subtitle = joinParts([formatShortDate(moment, today), moment.producer]);
  const dayCount = countRemainingDays(moment, clock.getTimeMs());
  const remainingTime = dayCount > 1 ? `${formatCount(dayCount, 'day')} left` : 'Last day';

  function showActions(): void {
    dialogs.showActionSheet({
      title,
      actions: [
        { label: 'Restore', onSelect: restoreSelection },
        { label: 'Delete now', isDestructive: true, onSelect: () => void confirmPurge() },
      ],
    });
  }

  return (
    <Touchable
      accessibilityLabel={joinParts([title, subtitle, remainingTime], ', ')}
      onPress={showActions}
      style={layout.mediaRow}
    >
      <DrinkThumbnail drink={moment} photoUri={photoUri} size={62} />
      <View style={layout.fill}>
        <Text variant="drinkName" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
        <Text
          variant="captionStrong"
          color={dayCount > WARNING_DAY_COUNT ? 'textSecondary' : 'danger'}
        >
          {remainingTime}
        </Text>
      </View>
      <Ellipsis color={colors.outline} size={20} />
    </Touchable>
  );
}
