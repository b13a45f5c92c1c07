import type { MomentInput } from '../../src/domain/capture/momentForm';

export interface SampleDrink extends Partial<MomentInput> {
  name: string;
  photoCount?: number;
  /** How many earlier moments the drink has. */
  repeatCount?: number;
}

/** Newest first. The producers are invented; the dictionary fills in the fields that are absent. */
export const SAMPLE_DRINKS: SampleDrink[] = [
  {
    name: 'Barolo Cannubi',
    vintage: 2018,
    producer: 'Cascina Rovere',
    rating: 4.5,
    favorite: true,
    note: 'Roses and tar, and it kept opening all night. We stayed until they stacked the chairs.',
    people: ['Sam'],
    tags: ['Anniversary', 'Floral'],
    venue: 'Osteria Nove',
    price: '$96',
    photoCount: 3,
    repeatCount: 4,
  },
  {
    name: 'Harbor Light',
    category: 'beer',
    style: 'Hazy IPA',
    producer: 'Low Tide',
    rating: 4.5,
    tags: ['Hoppy'],
    people: ['Priya'],
    venue: 'The Slipway',
    repeatCount: 11,
  },
  {
    name: 'Riesling Kabinett',
    vintage: 2021,
    producer: 'Weingut Falk',
    region: 'Mosel',
    rating: 5,
    favorite: true,
    note: 'Green apple and wet slate. Perfect with the spicy noodles.',
    tags: ['Mineral'],
    repeatCount: 9,
  },
  {
    name: 'Islay 12 Year',
    category: 'spirit',
    style: 'Single Malt',
    producer: 'Port Morven',
    rating: 3.5,
    note: 'A bonfire on a beach.',
    tags: ['Smoky'],
    people: ['Dad'],
    repeatCount: 6,
  },
  {
    name: 'Night Shift',
    category: 'beer',
    style: 'Oatmeal Stout',
    producer: 'Low Tide',
    rating: 4,
    photoCount: 1,
    repeatCount: 5,
  },
  {
    name: 'Bandol Rosé',
    vintage: 2024,
    producer: 'Mas des Cigales',
    rating: 4,
    people: ['Sam'],
    tags: ['Picnic'],
    repeatCount: 3,
  },
  {
    name: 'Morgon Côte du Py',
    vintage: 2022,
    producer: 'Domaine Perrault',
    rating: 4.5,
    note: 'Cherries, lightly chilled.',
    photoCount: 1,
    repeatCount: 4,
  },
  { name: 'Old Vine Zinfandel', region: 'Lodi', rating: 4, repeatCount: 1 },
  {
    name: 'Keller Pils',
    producer: 'Brauhaus Linde',
    rating: 3.5,
    venue: 'The Slipway',
    repeatCount: 7,
  },
  { name: 'Mezcal Espadín', producer: 'Tres Cerros', rating: 4, tags: ['Smoky'], repeatCount: 3 },
  {
    name: 'Vouvray Sec',
    vintage: 2020,
    producer: 'Clos Marelle',
    rating: 4,
    tags: ['Mineral'],
    photoCount: 2,
    repeatCount: 5,
  },
  { name: 'Langhe Nebbiolo', vintage: 2022, producer: 'Cascina Rovere', rating: 4, repeatCount: 6 },
  { name: 'Napa Valley Chardonnay', producer: 'Larkspur Hill', rating: 2, repeatCount: 1 },
  { name: 'Saison du Verger', producer: 'Ferme Haute', rating: 4, favorite: true, repeatCount: 4 },
  {
    name: 'Dry Riesling',
    producer: 'Seneca Ridge',
    region: 'Finger Lakes',
    rating: 4,
    repeatCount: 4,
  },
  {
    name: 'Small Batch Bourbon',
    producer: 'Cane Hollow',
    rating: 4,
    people: ['Dad'],
    repeatCount: 4,
  },
  { name: 'Malbec', producer: 'Finca Alta', region: 'Mendoza', rating: 3, repeatCount: 5 },
  { name: 'London Dry Gin', producer: 'Marlow & Finch', repeatCount: 2 },
];

/** A moment at each limit of the form, for checking layouts. */
export const OVERFLOW_DRINK: SampleDrink = {
  name: 'Wehlener Sonnenuhr Riesling Trockenbeerenauslese Lange Goldkapsel Versteigerungswein aus wurzelechten alten Reben Nr. 12',
  producer: 'Weingut Geheimrat Doktor von Falkenstein-Hohenberg und Töchter',
  venue: 'The back room of the little place behind the covered market',
  grapes: ['Riesling', 'Gewürztraminer', 'Müller-Thurgau', 'Pinot Blanc', 'Scheurebe'],
  vintage: 2003,
  rating: 5,
  favorite: true,
  note: 'Apricot, saffron and honey, and a finish that went on for minutes. '.repeat(8).trim(),
  tags: Array.from({ length: 30 }, (_, index) =>
    index === 0 ? 'A tag of thirty characters, ok' : `Tag ${index + 1}`,
  ),
  people: ['Maximiliane Alexandra von Hohenberg-Falkenstein the Younger'],
  photoCount: 6,
};
