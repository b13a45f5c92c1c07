import type { RegionTable } from './tables';

export const SPIRIT_REGIONS: RegionTable = {
  Scotland: [
    ['Islay', '', 'Scotch'],
    ['Speyside', '', 'Scotch'],
    ['Highlands | Highland', '', 'Scotch'],
    ['Lowlands | Lowland', '', 'Scotch'],
    ['Campbeltown', '', 'Scotch'],
    ['Skye | Isle of Skye', '', 'Scotch'],
    ['Orkney', '', 'Scotch'],
    ['Isle of Jura | Jura', '', 'Scotch'],
  ],
  Mexico: [['Jalisco'], ['Oaxaca']],
  France: [
    ["Normandy | Normandie | Pays d'Auge"],
    ['Grande Champagne | Fine Champagne', '', 'Cognac'],
  ],
};
