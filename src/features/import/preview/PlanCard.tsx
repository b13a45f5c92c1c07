import type { ReactElement } from 'react';
import { getWallTimeMs } from '../../../domain/localTime';
import type { Moment } from '../../../domain/moment';
import type { FormatId } from '../../../import-export/formats/importFormat';
import { formatCount, joinParts } from '../../../ui/format/formatText';
import { FormSection } from '../../../ui/Section';
import { StatisticsCard } from '../../../ui/StatisticsCard';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { SOURCE_NAMES } from '../sourceNames';

/** Returns "2019 to 2024", or one year. */
function formatYearRange(wallTimesMs: number[]): string {
  const years = [...new Set(wallTimesMs.map((timeMs) => new Date(timeMs).getUTCFullYear()))];
  return years.length > 1 ? `${Math.min(...years)} to ${Math.max(...years)}` : years.join();
}

interface PlanCardProps {
  formatId: FormatId;
  moments: Moment[];
}

export function PlanCard({ formatId, moments }: PlanCardProps): ReactElement {
  const wallTimesMs = moments.flatMap((moment) => getWallTimeMs(moment) ?? []);
  const undatedCount = moments.length - wallTimesMs.length;
  const undatedText = `${formatCount(undatedCount, 'moment')} will be listed under “No date”.`;
  useAnnouncement(`${formatCount(moments.length, 'moment')} ready to import`);
  return (
    <FormSection footer={undatedCount > 0 ? undatedText : undefined}>
      <StatisticsCard
        title={joinParts([`From ${SOURCE_NAMES[formatId]}`, formatYearRange(wallTimesMs)], ',\n')}
        statistics={[
          { count: moments.length, noun: 'moment' },
          { count: moments.filter(({ rating }) => rating).length, noun: 'rating' },
          { count: moments.filter(({ note }) => note).length, noun: 'note' },
        ]}
      />
    </FormSection>
  );
}
