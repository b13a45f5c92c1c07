import { CATEGORIES, type Category, type LiquidColor } from '../drink';
import { BEER_STYLES } from './data/beerStyles';
import { BRANDS } from './data/brands';
import { EUROPEAN_REGIONS } from './data/europeanRegions';
import { FRENCH_REGIONS } from './data/frenchRegions';
import { ITALIAN_REGIONS } from './data/italianRegions';
import { KEYWORDS } from './data/keywords';
import { NEW_WORLD_REGIONS } from './data/newWorldRegions';
import { COUNTRIES, STATES } from './data/places';
import { RED_GRAPES } from './data/redGrapes';
import { SPIRIT_REGIONS } from './data/spiritRegions';
import { SPIRIT_STYLES } from './data/spiritStyles';
import type { Names, RegionTable, StyleData } from './data/tables';
import { WHITE_GRAPES } from './data/whiteGrapes';
import { WINE_STYLES } from './data/wineStyles';
import type { Term, TermKind } from './term';

/** Turns the data tables into terms, and their references by name into references to terms. */
class TermListBuilder {
  readonly terms: Term[] = [];
  private readonly termsByKey = new Map<string, Term>();

  addTerm(names: Names, fields: Omit<Term, 'key' | 'name' | 'spellings'>): void {
    const spellings = names.split(' | ');
    const name = spellings[0] ?? names;
    const term = { key: `${fields.kind}:${name}`, name, spellings, ...fields };
    this.terms.push(term);
    this.termsByKey.set(term.key, term);
  }

  addGrapes(grapes: readonly Names[], color: LiquidColor): void {
    for (const names of grapes) this.addTerm(names, { kind: 'grape', category: 'wine', color });
  }

  addStyles({ generic, families, byParent }: StyleData, category: Category): void {
    const kind = 'style';
    for (const [names, color] of generic) {
      this.addTerm(names, { kind, category, color, isGeneric: true });
    }
    for (const [names, color] of families) this.addTerm(names, { kind, category, color });
    for (const [parentName, rows] of Object.entries(byParent)) {
      const parent = this.getTerm(kind, parentName);
      for (const [names, color = parent.color] of rows) {
        this.addTerm(names, { kind, category, color, parent });
      }
    }
  }

  addRegions(table: RegionTable, category?: Category): void {
    for (const [parentName, rows] of Object.entries(table)) {
      const parent = this.getTerm('region', parentName);
      for (const [names, grapes, style] of rows) {
        this.addTerm(names, {
          kind: 'region',
          category,
          parent,
          grapes: grapes ? grapes.split(', ').map((name) => this.getTerm('grape', name)) : [],
          style: style ? this.getTerm('style', style) : undefined,
          isGeneric: category === undefined,
        });
      }
    }
  }

  addWords(wordsByCategory: Record<Category, string>, kind: TermKind): void {
    for (const category of CATEGORIES) {
      for (const word of wordsByCategory[category].split(',')) {
        this.addTerm(word.trim(), { kind, category });
      }
    }
  }

  private getTerm(kind: TermKind, name: string): Term {
    const term = this.termsByKey.get(`${kind}:${name}`);
    if (!term) throw new Error(`The dictionary refers to ${kind} "${name}" before defining it`);
    return term;
  }
}

function buildTerms(): Term[] {
  const builder = new TermListBuilder();
  builder.addGrapes(RED_GRAPES, 'red');
  builder.addGrapes(WHITE_GRAPES, 'white');
  builder.addStyles(WINE_STYLES, 'wine');
  builder.addStyles(SPIRIT_STYLES, 'spirit');
  builder.addStyles(BEER_STYLES, 'beer');
  for (const names of COUNTRIES) builder.addTerm(names, { kind: 'region', isGeneric: true });
  builder.addRegions(STATES);
  for (const table of [FRENCH_REGIONS, ITALIAN_REGIONS, EUROPEAN_REGIONS, NEW_WORLD_REGIONS]) {
    builder.addRegions(table, 'wine');
  }
  builder.addRegions(SPIRIT_REGIONS, 'spirit');
  builder.addWords(KEYWORDS, 'keyword');
  builder.addWords(BRANDS, 'brand');
  return builder.terms;
}

let terms: readonly Term[] | undefined;

/** Returns every term. Of two terms with one spelling, the earlier is the more usual meaning. */
export function getTerms(): readonly Term[] {
  return (terms ??= buildTerms());
}
