import type { Category, LiquidColor } from '../../../domain/drink';

export interface SourceGuide {
  name: string;
  glass: { category: Category; liquidColor: LiquidColor };
  steps: string[];
  /** What the file brings into the journal. */
  summary: string;
}

export const SOURCE_GUIDES: [SourceGuide, ...SourceGuide[]] = [
  {
    name: 'Vivino',
    glass: { category: 'wine', liquidColor: 'red' },
    steps: [
      'Sign in at vivino.com. In Settings, open Account Management.',
      'Export your data and save it to Files. If it’s a ZIP, tap it to unzip it.',
      'Choose “full_wine_list.csv” below.',
    ],
    summary: 'Brings the wines you rated or reviewed, with your notes.',
  },
  {
    name: 'Untappd',
    glass: { category: 'beer', liquidColor: 'paleBeer' },
    steps: [
      'Sign in at untappd.com and open your Beer History.',
      'Export your check-ins as CSV or JSON. Untappd may ask for an Insiders subscription.',
      'Save the download to Files, then choose it below.',
    ],
    summary: 'Brings every check-in, with its rating, venue, flavors and friends.',
  },
  {
    name: 'CellarTracker',
    glass: { category: 'wine', liquidColor: 'white' },
    steps: [
      'Sign in at cellartracker.com and open your tasting notes or consumed bottles.',
      'Export all pages and all columns, as comma-separated values.',
      'Save the download to Files, then choose it below.',
    ],
    summary: 'Tasting notes bring your scores, as stars. Consumed bottles have none.',
  },
  {
    name: 'Spreadsheet',
    glass: { category: 'spirit', liquidColor: 'agedSpirit' },
    steps: [
      'Keep one drink in each row, under a row of column names.',
      'In Numbers, Excel or Google Sheets, export it as CSV and save it to Files.',
      'Choose it below, then check which column is which.',
    ],
    summary: 'Any columns work, in any language. Only a name is needed.',
  },
];
