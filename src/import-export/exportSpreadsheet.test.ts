import { csvFormat, csvParse } from 'd3-dsv';
import * as fc from 'fast-check';
import { buildLabel, buildMoment } from '../../test/builders';
import { TEST_NOW } from '../../test/fakes/fakeClock';
import { importFile, planFile, readFixture } from '../../test/importFiles';
import { openTestJournal } from '../../test/testJournal';
import { collapseWhitespace } from '../domain/text';
import { exportSpreadsheet } from './exportSpreadsheet';
import { decodeText } from './table/decodeText';

async function exportRecords(records) {
  return exportSpreadsheet((await openTestJournal(records)).journal.records);
}

test('an export imported into an empty journal in another zone exports identically', async () => {
  const bytes = readFixture('journal-export.csv');
  const { journal } = await openTestJournal();

  await importFile(journal, bytes, 'Pacific/Auckland');

  expect(Buffer.from(exportSpreadsheet(journal.records)).toString()).toBe(
    Buffer.from(bytes).toString(),
  );
});

test.each(['=1+1', '+47 dinner', '-5 degrees', '@home'])('the cell %s stays text', async (text) => {
  const tag = buildLabel({ label: text });
  const moment = buildMoment({ name: text, note: text, tagIds: [tag.id] });

  const [row] = csvParse(decodeText(await exportRecords({ moments: [moment], tags: [tag] })));

  expect(row).toMatchObject({ name: `'${text}`, note: `'${text}`, tags: `'${text}` });
});

test('a deleted moment is not exported', async () => {
  const bytes = await exportRecords({ moments: [buildMoment({ deletedAt: TEST_NOW })] });

  expect(csvParse(decodeText(bytes))).toHaveLength(0);
});

test.each([
  ['all its columns', undefined],
  ['most columns removed', ['name', 'category', 'id']],
])('an export with %s adds nothing to its own journal', async (_description, columns) => {
  const { journal } = await openTestJournal({ moments: [buildMoment()] });
  const rows = csvParse(decodeText(exportSpreadsheet(journal.records)));

  expect(await importFile(journal, csvFormat(rows, columns))).toBe(0);
});

test('any text and any offset read back unchanged', async () => {
  const unit = fc.constantFrom(...`=+-@'",;| 0aé🍷`, 'Total', 'Unknown');
  const text = fc.string({ unit, maxLength: 4 }).map(collapseWhitespace).filter(Boolean);
  const fields = fc.record({
    name: text,
    producer: text,
    grapes: fc.uniqueArray(text, { maxLength: 3 }),
    note: fc.array(text, { minLength: 1 }).map((lines) => lines.join('\n')),
    price: text,
    utcOffsetMinutes: fc.constantFrom(0, -210, 345, 780),
  });
  await fc.assert(
    fc.asyncProperty(fields, text, async (overrides, label) => {
      const person = buildLabel({ label });
      const moment = buildMoment({ ...overrides, personIds: [person.id] });

      const bytes = await exportRecords({ moments: [moment], people: [person] });

      expect(planFile(bytes, {}, 'Asia/Tokyo').plan.entries).toMatchObject([
        { moment: { ...overrides, id: moment.id, occurredAt: moment.occurredAt }, people: [label] },
      ]);
    }),
    { seed: 1, numRuns: 150 },
  );
});
