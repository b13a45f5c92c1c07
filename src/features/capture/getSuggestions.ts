import {
  FieldValueIndex,
  toWordStartText,
  type SuggestedField,
} from '../../domain/capture/FieldValueIndex';
import { suggestTerms } from '../../domain/dictionary/suggestTerms';
import type { DescriptorKind } from '../../domain/dictionary/term';
import type { Category } from '../../domain/drink';
import { getLabelKey, type LabelKind } from '../../domain/label';
import { LabelUsageIndex } from '../../domain/LabelUsageIndex';
import { getLabelDirectory } from '../../store/labelDirectories';
import type { RecordReader } from '../../store/RecordStore';

const MAX_SUGGESTION_COUNT = 12;

const TERM_KINDS: Partial<Record<SuggestedField, DescriptorKind>> = {
  grapes: 'grape',
  style: 'style',
  region: 'region',
};

export type SuggestionSource = SuggestedField | LabelKind;

function suggestLabels(records: RecordReader, kind: LabelKind, typedText: string): string[] {
  const usage = records.getIndex(LabelUsageIndex);
  const query = toWordStartText(typedText);
  return getLabelDirectory(records, kind)
    .labels.filter(({ label }) => toWordStartText(label).includes(query))
    .sort((first, second) => usage.countMoments(second) - usage.countMoments(first))
    .map(({ label }) => label);
}

/** The drinker's own values come before the dictionary's. */
function suggestFieldValues(
  records: RecordReader,
  field: SuggestedField,
  typedText: string,
  category: Category,
): string[] {
  const index = records.getIndex(FieldValueIndex);
  const ownValues = index.suggestValues(field, typedText, category, MAX_SUGGESTION_COUNT);
  const ownKeys = ownValues.map(getLabelKey);
  const termKind = TERM_KINDS[field];
  const terms = termKind ? suggestTerms(termKind, typedText, category, MAX_SUGGESTION_COUNT) : [];
  return [...ownValues, ...terms.filter((term) => !ownKeys.includes(getLabelKey(term)))];
}

export function getSuggestions(
  records: RecordReader,
  source: SuggestionSource,
  typedText: string,
  category: Category,
): string[] {
  const suggestions =
    source === 'tags' || source === 'people'
      ? suggestLabels(records, source, typedText)
      : suggestFieldValues(records, source, typedText, category);
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}
