import type {MarkToken} from '../tokens';
import type {Reader} from './reader';

const PUNCTUATION = '\n,;、.!?~:/()[]{}<>"\'“”‘’+&*=|_·•-';

const MARKS: Partial<Record<string, MarkToken['mark']>> = {
  ',': 'comma',
  ';': 'comma',
  '、': 'comma',
  '\n': 'line',
  '.': 'stop',
  '!': 'stop',
  '?': 'question',
};

const INITIAL = /(?:^|[^\d a-z]|[^\d] )(?:[a-z]{1,3}|[a-z]\.\d)$/;
const DECIMAL_POINT = /^\d\.\d$/;

/** The dots of No.1, N.M.F and 99.9% are letters of a name. */
export function isPunctuation(text: string, at: number): boolean {
  const letter = text.charAt(at);
  if (letter !== '.') {
    return PUNCTUATION.includes(letter);
  }
  return (
    !INITIAL.test(text.slice(Math.max(0, at - 5), at)) &&
    !DECIMAL_POINT.test(text.slice(Math.max(0, at - 1), at + 2))
  );
}

export const markReader: Reader = {
  initials: PUNCTUATION,
  read({source: {text}, start, offer}) {
    if (isPunctuation(text, start)) {
      offer(
        {
          kind: 'mark',
          start,
          end: start + 1,
          mark: MARKS[text.charAt(start)] ?? 'sign',
        },
        2,
        2,
      );
    }
  },
};
