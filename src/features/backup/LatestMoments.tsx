import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Manifest } from '../../backup/manifest';
import { formatDrinkTitle } from '../../domain/drink';
import { isActiveMoment } from '../../domain/moment';
import { Timeline } from '../../domain/timeline/Timeline';
import { useToday } from '../../services/useToday';
import { RowGroup } from '../../ui/Card';
import { DrinkThumbnail } from '../../ui/DrinkThumbnail';
import { formatShortDate } from '../../ui/format/formatDate';
import { joinParts } from '../../ui/format/formatText';
import { layout } from '../../ui/layout';
import { FormSection } from '../../ui/Section';
import { Text } from '../../ui/Text';

const MAX_ROW_COUNT = 3;

/** Lets the drinker recognize a backup before restoring it. */
export function LatestMoments({ manifest }: { manifest: Manifest }): ReactElement | null {
  const today = useToday();
  const { entries } = useMemo(
    () => new Timeline(manifest.records.moments.filter(isActiveMoment)),
    [manifest],
  );
  if (entries.length === 0) return null;
  return (
    <FormSection title="Latest in this backup">
      <RowGroup>
        {entries.slice(0, MAX_ROW_COUNT).map(({ moment }) => (
          <View key={moment.id} accessible style={layout.mediaRow}>
            <DrinkThumbnail drink={moment} size={44} />
            <View style={layout.fill}>
              <Text variant="drinkName" numberOfLines={1}>
                {formatDrinkTitle(moment)}
              </Text>
              <Text variant="callout" color="textSecondary" numberOfLines={1}>
                {joinParts([formatShortDate(moment, today), moment.producer])}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
    </FormSection>
  );
}
