import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeCatalogFile } from '../test/serverSteps';
import { readCatalogFiles } from './readCatalogFiles';

const HEADER = 'id,name,category,producer\n';
const BANDOL_ENTRY = { id: '1', metadata: { name: 'Rosé, Bandol', category: 'wine' } };
const VALID_CSV = `${HEADER}1,Foghorn Porter,beer,Low Tide\n`;

test('a file as a spreadsheet saves it is read like a clean one', async (context) => {
  const csv =
    '\ufeffName,ID,Producer,Category,Notes\r\n"Rosé, Bandol ",1,,Wine,dry\r\n,,,,\r\n\r\n';

  const entries = await readCatalogFiles([await writeCatalogFile(context, csv)]);

  assert.deepEqual(entries, [BANDOL_ENTRY]);
});

for (const [label, csv] of [
  ['semicolons', 'id;name;category;producer\n1;Rosé, Bandol;wine;\n'],
  ['tabs', 'id\tname\tcategory\tproducer\n1\tRosé, Bandol\twine\t\n'],
  ['a line of spaces', `${HEADER}  \n1,"Rosé, Bandol",wine,\n`],
]) {
  test(`a file with ${label} is read`, async (context) => {
    const entries = await readCatalogFiles([await writeCatalogFile(context, csv)]);

    assert.deepEqual(entries, [BANDOL_ENTRY]);
  });
}

for (const [label, csv, expectedMessage] of [
  ['a missing column', 'id,name,category\n', /catalog\.csv: row 1: .* lacks producer/],
  ['a title above the header', `Price list\n${VALID_CSV}`, /the header \["Price list"\] lacks id/],
  ['no rows', HEADER, /catalog\.csv: the file has no drinks/],
  ['an unknown category', `${VALID_CSV}2,Dry,cider,\n`, /catalog\.csv: row 3: category must be/],
  ['an empty name', `${VALID_CSV}2, ,beer,\n`, /row 3: name must be/],
  ['a repeated id', `${VALID_CSV}1,Pils,beer,\n`, /row 3: id "1" is already used/],
  ['a NUL character', `${VALID_CSV}2,Pi\0ls,beer,\n`, /row 3: name .*NUL/],
  ['a missing cell', `${VALID_CSV}2,Pils\n`, /on line 3/],
  ['Latin-1 text', Buffer.from(`${VALID_CSV}2,Rosé,wine,\n`, 'latin1'), /row 3: .*UTF-8/],
]) {
  test(`a file with ${label} is refused with the cause`, async (context) => {
    const path = await writeCatalogFile(context, csv);

    await assert.rejects(readCatalogFiles([path]), expectedMessage);
  });
}
