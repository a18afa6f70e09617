import {endsInSyllable, finalOf} from '../hangul';
import {
  asAside,
  type Source,
  type Token,
  type VerbToken,
  wordBetween,
  type WordToken,
} from '../tokens';
import {entriesOf, SuffixList} from '../wordList';
import {
  EXISTING,
  MISSPELT_PAST,
  PREDICATE_ENDINGS,
  PROVENANCE,
} from '../words/endings';
import {isGoods, SHORT_GOODS} from '../words/goods';
import {DESCRIBING, LOOKALIKE_ENDINGS, NOT_GOODS} from '../words/nouns';
import {
  AFTER_CONSONANT,
  AFTER_VOWEL,
  OPEN_PARTICLES,
  UNMISTAKABLE,
} from '../words/particles';

const PREDICATES = new SuffixList(entriesOf(PREDICATE_ENDINGS));

/** Whether `particle` can follow `stem`, by the sound rules and known nouns. */
function fits(stem: string, particle: string): boolean {
  const first = particle.charAt(0);
  if (stem === '') {
    return particle.startsWith('까지');
  }
  if (
    LOOKALIKE_ENDINGS.of(stem + first) &&
    !(stem.length > 1 && isGoods(stem))
  ) {
    return false;
  }
  if (!endsInSyllable(stem)) {
    return true;
  }
  if (
    stem.length === 1 &&
    !SHORT_GOODS.has(stem) &&
    !NOT_GOODS.has(stem) &&
    !UNMISTAKABLE.includes(first)
  ) {
    return false;
  }
  const final = finalOf(stem);
  return final
    ? !AFTER_VOWEL.includes(first) || (final === 'ㄹ' && first === '로')
    : !AFTER_CONSONANT.includes(first);
}

/** The letters as a noun, with its particle if it has one. */
export function readNoun(letters: string, start: number): WordToken {
  const word = wordBetween(start, start + letters.length);
  // 떡볶이랑 fails as 떡볶 + 이랑, and is then tried as 떡볶이 + 랑.
  for (let found = OPEN_PARTICLES.of(letters); found;) {
    const particle = letters.slice(-found.length);
    if (fits(letters.slice(0, -found.length), particle)) {
      word.stemEnd -= found.length;
      word.particle = found.value;
      break;
    }
    found = OPEN_PARTICLES.of(particle.slice(1));
  }
  return word;
}

export function hasPastTense(letters: string): boolean {
  for (let length = 1; length <= letters.length; length++) {
    const letter = letters.charAt(length - 1);
    if (finalOf(letter) === 'ㅆ' && letter !== '있') {
      return true;
    }
  }
  return MISSPELT_PAST.test(letters);
}

function predicateEnding(letters: string): ReturnType<typeof PREDICATES.of> {
  // 귀엽다, 길다. Loan words end in 다 only after a vowel or ㄴ: 소다, 판다.
  const isPlain =
    letters.endsWith('다') && !'ㄴ'.includes(finalOf(letters.slice(0, -1)));
  const ending =
    PREDICATES.of(letters) ??
    (isPlain ? {length: 1, value: 'sentence' as const} : undefined);
  return ending && !LOOKALIKE_ENDINGS.of(letters) ? ending : undefined;
}

function guessedVerb(
  {start, end}: WordToken,
  sense: VerbToken['sense'],
  past: boolean,
): VerbToken {
  const mood = past ? 'done' : 'present';
  return {
    kind: 'verb',
    start,
    end,
    sense,
    mood,
    past,
    guessed: true,
    compound: false,
    nominal: false,
    wholly: false,
  };
}

/** Tells from its shape what a word in no list is: a noun, an adverb or some other verb. */
function readWord(letters: string, start: number): Token {
  if (letters.length > 1 && isGoods(letters)) {
    return wordBetween(start, start + letters.length);
  }
  const word = readNoun(letters, start);
  const {end, stemEnd, particle} = word;
  const ending = predicateEnding(letters);
  const past = hasPastTense(letters);
  // 요, 는 and 하고 end verbs too, so they are no proof of a noun.
  const isNoun =
    particle !== null &&
    end - stemEnd >= (ending?.length ?? 0) &&
    particle !== 'polite' &&
    particle !== 'topic' &&
    particle !== 'join';
  if (ending?.value === 'reason' && !isNoun) {
    return asAside(word, 'reason');
  }
  if (letters.length > 1 && letters.endsWith('히')) {
    return {
      kind: 'cue',
      start,
      end,
      stemEnd: end,
      particle: null,
      cue: 'filler',
    };
  }
  if (PROVENANCE.of(letters.slice(1)) || (past && letters.endsWith('던'))) {
    return asAside(word, 'origin');
  }
  if (EXISTING.at(letters, 0) && !letters.endsWith('는')) {
    return guessedVerb(word, 'exist', past);
  }
  if ((past || ending) && !isNoun) {
    return guessedVerb(word, 'other', past);
  }
  word.describes = DESCRIBING.of(letters) !== undefined;
  return word;
}

/** Letters that no reader explained. With no spaces, "and" can hide among them: 우유랑계란. */
export function readUnknown(
  {text, cramped}: Source,
  start: number,
  end: number,
): Token[] {
  const tokens: Token[] = [];
  let from = start;
  for (let at = start + 2; cramped && at < end; at++) {
    const joins = text.charAt(at - 1) === '랑' || text.endsWith('하고', at);
    const word = joins ? readNoun(text.slice(from, at), from) : null;
    if (word?.particle === 'join') {
      tokens.push(word);
      from = at;
    }
  }
  tokens.push(readWord(text.slice(from, end), from));
  return tokens;
}
