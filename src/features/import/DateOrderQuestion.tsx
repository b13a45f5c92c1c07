import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { toTimestamp } from '../../domain/syncedRecord';
import type { AmbiguousDate } from '../../import-export/values/detectDateOrder';
import { DATE_ORDERS, type DateOrder } from '../../import-export/values/parseCalendarDate';
import { RowGroup } from '../../ui/Card';
import { formatLongDateTime } from '../../ui/format/formatDate';
import { ButtonRow } from '../../ui/ListRow';
import { StatusPage } from '../../ui/StatusPage';
import { usePreviousStep } from './usePreviousStep';

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
};

function formatWallDate(wallTimeMs: number): string {
  const occurredAt = toTimestamp(wallTimeMs);
  return formatLongDateTime({ occurredAt, utcOffsetMinutes: 0, isDateOnly: true });
}

interface DateOrderQuestionProps {
  date: AmbiguousDate;
  onAnswer: (order: DateOrder) => void;
  onBack: (() => void) | undefined;
}

export function DateOrderQuestion({
  date,
  onAnswer,
  onBack,
}: DateOrderQuestionProps): ReactElement {
  usePreviousStep(onBack);
  return (
    <StatusPage
      icon={CalendarDays}
      title={`Which day is ${date.text}?`}
      message="The dates in this file could start with the day or the month."
    >
      <RowGroup>
        {DATE_ORDERS.map((order) => (
          <ButtonRow
            key={order}
            title={formatWallDate(date[order])}
            subtitle={DATE_ORDER_LABELS[order]}
            onPress={() => onAnswer(order)}
          />
        ))}
      </RowGroup>
    </StatusPage>
  );
}
