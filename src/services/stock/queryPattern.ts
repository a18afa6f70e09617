import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  disassembleCompleteCharacter,
} from 'es-hangul';
import {normalizeName} from '../../utils/names';

/** The last of the vowels that typing can still turn each of these into. */
const LONGEST_VOWELS: Record<string, string> = {
  ㅗ: 'ㅗㅣ',
  ㅜ: 'ㅜㅣ',
  ㅡ: 'ㅡㅣ',
};

/** The keys that can join each of these finals. */
const SECOND_FINALS: Record<string, string> = {
  ㄱ: 'ㅅ',
  ㄴ: 'ㅈㅎ',
  ㄹ: 'ㄱㅁㅂㅅㅌㅍㅎ',
  ㅂ: 'ㅅ',
};

const CONSONANT = /[ㄱ-ㅎ]/;

/** What the Cheonjiin keypad shows while a vowel is half typed. */
const VOWEL_DOTS = /[ㆍᆞᆢ‥]/g;

function startingWith(consonant: string): string {
  const first = combineCharacter(consonant, 'ㅏ');
  const last = combineCharacter(consonant, 'ㅣ', 'ㅎ');
  return `[${consonant}${first}-${last}]`;
}

function anyOf(choices: readonly string[]): string {
  return `(?:${choices.join('|')})`;
}

/** Keyboards join two initials into one letter, as ㅂ and ㅅ into ㅄ. */
function consonantPattern(letter: string, gap: string): string {
  return canBeChoseong(letter)
    ? startingWith(letter)
    : anyOf([letter, [...disassemble(letter)].map(startingWith).join(gap)]);
}

/** ㄲ and ㅆ can be one key, or the same key twice. */
function keysOfFinal(final: string): string[] {
  const doubled = {ㄲ: 'ㄱㄱ', ㅆ: 'ㅅㅅ'}[final];
  return doubled ? [final, doubled] : [final];
}

/** The readings in which a final belongs to what follows, as 둡 is 두ㅂ. */
function spillsOf(letter: string, gap: string): string[] {
  const parts = disassembleCompleteCharacter(letter);
  if (!parts) {
    return [];
  }
  const {choseong, jungseong, jongseong} = parts;
  return keysOfFinal(jongseong).flatMap(keys =>
    [...keys].map((_, kept) =>
      [
        combineCharacter(choseong, jungseong, keys.slice(0, kept)),
        ...[...keys.slice(kept)].map(startingWith),
      ].join(gap),
    ),
  );
}

/** The syllables that more keys can make of this one: 고 to 관, 달 to 닭. */
function completionsOf(letter: string): string | null {
  const parts = disassembleCompleteCharacter(letter);
  if (!parts) {
    return null;
  }
  const {choseong, jungseong, jongseong} = parts;
  if (jongseong === '') {
    const vowel = LONGEST_VOWELS[jungseong] ?? jungseong;
    return `[${letter}-${combineCharacter(choseong, vowel, 'ㅎ')}]`;
  }
  const joined = [...(SECOND_FINALS[jongseong] ?? '')].map(second =>
    combineCharacter(choseong, jungseong, jongseong + second),
  );
  return `[${letter}${joined.join('')}]`;
}

function letterPattern(
  letter: string,
  next: string | undefined,
  gap: string,
): string {
  if (CONSONANT.test(letter)) {
    return consonantPattern(letter, gap);
  }
  const literal = letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  if (next === undefined) {
    return anyOf([completionsOf(letter) ?? literal, ...spillsOf(letter, gap)]);
  }
  return CONSONANT.test(next)
    ? anyOf([literal, ...spillsOf(letter, gap)])
    : literal;
}

export function normalizeQuery(query: string): string {
  return normalizeName(query).replace(VOWEL_DOTS, '');
}

/**
 * The source of a regular expression for all that a normalized query may be
 * on its way to. `gap` is what may stand between two letters.
 */
export function queryPattern(query: string, gap: string = ''): string {
  const letters = [...query];
  return letters
    .map((letter, index) => letterPattern(letter, letters[index + 1], gap))
    .join(gap);
}
