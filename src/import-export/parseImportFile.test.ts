import * as fc from 'fast-check';
import { createMemoryFileSystem } from '../../dev/stand-ins/memoryFileSystem';
import { createBackupBytes, PASSWORD, PICKED_URI } from '../../test/backupFiles';
import { planFile, toBytes } from '../../test/importFiles';
import { ImportError } from './ImportError';
import { parseImportFile, readImportFile } from './parseImportFile';
import { MAX_FILE_BYTE_COUNT } from './table/assertImportableFile';

const ZIP_HEADER = `PK\x03\x04${'\0'.repeat(26)}`;
const PROSE =
  'It is the best of the wines that we had in the evening and the one to get for the rest of them';

function getError(content) {
  try {
    parseImportFile(toBytes(content, 'latin1'));
  } catch (error) {
    return error;
  }
}

test.each([
  ['an .xlsx workbook', 'workbook_file', `${ZIP_HEADER}[Content_Types].xml`],
  ['an .xls workbook', 'workbook_file', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1'],
  ['a ZIP archive', 'zip_file', `${ZIP_HEADER}full_wine_list.csv`],
  ['a photo', 'unsupported_format', '\xff\xd8\xff\xe0,a\n1,2'],
  ['a sign-in page', 'unsupported_format', '<html><body>Sorry, sign in</body></html>'],
  ['plain text', 'unsupported_format', 'Shopping list\nMilk\nBread'],
  ['a JSON object', 'unsupported_format', '{"error":"Sign in"}'],
  ['truncated JSON', 'invalid_json', '[{"beer_name":"Night'],
  ['a file without bytes', 'empty_file', ''],
  ['a header without rows', 'empty_file', 'Wine,Rating\n,\n'],
  ['an empty JSON array', 'empty_file', '[]'],
  ['the Vivino cellar', 'inventory_file', 'Winery,Wine name,User cellar count\nVerrua,Barolo,2'],
])('%s is refused as %s', (_description, code, content) => {
  expect(getError(content).code).toBe(code);
});

test.each([undefined, PASSWORD])('a backup with the password %s is named', async (password) => {
  expect(getError(await createBackupBytes({}, password)).code).toBe('backup_file');
});

test.each([
  ['the end of the file', 'Wine,Note\nSoave,Fine\nBarolo,"Tar\nChablis,Flint'],
  ['the next quoted cell', 'Wine,Note\nSoave,Fine\nBarolo,"Tar\nChablis,"Flint"'],
])('a quote that is open at %s is refused with its line', (_description, content) => {
  expect(getError(content)).toMatchObject({ code: 'unterminated_quote', lineNumber: 3 });
});

test('a file past the size limit is refused without being loaded', async () => {
  const fileSystem = createMemoryFileSystem();
  fileSystem.files.set(PICKED_URI, new Uint8Array(MAX_FILE_BYTE_COUNT + 1));
  const readFile = jest.spyOn(fileSystem, 'readFile');

  await expect(readImportFile(fileSystem, PICKED_URI)).rejects.toMatchObject({ code: 'too_large' });
  expect(readFile).not.toHaveBeenCalled();
});

test.each(['"Wow" said Sam', 'With a 12" pizza'])('the unquoted cell %s is kept', (note) => {
  expect(planFile(`Wine\tNotes\nBarolo\t${note}\nSoave\t`).moments[0].note).toBe(note);
});

test.each(['utf8', 'latin1'])('the only accent of a long %s file is decoded', (encoding) => {
  const text = `Wine,Notes\n${`Barolo,${PROSE}\n`.repeat(500)}Rosé,${PROSE}`;

  expect(planFile(toBytes(text, encoding)).moments.at(-1).name).toBe('Rosé');
});

test('a header in an unknown language is found under a title', () => {
  const { table } = parseImportFile(toBytes('Мои вина\nВино;Оценка\nСаперави;4,5\nКиси;3,5'));

  expect(table.columnNames).toEqual(['Вино', 'Оценка']);
});

test('a table without a header keeps its first row', () => {
  const { moments } = planFile('Barolo,2018\nSoave,2021', { columns: { name: 'Column 1' } });

  expect(moments.map(({ name }) => name)).toEqual(['Barolo', 'Soave']);
});

test('a note with a check box does not make its file JSON', () => {
  const note = 'Tar\n[ ] buy again';

  expect(planFile(`Wine,Notes\nBarolo,"${note}"`).moments[0].note).toBe(note);
});

test('a final row that counts the drinks is left out', () => {
  expect(planFile('Wine,Rating\nBarolo,4\nTotal: 1 wine,').moments).toHaveLength(1);
});

test('a single column of names is a table', () => {
  expect(planFile('Wine\nBarolo\nSoave').moments).toHaveLength(2);
});

test('two columns with one name can both be chosen', () => {
  const { table } = parseImportFile(toBytes('Wine,Notes,Notes\nBarolo,Tar,Roses'));

  expect(table.columnNames).toEqual(['Wine', 'Notes', 'Notes (column 3)']);
});

test('arbitrary text is either read or refused with a cause', () => {
  const unit = fc.constantFrom('Wine', 'Total', '4', 'é', ',', ';', '"', '\n', ' ', '[', '{');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
      const error = getError(toBytes(text));
      expect(error === undefined || error instanceof ImportError).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
