import type { ReactElement } from 'react';
import type { JournalRecords } from '../../domain/journalRecords';
import { isActiveMoment } from '../../domain/moment';
import { StatisticsCard } from '../../ui/StatisticsCard';

interface BackupCardProps {
  title: string;
  contents: { records: JournalRecords; photoIds: string[] };
}

/** Shows what a backup holds. */
export function BackupCard({ title, contents }: BackupCardProps): ReactElement {
  const moments = contents.records.moments.filter(isActiveMoment);
  return (
    <StatisticsCard
      title={title}
      statistics={[
        { count: moments.length, noun: 'moment' },
        { count: contents.photoIds.length, noun: 'photo' },
        { count: moments.filter(({ favorite }) => favorite).length, noun: 'favorite' },
      ]}
    />
  );
}
