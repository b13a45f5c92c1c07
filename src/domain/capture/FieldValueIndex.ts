import type { Category } from '../drink';
import { getOrCreate } from '../getOrCreate';
import type { Moment } from '../moment';
import type { MomentIndex } from '../momentIndex';
import { normalizeText } from '../text';

const SUGGESTED_FIELDS = ['producer', 'style', 'grapes', 'region', 'venue'] as const;

export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];

interface ValueUsage {
  value: string;
  momentCount: number;
  /** A cache that the first suggestion fills. */
  searchText?: string;
}

/** Returns text in which `includes` finds the word starts of another such text. */
export function toWordStartText(text: string): string {
  return ` ${normalizeText(text)}`;
}

/** Counts the values that the drinker has used in each text field. */
export class FieldValueIndex implements MomentIndex {
  private readonly usagesByScope = new Map<string, Map<string, ValueUsage>>();

  constructor(moments: readonly Moment[]) {
    for (const moment of moments) this.addMoment(moment);
  }

  addMoment(moment: Moment): void {
    this.countValues(moment, 1);
  }

  removeMoment(moment: Moment): void {
    this.countValues(moment, -1);
  }

  /** Returns the most used values of `field` that have a word starting with `typedText`. */
  suggestValues(
    field: SuggestedField,
    typedText: string,
    category: Category,
    limit: number,
  ): string[] {
    const query = toWordStartText(typedText);
    return [...this.getUsages(field, category).values()]
      .filter((usage) => (usage.searchText ??= toWordStartText(usage.value)).includes(query))
      .sort((first, second) => second.momentCount - first.momentCount)
      .slice(0, limit)
      .map((usage) => usage.value);
  }

  /** A venue serves every category; a brewery or a beer style is no suggestion for a wine. */
  private getUsages(field: SuggestedField, category: Category): Map<string, ValueUsage> {
    const scope = field === 'venue' ? field : `${field}:${category}`;
    return getOrCreate(this.usagesByScope, scope, () => new Map<string, ValueUsage>());
  }

  private countValues(moment: Moment, increment: number): void {
    for (const field of SUGGESTED_FIELDS) {
      const usages = this.getUsages(field, moment.category);
      const values = field === 'grapes' ? moment.grapes : [moment[field]];
      for (const value of values) {
        if (value === undefined) continue;
        const usage = usages.get(value) ?? { value, momentCount: 0 };
        usage.momentCount += increment;
        if (usage.momentCount > 0) usages.set(value, usage);
        else usages.delete(value);
      }
    }
  }
}
