import { collectCategoryEvidence, pickCategory } from '../../domain/dictionary/categoryEvidence';
import { CATEGORIES, type Category } from '../../domain/drink';
import { normalizeText, tokenizeText } from '../../domain/text';
import { FIELDS, type ColumnMapping, type SpreadsheetChoices } from '../importChoices';
import { getColumnKey, type Table } from '../table/Table';
import { parseCategory, parseCategoryName, parseCertainCategory } from '../values/parseCategory';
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

/** Matches "Score /100", "Rating (out of 10)", "Stars 1-5" and "Note sur 20". */
const HEADER_SCALE = /\b(5|10|20|100)\b/;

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

function findHeaderCategories(table: Table): Category[] {
  const header = normalizeText(table.columnNames.join(' '));
  return CATEGORIES.filter((category) => CATEGORY_HEADER_PATTERNS[category].test(header));
}

/** True if `column` tells the categories of a mixed list apart: "Red", "IPA", "Bourbon". */
function hasMixedCategories(table: Table, column: string | undefined): boolean {
  if (column === undefined || findHeaderCategories(table).length === 1) return false;
  const texts = table.getValues(column, SAMPLE_ROW_COUNT);
  const categories = new Set(texts.flatMap((text) => parseCertainCategory(text) ?? []));
  return categories.size > 1 && doMostMatch(texts, parseCategory);
}

function guessColumns(table: Table): ColumnMapping {
  const getSample = (name: string): string[] => table.getValues(name, SAMPLE_ROW_COUNT);
  const columns: ColumnMapping = {
    category: table.filledColumnNames.find((name) =>
      doMostMatch(getSample(name), parseCategoryName),
    ),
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
  // Beside a month and a day, "Year" is part of the date.
  const hasDateParts = table.hasColumn('month') && table.hasColumn('day');
  if (hasDateParts && isAlias(columns.vintage ?? '', 'year')) columns.vintage = undefined;
  columns.category ??= [columns.style, columns.name].find((name) =>
    hasMixedCategories(table, name),
  );
  return columns;
}

function guessCategory(table: Table, { name, style }: ColumnMapping): Category {
  const [namedCategory] = findHeaderCategories(table);
  if (namedCategory) return namedCategory;

  const texts = [name, style].flatMap((column) =>
    column === undefined ? [] : table.getValues(column, SAMPLE_ROW_COUNT),
  );
  return pickCategory(collectCategoryEvidence(tokenizeText(texts.join(' ')))) ?? 'wine';
}

/** Returns the scale that `column` names, or else the smallest that holds most of its scores. */
export function guessRatingScale(table: Table, column: string | undefined): RatingScale {
  const texts = column === undefined ? [] : table.getValues(column, SAMPLE_ROW_COUNT);
  const scores = texts.flatMap((text) => parseRating(text, 100)?.sourceRating ?? []);
  const minScale = Number(HEADER_SCALE.exec(column ?? '')?.[1] ?? 0);
  return (
    RATING_SCALES.find(
      (scale) => scale >= minScale && doMostMatch(scores, (score) => score <= scale),
    ) ?? 5
  );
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
