import {
  addDays,
  addMonths,
  dayOf,
  daysUntil,
  instantAt,
  isDay,
  makeDay,
} from './days';

test('a day runs from local midnight to local midnight', () => {
  const midnight = new Date(2026, 2, 10).getTime();
  expect([dayOf(midnight - 1), dayOf(midnight)]).toEqual([
    '2026-03-09',
    '2026-03-10',
  ]);
  expect(instantAt('2026-03-10', 0)).toBe(midnight);
  expect(instantAt('2026-03-08', 9)).toBe(new Date(2026, 2, 8, 9).getTime());
});

test('only days on the calendar can be made', () => {
  expect(makeDay(2028, 2, 29)).toBe('2028-02-29');
  expect([
    makeDay(2026, 2, 29),
    makeDay(2026, 13, 1),
    makeDay(26, 3, 1),
    makeDay(10_000, 1, 1),
  ]).toEqual([null, null, null, null]);
});

test.each([
  ['2026-03-10', true],
  ['2026-04-31', false],
  ['2026-00-10', false],
  ['2026-3-10', false],
  ['2026-03-10T00:00', false],
  ['', false],
])('isDay("%s") is %s', (text, expected) => {
  expect(isDay(text)).toBe(expected);
});

test('adding crosses years, and months clamp to their end', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(addMonths('2026-01-31', 1)).toBe('2026-02-28');
});

test('days are counted whole, and negative once past', () => {
  expect(daysUntil('2026-03-09', '2026-03-07')).toBe(2);
  expect(daysUntil('2026-03-09', '2026-03-10')).toBe(-1);
});
