import { buildMoment } from '../../../test/builders';
import { getLiquidColor } from './getLiquidColor';

test.each([
  [{ name: 'Chablis' }, 'white'],
  [{ name: 'Pinot Noir Rosé' }, 'rose'],
  [{ name: 'Champagne Brut Rosé' }, 'rose'],
  [{ name: 'Champagne', grapes: ['Pinot Noir'] }, 'white'],
  [{ name: 'Red Newt Riesling' }, 'white'],
  [{ name: 'Pinot Noir', style: 'White Wine' }, 'white'],
  [{ name: 'Estate', grapes: ['Viognier'] }, 'white'],
  [{ name: 'Unknown' }, 'red'],
  [{ name: 'Night Shift', category: 'beer', style: 'IPA - Black' }, 'darkBeer'],
  [{ name: 'Unknown', category: 'beer' }, 'paleBeer'],
  [{ name: 'Harbor Gin', category: 'spirit' }, 'clearSpirit'],
  [{ name: 'Tequila Reposado', category: 'spirit' }, 'agedSpirit'],
])('the color of %j is %s', (fields, expected) => {
  expect(getLiquidColor(buildMoment(fields))).toBe(expected);
});
