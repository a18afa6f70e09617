import {characterCount, normalizeName, tidyName} from './names';

test('a name is kept as typed, less stray space and control characters', () => {
  expect(tidyName('\t풀무원\u00a0 국산콩\u200b두부\0\n'.normalize('NFD'))).toBe(
    '풀무원 국산콩 두부',
  );
});

test.each([
  ['방울 토마토', '방울토마토'],
  ['Äpfel'.normalize('NFD'), 'äpfel'],
  ['두부'.normalize('NFD'), '두부'],
])('%s is the same name as %s', (one, other) => {
  expect(normalizeName(one)).toBe(other);
});

test('an emoji is one character', () => {
  expect(characterCount('사과🍎')).toBe(3);
});
