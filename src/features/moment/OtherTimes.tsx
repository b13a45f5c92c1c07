import { useCallback, useState, type ReactElement } from 'react';
import { DrinkIndex } from '../../domain/matching/DrinkIndex';
import type { Moment } from '../../domain/moment';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useToday } from '../../services/useToday';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatShortDate } from '../../ui/format/formatDate';
import { describeRating, joinParts } from '../../ui/format/formatText';
import { ListRow } from '../../ui/ListRow';
import { RatingStars } from '../../ui/RatingStars';
import { Section } from '../../ui/Section';
import { Touchable } from '../../ui/Touchable';

const PAGE_SIZE = 8;

/** The other moments of the same drink. */
export function OtherTimes({ moment }: { moment: Moment }): ReactElement | null {
  const navigation = useRootNavigation();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const otherMoments = useJournalQuery(
    useCallback((records) => records.getIndex(DrinkIndex).getMomentsOfDrink(moment), [moment]),
  ).filter(({ id }) => id !== moment.id);
  if (otherMoments.length === 0) return null;
  return (
    <Section title="Other times" detail={otherMoments.length.toLocaleString()}>
      <RowGroup>
        {otherMoments.slice(0, visibleCount).map((other) => {
          const date = formatShortDate(other, today);
          const hasOtherVintage = other.vintage !== undefined && other.vintage !== moment.vintage;
          const subtitle = joinParts([hasOtherVintage && `${other.vintage} vintage`, other.venue]);
          return (
            <Touchable
              key={other.id}
              accessibilityLabel={joinParts([date, subtitle, describeRating(other.rating)], ', ')}
              onPress={() => navigation.push('MomentDetail', { momentId: other.id })}
            >
              <ListRow title={date} subtitle={subtitle || undefined}>
                <RatingStars rating={other.rating ?? 0} size={18} />
              </ListRow>
            </Touchable>
          );
        })}
        {otherMoments.length > visibleCount && (
          <Button
            label="Show more"
            variant="plain"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
