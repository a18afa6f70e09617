import {MAX_MAIL_URL_LENGTH} from '../constants/mail';
import {cutToFit, mailtoUrl} from './mailto';

const draftOf = (body: string) => ({to: '', subject: '오류 & 신고', body});

const fieldsOf = (body: string) =>
  Object.fromEntries(new URL(mailtoUrl(draftOf(body))).searchParams);

test("the user's text cannot add a field to the link", () => {
  const body = '두부 100% + 1&bcc=someone#?';
  expect(fieldsOf(body)).toEqual({subject: '오류 & 신고', body});
});

test('every kind of line break becomes CRLF', () => {
  expect(fieldsOf('a\nb\r\nc\rd').body).toBe('a\r\nb\r\nc\r\nd');
});

test('half an emoji is replaced, and a whole one kept', () => {
  expect(fieldsOf('🍎\ud83c').body).toBe('🍎\ufffd');
});

test('a draft that fits is left alone', () => {
  const draft = draftOf('가'.repeat(800));
  expect(cutToFit(draft, '[cut]')).toBe(draft);
});

test.each(['가', '🍎', 'a\n'])('a long run of %j is cut and marked', piece => {
  const cut = cutToFit(draftOf(piece.repeat(2000)), '[cut]');
  expect(mailtoUrl(cut).length).toBeLessThanOrEqual(MAX_MAIL_URL_LENGTH);
  expect(mailtoUrl(cut).length).toBeGreaterThan(MAX_MAIL_URL_LENGTH - 12);
  expect(cut.body).toMatch(/^[^\p{Cs}]+\n\[cut\]$/u);
});
