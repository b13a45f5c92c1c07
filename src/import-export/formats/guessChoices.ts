import { collectCategoryEvidence, pickCategory } from '../../domain/dictionary/categoryEvidence';
import { CATEGORIES, type Category } from '../../domain/drink';
import { normalizeText, tokenizeText } from '../../domain/text';
import { FIELDS, type ColumnMapping, type SpreadsheetChoices } from '../importChoices';
import { getColumnKey, type Table } from '../table/Table';
import { parseCategory } from '../values/parseKeyword';
import { parseRating, RATING_SCALES, type RatingScale } from '../values/parseRating';
import { COLUMN_ALIASES, EXCLUDED_COLUMN_WORDS } from './columnAliases';
import { listUnmappedColumns } from './spreadsheet';

const SAMPLE_ROW_COUNT = 200;
/** A guess must fit this share of a column, so that a few typing errors do not change it. */
const MIN_MATCHING_SHARE = 0.75;

const CATEGORY_HEADER_PATTERNS: Record<Category, RegExp> = {
  wine: /\b(wine|wein|vin\b|vino|grape|varietal)/,
  beer: /\b(beer|bier|brew|brauerei|bryggeri|ibu\b)/,
  spirit: /\b(spirit|whisk|d[ie]still|proof\b)/,
};

function doMostMatch<T>(values: T[], isMatch: (value: T) => unknown): boolean {
  return values.length > 0 && values.filter(isMatch).length >= values.length * MIN_MATCHING_SHARE;
}

function isAlias(columnName: string, alias: string): boolean {
  return getColumnKey(columnName) === alias;
}

function containsAlias(columnName: string, alias: string): boolean {
  const words = tokenizeText(columnName);
  return words.includes(alias) && !words.some((word) => EXCLUDED_COLUMN_WORDS.includes(word));
}

function guessColumns(table: Table): ColumnMapping {
  const getSample = (name: string): string[] => table.getValues(name, SAMPLE_ROW_COUNT);
  const columns: ColumnMapping = {
    category: table.filledColumnNames.find((name) => doMostMatch(getSample(name), parseCategory)),
    // "Note" and "nota" mean a score in French, German, Spanish and Portuguese.
    rating: table.filledColumnNames.find(
      (name) =>
        /^not[ae]\b/i.test(name) && doMostMatch(getSample(name), (text) => parseRating(text, 100)),
    ),
  };
  for (const isMatch of [isAlias, containsAlias]) {
    for (const field of FIELDS.filter((candidate) => candidate !== 'category')) {
      const unmappedNames = listUnmappedColumns(table, columns);
      columns[field] ??= COLUMN_ALIASES[field]
        .map((alias) => unmappedNames.find((name) => isMatch(name, alias)))
        .find(Boolean);
    }
  }
  return columns;
}

function guessCategory(table: Table, { name, style }: ColumnMapping): Category {
  const header = normalizeText(table.columnNames.join(' '));
  const namedCategory = CATEGORIES.find((category) =>
    CATEGORY_HEADER_PATTERNS[category].test(header),
  );
  if (namedCategory) return namedCategory;

  const texts = [name, style].flatMap((column) =>
    column === undefined ? [] : table.getValues(column, SAMPLE_ROW_COUNT),
  );
  return pickCategory(collectCategoryEvidence(tokenizeText(texts.join(' ')))) ?? 'wine';
}

/** Returns the smallest scale that holds most scores of `column`. */
export function guessRatingScale(table: Table, column: string | undefined): RatingScale {
  const texts = column === undefined ? [] : table.getValues(column, SAMPLE_ROW_COUNT);
  const scores = texts.flatMap((text) => parseRating(text, 100)?.sourceRating ?? []);
  return RATING_SCALES.find((scale) => doMostMatch(scores, (score) => score <= scale)) ?? 5;
}

/** Returns what the mapping step preselects. */
export function guessChoices(table: Table): SpreadsheetChoices {
  const columns = guessColumns(table);
  return {
    columns,
    category: guessCategory(table, columns),
    ratingScale: guessRatingScale(table, columns.rating),
  };
}
