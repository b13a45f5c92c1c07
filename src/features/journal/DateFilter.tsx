import type { ReactElement } from 'react';
import type { FilterCriteria } from '../../domain/filterPreset';
import { DAY_MS, toLocalDate, type LocalDate } from '../../domain/localTime';
import { useServices } from '../../services/useServices';
import { useToday } from '../../services/useToday';
import { RowGroup } from '../../ui/Card';
import { ChipButton, ChipGroup } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { FormSection } from '../../ui/Section';
import { useColors } from '../../ui/theme';

type DateCriteria = Pick<FilterCriteria, 'period' | 'from' | 'to'>;

const ANY_TIME: DateCriteria = { period: undefined, from: undefined, to: undefined };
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
  return (
    <FormSection title="When">
      <ChipGroup>
        <ChipButton
          label="Any time"
          isSelected={period === undefined && !isCustom}
          onPress={() => onChange(ANY_TIME)}
        />
        <ChipButton
          label="30 days"
          isSelected={period === 'last30Days'}
          onPress={() => onChange({ ...ANY_TIME, period: 'last30Days' })}
        />
        <ChipButton
          label="This year"
          isSelected={period === 'thisYear'}
          onPress={() => onChange({ ...ANY_TIME, period: 'thisYear' })}
        />
        <ChipButton
          label="Custom"
          isSelected={isCustom}
          onPress={() => onChange({ ...ANY_TIME, from: from ?? initialFrom, to: to ?? today })}
        />
      </ChipGroup>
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
