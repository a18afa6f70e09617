const FIRST_SYLLABLE = 0xac00;
const SYLLABLE_COUNT = 11172;
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';
const FINALS = ' ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ';

function lastIndex(word: string): number {
  return word.charCodeAt(word.length - 1) - FIRST_SYLLABLE;
}

function shiftLast(word: string, by: number): string {
  return (
    word.slice(0, -1) +
    String.fromCharCode(FIRST_SYLLABLE + lastIndex(word) + by)
  );
}

export function endsInSyllable(word: string): boolean {
  const index = lastIndex(word);
  return index >= 0 && index < SYLLABLE_COUNT;
}

/** The consonant that closes the last syllable, or ''. */
export function finalOf(word: string): string {
  return endsInSyllable(word)
    ? FINALS.charAt(lastIndex(word) % FINALS.length).trim()
    : '';
}

export function vowelOf(word: string): string {
  const index = Math.floor(lastIndex(word) / FINALS.length) % VOWELS.length;
  return endsInSyllable(word) ? VOWELS.charAt(index) : '';
}

export function withFinal(word: string, final: string): string {
  const by = FINALS.indexOf(final || ' ') - (lastIndex(word) % FINALS.length);
  return shiftLast(word, by);
}

export function withVowel(word: string, vowel: string): string {
  const steps = VOWELS.indexOf(vowel) - VOWELS.indexOf(vowelOf(word));
  return shiftLast(word, steps * FINALS.length);
}
