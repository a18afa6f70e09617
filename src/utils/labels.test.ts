import {TEXT} from '../constants/text';
import {dayLabel, failureLabel, placeLabel} from './labels';
import {Refusal} from './refusal';

test('a built-in place is translated until it is renamed', () => {
  expect(placeLabel({id: 'fridge', name: 'fridge'}, TEXT.ko)).toBe('냉장고');
  expect(placeLabel({id: 'fridge', name: '큰 냉장고'}, TEXT.en)).toBe(
    '큰 냉장고',
  );
  expect(placeLabel({id: 'custom', name: 'pantry'}, TEXT.ko)).toBe('pantry');
});

test.each([
  ['ko', '2026-03-11', '3월 11일 (수)'],
  ['ko', '2027-01-03', '2027년 1월 3일 (일)'],
  ['en', '2026-03-14', 'Sat, Mar 14'],
  ['en', '2025-12-31', 'Wed, Dec 31, 2025'],
] as const)('in %s, %s reads %s', (language, day, label) => {
  expect(dayLabel(day, '2026-03-10', TEXT[language])).toBe(label);
});

test('a refusal gives its reason, and a fault never shows its own words', () => {
  expect(failureLabel(new Refusal('itemLimit'), TEXT.en)).toBe(
    'Active item limit (1,000) reached — use or delete items first.',
  );
  expect(failureLabel(new Error('SQLITE_IOERR'), TEXT.en)).toBe(
    TEXT.en.stock.saveFailed,
  );
});
