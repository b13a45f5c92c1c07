import { LineScorer } from '../../src/domain/refinement/LineScorer';
import type { CatalogDrink } from '../../src/domain/refinement/protocol';
import type { NameRefiner } from '../../src/services/nameRefiner';

const DRINKS: CatalogDrink[] = [
  { name: 'Mosel Riesling Kabinett', category: 'wine' },
  { name: 'Old Vine Zinfandel', category: 'wine' },
  { name: 'Albariño, Rías Baixas', category: 'wine' },
  { name: 'Sancerre Blanc', category: 'wine' },
  { name: 'Sauvignon Blanc, Marlborough', category: 'wine', producer: 'Cloudy Bay' },
  {
    name: 'Châteauneuf-du-Pape La Crau',
    category: 'wine',
    producer: 'Domaine du Vieux Télégraphe',
  },
  { name: 'Pale Ale', category: 'beer', producer: 'Sierra Nevada' },
  { name: 'Pilsner Urquell', category: 'beer' },
  { name: '12 Year Old', category: 'spirit', producer: 'Macallan' },
  { name: '16 Year Old', category: 'spirit', producer: 'Lagavulin' },
];

/** Scores lines as the server does, against `DRINKS` and without a network. */
export function createFakeNameRefiner(): NameRefiner {
  const entries = DRINKS.map((metadata, index) => ({ id: `fake-${index}`, metadata }));
  return {
    refine: async (lines) => lines.map((line) => new LineScorer(line).rankEntries(entries)),
  };
}
