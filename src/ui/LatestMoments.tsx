import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatDrinkTitle } from '../domain/drink';
import { isActiveMoment, type MomentRecord } from '../domain/moment';
import { Timeline } from '../domain/timeline/Timeline';
import { useToday } from '../services/useToday';
import { RowGroup } from './Card';
import { DrinkThumbnail } from './DrinkThumbnail';
import { formatShortDate } from './format/formatDate';
import { describeRating } from './format/formatText';
import { layout } from './layout';
import { RatingStars } from './RatingStars';
import { FormSection } from './Section';
import { Text } from './Text';

const MAX_ROW_COUNT = 3;

interface LatestMomentsProps {
  title: string;
  moments: readonly MomentRecord[];
}

/** Lets the drinker recognize a file before importing it. */
export function LatestMoments({ title, moments }: LatestMomentsProps): ReactElement | null {
  const today = useToday();
  const { entries } = useMemo(() => new Timeline(moments.filter(isActiveMoment)), [moments]);
  if (entries.length === 0) return null;
  return (
    <FormSection title={title}>
      <RowGroup>
        {entries.slice(0, MAX_ROW_COUNT).map(({ moment }) => (
          <View key={moment.id} accessible style={layout.mediaRow}>
            <DrinkThumbnail drink={moment} size={44} />
            <View style={layout.fill}>
              <Text variant="drinkName" numberOfLines={1}>
                {formatDrinkTitle(moment)}
              </Text>
              <View style={layout.row}>
                <Text variant="callout" color="textSecondary" numberOfLines={1} style={layout.fill}>
                  {formatShortDate(moment, today)}
                </Text>
                {moment.rating !== undefined && (
                  <View accessibilityLabel={describeRating(moment.rating)}>
                    <RatingStars rating={moment.rating} />
                  </View>
                )}
              </View>
            </View>
          </View>
        ))}
      </RowGroup>
    </FormSection>
  );
}
