import type { ReactElement } from 'react';
import type { FilterCriteria, RelativePeriod } from '../../../domain/filterPreset';
import { DAY_MS, toLocalDate, type LocalDate } from '../../../domain/localTime';
import { useServices } from '../../../services/useServices';
import { useToday } from '../../../services/useToday';
import { RowGroup } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { FormSection } from '../../../ui/Section';
import { SegmentedControl, type Segment } from '../../../ui/SegmentedControl';
import { useColors } from '../../../ui/theme';

type DateCriteria = Pick<FilterCriteria, 'period' | 'from' | 'to'>;

type DateRange = RelativePeriod | 'custom' | undefined;

const SEGMENTS: Segment<DateRange>[] = [
  { value: undefined, label: 'Any time' },
  { value: 'last30Days', label: '30 days' },
  { value: 'thisYear', label: 'This year' },
  { value: 'custom', label: 'Custom' },
];
const INITIAL_RANGE_DAYS = 90;

interface DateRowProps {
  title: string;
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

function DateRow({ title, date, onChange }: DateRowProps): ReactElement {
  const colors = useColors();
  const { DatePicker } = useServices();
  return (
    <ListRow title={title}>
      <DatePicker
        accessibilityLabel={title}
        mode="date"
        value={new Date(date)}
        utcOffsetMinutes={0}
        accentColor={colors.accent}
        onChange={(value) => onChange(toLocalDate(value.getTime(), 0))}
      />
    </ListRow>
  );
}

interface DateFilterProps {
  criteria: DateCriteria;
  onChange: (criteria: DateCriteria) => void;
}

export function DateFilter({ criteria, onChange }: DateFilterProps): ReactElement {
  const today = useToday();
  const { period, from, to } = criteria;
  const isCustom = from !== undefined && to !== undefined;
  const initialFrom = toLocalDate(Date.parse(today) - INITIAL_RANGE_DAYS * DAY_MS, 0);

  function selectRange(range: DateRange): void {
    onChange(
      range === 'custom'
        ? { period: undefined, from: from ?? initialFrom, to: to ?? today }
        : { period: range, from: undefined, to: undefined },
    );
  }

  return (
    <FormSection title="When">
      <SegmentedControl
        accessibilityLabel="When"
        segments={SEGMENTS}
        value={isCustom ? 'custom' : period}
        onChange={selectRange}
      />
      {isCustom && (
        <RowGroup>
          <DateRow
            title="From"
            date={from}
            onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
          />
          <DateRow
            title="To"
            date={to}
            onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
          />
        </RowGroup>
      )}
    </FormSection>
  );
}
