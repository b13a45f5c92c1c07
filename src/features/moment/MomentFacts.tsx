import type { ReactElement } from 'react';
import type { Moment } from '../../domain/moment';
import { RowGroup } from '../../ui/Card';
import { ValueRow } from '../../ui/ListRow';

export function MomentFacts({ moment }: { moment: Moment }): ReactElement | null {
  const sourceRating = moment.sourceRating === moment.rating ? undefined : moment.sourceRating;
  const valuesByTitle = {
    Producer: moment.producer,
    Grapes: moment.grapes.join(', '),
    Style: moment.style,
    Region: moment.region,
    Vintage: moment.vintage?.toString(),
    Venue: moment.venue,
    Price: moment.price,
    'Original rating': sourceRating?.toLocaleString(),
  };
  const rows = Object.entries(valuesByTitle).flatMap(([title, value]) =>
    value ? <ValueRow key={title} title={title} value={value} /> : [],
  );
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
