import { useState, type ReactElement } from 'react';
import { guessRatingScale } from '../../import-export/formats/guessChoices';
import { listUnmappedColumns } from '../../import-export/formats/spreadsheet';
import {
  FIELD_LABELS,
  FIELDS,
  type Field,
  type SpreadsheetChoices,
} from '../../import-export/importChoices';
import type { Table } from '../../import-export/table/Table';
import { RATING_SCALES } from '../../import-export/values/parseRating';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { CategoryPicker } from '../../ui/category';
import { ScrollContent } from '../../ui/ScrollContent';
import { FormSection } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { ColumnRow } from './ColumnRow';
import { StepHeading } from './StepHeading';

const MAIN_FIELDS: Field[] = ['name', 'producer', 'date', 'note', 'rating'];
const DETAIL_FIELDS = FIELDS.filter((field) => !MAIN_FIELDS.includes(field));
const SCALE_SEGMENTS = RATING_SCALES.map((scale) => ({ value: scale, label: String(scale) }));

interface ColumnMappingFormProps {
  table: Table;
  initialChoices: SpreadsheetChoices;
  onSubmit: (choices: SpreadsheetChoices) => void;
}

export function ColumnMappingForm({
  table,
  initialChoices,
  onSubmit,
}: ColumnMappingFormProps): ReactElement {
  const [columns, setColumns] = useState(initialChoices.columns);
  const [category, setCategory] = useState(initialChoices.category);
  const [ratingScale, setRatingScale] = useState(initialChoices.ratingScale);
  const unmappedText = listUnmappedColumns(table, columns).join(', ');

  function mapColumn(field: Field, column: string | undefined): void {
    setColumns({ ...columns, [field]: column });
    if (field === 'rating') setRatingScale(guessRatingScale(table, column));
  }

  function renderRow(field: Field): ReactElement {
    return (
      <ColumnRow
        key={field}
        label={FIELD_LABELS[field]}
        table={table}
        column={columns[field]}
        onChange={(column) => mapColumn(field, column)}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <StepHeading title="Match your columns" message="Tap any that don’t look right." />
        <FormSection footer={unmappedText === '' ? undefined : `Not matched: ${unmappedText}`}>
          <RowGroup>{MAIN_FIELDS.map(renderRow)}</RowGroup>
        </FormSection>
        {columns.rating !== undefined && (
          <FormSection title="Your ratings are out of">
            <SegmentedControl
              accessibilityLabel="Rating scale"
              segments={SCALE_SEGMENTS}
              value={ratingScale}
              onChange={setRatingScale}
            />
          </FormSection>
        )}
        <FormSection title={columns.category ? 'Drinks with no category are' : 'These drinks are'}>
          <CategoryPicker value={category} onChange={setCategory} />
        </FormSection>
        <FormSection title="More details">
          <RowGroup>{DETAIL_FIELDS.map(renderRow)}</RowGroup>
        </FormSection>
      </ScrollContent>
      <BottomBar>
        {columns.name === undefined && (
          <Text variant="caption" color="textSecondary" align="center">
            Choose the column with the drink’s name.
          </Text>
        )}
        <Button
          label="Continue"
          isDisabled={columns.name === undefined}
          onPress={() => onSubmit({ columns, category, ratingScale })}
        />
      </BottomBar>
    </>
  );
}
