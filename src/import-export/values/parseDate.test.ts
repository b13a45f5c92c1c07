import { detectDateOrder } from './detectDateOrder';
import { parseDate } from './parseDate';

test.each([
  '2024-03-29',
  '2024/3/29',
  '20240329',
  '29/03/2024',
  '3/29/24',
  '29. 3. 2024',
  '29 Mar 2024',
  '29-Mar-24',
  '29. März 2024',
  'Friday, March 29th, 2024',
  'Fr., 29.03.2024',
  '29 de marzo de 2024',
  '29th of March 2024',
  '45380',
])('"%s" is 29 March 2024, without a time', (text) => {
  expect(parseDate(text)).toEqual({ wallTimeMs: Date.parse('2024-03-29'), hasTime: false });
});

test.each([
  ['2024-03-29 18:00', '18:00:00', undefined],
  ['3/29/2024 12:05 AM', '00:05:00', undefined],
  ['Mar 29, 2024 at 6:00\u202fPM', '18:00:00', undefined],
  ['2024/03/29 6:00:07 p.m.', '18:00:07', undefined],
  ['2024/03/29 6:00:07 PM EST', '18:00:07', undefined],
  ['29.03.24 18:00 Uhr', '18:00:00', undefined],
  ['March 29, 2024 6:00 PM (GMT+1)', '18:00:00', 60],
  ['45380,75', '18:00:00', undefined],
  ['2024-03-29T18:00:07.123Z', '18:00:07', 0],
  ['2024-03-29T18:00:07+05:30', '18:00:07', 330],
  ['Fri, 29 Mar 2024 18:00:07 -0800', '18:00:07', -480],
])('"%s" has the time %s and the offset %s', (text, time, utcOffsetMinutes) => {
  const wallTimeMs = Date.parse(`2024-03-29T${time}Z`);

  expect(parseDate(text)).toEqual({ wallTimeMs, hasTime: true, utcOffsetMinutes });
});

test.each([
  '2019',
  'March 2024',
  '2023-02-29',
  '13/13/2024',
  '24-03-09',
  '2024-03-29 25:00',
  'Xmas',
])('"%s" is not a date', (text) => {
  expect(parseDate(text)).toBeUndefined();
});

test.each([
  ['25/12/2024', 'dayFirst'],
  ['12/25/2024', 'monthFirst'],
])('"%s" makes its file %s', (text, order) => {
  expect(detectDateOrder(['03/04/2024', text])).toEqual({ order });
});

test.each([
  ['no date settles the order', ['03/04/2024', '05/06/2024']],
  ['two dates contradict each other', ['03/04/2024', '25/12/2024', '12/25/2024']],
])('a file is ambiguous if %s', (_description, texts) => {
  expect(detectDateOrder(texts).ambiguousDate.text).toBe('03/04/2024');
});

test('dates that read the same in both orders are not ambiguous', () => {
  expect(detectDateOrder(['04/04/2024', '2024-03-04', '3 Apr 2024'])).toEqual({});
});
