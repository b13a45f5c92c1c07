import type { ReactElement } from 'react';
import type { TasteProfile } from '../../domain/taste/computeTasteProfile';
import { summarizeTaste } from '../../domain/taste/summarizeTaste';
import { StatisticsCard } from '../../ui/StatisticsCard';

export function TasteCard({ profile }: { profile: TasteProfile }): ReactElement {
  return (
    <StatisticsCard
      title={summarizeTaste(profile)}
      statistics={[
        { count: profile.momentCount, noun: 'moment' },
        { count: profile.favoriteCount, noun: 'favorite' },
        { count: profile.regionCount, noun: 'region' },
      ]}
    />
  );
}
