import { csvFormatRows } from 'd3-dsv';
import * as fc from 'fast-check';
import { planFile } from '../../test/importFiles';
import { toMomentForm } from '../domain/capture/momentForm';
import { createMomentFormSchema } from '../domain/capture/momentFormSchema';
import { getMomentDate } from '../domain/localTime';
import { assertValidMoment } from '../domain/recordSchemas';
import { FIELDS } from './importChoices';

test.each(['Pacific/Pitcairn', 'Pacific/Auckland'])('2020-03-29 is 29 March in %s', (timeZone) => {
  const { moments } = planFile('Wine,Date\nBarolo,2020-03-29', {}, timeZone);

  expect(getMomentDate(moments[0])).toBe('2020-03-29');
});

test('a time shortly before a daylight-saving change takes the earlier offset', () => {
  const { moments } = planFile('Wine,Date\nBarolo,2020-03-29 01:30', {}, 'Europe/Oslo');

  expect(moments[0]).toMatchObject({
    occurredAt: '2020-03-29T00:30:00.000Z',
    utcOffsetMinutes: 60,
  });
});

test('an offset other than UTC is kept', () => {
  const { moments } = planFile('Wine,Date\nBarolo,2020-03-29T23:00-08:00', {}, 'Europe/Oslo');

  expect(moments[0].utcOffsetMinutes).toBe(-480);
});

test('an ambiguous date is never guessed', () => {
  expect(() => planFile('Wine,Date\nBarolo,03/04/2024')).toThrow('"03/04/2024" is ambiguous');
});

test('an unreadable value is reported and kept in the note', () => {
  const { plan } = planFile('Wine,Date,Rating,Notes\nBarolo,2019,superb,Tar');

  expect(plan.entries[0]).toMatchObject({
    moment: { note: 'Tar\n\nDate: 2019\nRating: superb', rating: undefined },
    unreadableValues: [
      { field: 'date', text: '2019' },
      { field: 'rating', text: 'superb' },
    ],
  });
});

test.each(['-', 'NV', 'N.V.', 'n/a', '1001'])('the vintage "%s" is blank', (text) => {
  const { moments } = planFile(`Wine,Vintage\nBrut,${text}`);

  expect(moments[0]).toMatchObject({ vintage: undefined, note: undefined });
});

test('a name past the limit is truncated, and kept whole in the note', () => {
  const name = 'x'.repeat(121);

  expect(planFile(`Wine,Rating\n${name},4`).moments[0]).toMatchObject({
    name: name.slice(1),
    note: `Name: ${name}`,
  });
});

test('a tag past the limit is truncated, and kept whole in the note', () => {
  const tag = 'x'.repeat(31);

  expect(planFile(`Wine,Tags\nBarolo,${tag}`).plan.entries[0]).toMatchObject({
    tags: [tag.slice(1)],
    moment: { note: `Tags: ${tag}` },
  });
});

test('a row whose cells have shifted is skipped', () => {
  const { plan } = planFile('Wine,Rating,Notes\nSoave,3,Fine\nBarolo,4,5,Tar');

  expect(plan.skippedRows).toEqual([{ rowNumber: 2, reason: 'extra_cells', name: 'Barolo' }]);
});

test('spreadsheet rows that differ only in an unmapped column are both imported', () => {
  expect(planFile('Wine,Occasion\nBarolo,Easter\nBarolo,Birthday').moments).toHaveLength(2);
});

test('the id of a spreadsheet row does not depend on the mapping', () => {
  const text = 'Wine,Rating\nBarolo,4';

  const { moments } = planFile(text, { columns: { name: 'Wine' }, category: 'beer' });

  expect(moments[0].id).toBe(planFile(text).moments[0].id);
});

test.each([
  ['2024-03-29 18:42:10', 'Asia/Tokyo'],
  ['29/03/2024 18:42', 'America/Lima'],
])('a Vivino row scanned at %s has a fixed id in %s', (date, timeZone) => {
  const text = `Winery,Wine name,Scan date,Your rating\nVerrua,Barolo,${date},4.0`;

  expect(planFile(text, {}, timeZone).moments[0].id).toBe('56e174ac-d2fa-553c-af21-6b3a8e12fc87');
});

test('any row becomes a valid record that Capture can save', () => {
  const formSchema = createMomentFormSchema(2027);
  const columns = Object.fromEntries(FIELDS.map((field) => [field, field]));
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }).map((text) => text.repeat(500)),
    fc.integer({ min: -5, max: 3000 }).map(String),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  );
  fc.assert(
    fc.property(fc.tuple(...FIELDS.map(() => cell)), ([name, ...cells]) => {
      const text = csvFormatRows([FIELDS, [`Château ${name}`, ...cells]]);

      const [{ moment, tags, people }] = planFile(`\ufeff${text}`, { columns }).plan.entries;

      assertValidMoment(moment);
      expect(formSchema.allows(toMomentForm({ ...moment, tags, people }))).toBe(true);
    }),
    { seed: 1, numRuns: 60 },
  );
});
