import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {endsInSyllable, finalOf} from '../hangul';
import {
  asAside,
  type Candidate,
  type Grip,
  type MarkToken,
  phrase,
  type Source,
  type Token,
  type WordToken,
} from '../tokens';
import {entriesOf, SuffixList} from '../wordList';
import {type Cue, CUES, NOUN_CUES, PRONOUNS} from '../words/cues';
import {PREDICATE_ENDINGS, PROVENANCE} from '../words/endings';
import {isGoods, SHORT_GOODS} from '../words/goods';
import {DESCRIBING, LOOKALIKE_ENDINGS} from '../words/nouns';
import {ORDINALS} from '../words/numerals';
import {AFTER_CONSONANT, AFTER_VOWEL, OPEN_PARTICLES} from '../words/particles';
import {withParticles} from './particle';

const PREDICATES = new SuffixList(entriesOf(PREDICATE_ENDINGS));
const MARKS: Partial<Record<string, MarkToken['mark']>> = {
  ',': 'comma',
  ';': 'comma',
  '、': 'comma',
  '\n': 'line',
  '.': 'stop',
  '!': 'stop',
  '?': 'question',
};
const CLEAR_CUES = /^(?:sellBy|useBy|madeOn|where|howMuch|urgent|instead)$/;

const PUNCTUATION = /[\n,;、.!?~:/()[\]{}<>"'“”‘’+&*=|_·•-]/;

/** The dots of No.1 and N.M.F are letters of a name. */
export function isPunctuation(text: string, at: number): boolean {
  const letter = text.charAt(at);
  const isInitial =
    letter === '.' &&
    /(?:^|[^\d a-z]|[^\d] )(?:[a-z]{1,3}|[a-z]\.\d)$/.test(
      text.slice(Math.max(0, at - 5), at),
    );
  const isDecimal =
    letter === '.' && /^\d\.\d$/.test(text.slice(Math.max(0, at - 1), at + 2));
  return PUNCTUATION.test(letter) && !isInitial && !isDecimal;
}

export function readMark({text}: Source, start: number): Candidate[] {
  const letter = text.charAt(start);
  if (!isPunctuation(text, start)) {
    return [];
  }
  const mark = MARKS[letter] ?? 'sign';
  return [
    {token: {kind: 'mark', start, end: start + 1, mark}, left: 2, right: 2},
  ];
}

function cueGrip({cramped}: Source, cue: Cue, length: number): Grip {
  const isClear = CLEAR_CUES.test(cue) && length > 2;
  const isCramped =
    cramped &&
    length > 1 &&
    /^(?:when|and|where|what|instead|checkBy)$/.test(cue);
  if (isClear || isCramped || (length > 1 && /^(?:where|instead)$/.test(cue))) {
    return 2;
  }
  return length > 1 || cue === 'what' ? 1 : 0;
}

export function readCues(source: Source, start: number): Candidate[] {
  const {text} = source;
  const cues = CUES.allAt(text, start).flatMap(({end, value: cue}) => {
    const letters = text.slice(start, end);
    const grip = /[a-z]/.test(letters) ? 0 : cueGrip(source, cue, end - start);
    const candidate: Candidate = {
      token: {kind: 'cue', ...phrase(start, end), cue},
      left: grip,
      right: grip,
    };
    const isNoun =
      NOUN_CUES.includes(cue) && (cue !== 'soft' || letters.length > 1);
    if (!isNoun && !PRONOUNS.test(letters)) {
      return [candidate];
    }
    // 아침에주스 is one name, unless nothing in the message is spaced.
    return withParticles(source, candidate).map(it =>
      it === candidate || grip === 2
        ? it
        : ({
            ...it,
            right: source.cramped && end - start > 1 ? 2 : 1,
          } as Candidate),
    );
  });
  const picks = (source.asking ? ORDINALS.allAt(text, start) : []).flatMap(
    ({end, value: index}) =>
      withParticles(source, {
        token: {kind: 'pick', ...phrase(start, end), index},
        left: 0,
        right: 2,
      }),
  );
  return [...picks, ...cues];
}

/** Names in stock are kept whole, whatever they hold. */
export function readStockNames(source: Source, start: number): Candidate[] {
  const {text, typed, stockNames} = source;
  const found: Candidate[] = [];
  let name = '';
  for (
    let at = start;
    at < text.length && name.length < MAX_NAME_LENGTH;
    at++
  ) {
    if (text.charAt(at) !== ' ') {
      name += typed.charAt(at).toLowerCase();
      if (stockNames.has(name)) {
        const token: WordToken = {
          kind: 'word',
          ...phrase(start, at + 1),
          inStock: true,
        };
        found.push(
          ...withParticles(source, {token, left: 1, right: 1}).map(
            (it): Candidate => (source.cramped ? it : {...it, right: 1}),
          ),
        );
      }
    }
  }
  return found;
}

/** Whether `particle` can follow `stem`, by the sound rules and known nouns. */
function fits(stem: string, particle: string): boolean {
  const isKnown = stem.length > 1 && isGoods(stem);
  if (
    (stem === '' && !particle.startsWith('까지')) ||
    (!isKnown && LOOKALIKE_ENDINGS.of(stem + particle.charAt(0)))
  ) {
    return false;
  }
  if (!endsInSyllable(stem)) {
    return true;
  }
  const final = finalOf(stem);
  if (
    stem.length === 1 &&
    !SHORT_GOODS.has(stem) &&
    !/^[을를에으까]/.test(particle)
  ) {
    return false;
  }
  return final
    ? !AFTER_VOWEL.test(particle) ||
        (final === 'ㄹ' && particle.startsWith('로'))
    : !AFTER_CONSONANT.test(particle);
}

export function readNoun(letters: string, start: number): WordToken {
  const end = start + letters.length;
  // 떡볶이랑 fails as 떡볶 + 이랑, and is then tried as 떡볶이 + 랑.
  for (let tail = letters; ;) {
    const found = OPEN_PARTICLES.of(tail);
    if (!found) {
      return {kind: 'word', ...phrase(start, end)};
    }
    const particle = letters.slice(-found.length);
    if (fits(letters.slice(0, -found.length), particle)) {
      return {
        kind: 'word',
        start,
        end,
        stemEnd: end - found.length,
        particle: found.value,
      };
    }
    tail = particle.slice(1);
  }
}

const hasPastTense = (letters: string): boolean =>
  letters
    .split('')
    .some(letter => finalOf(letter) === 'ㅆ' && letter !== '있') ||
  /.[엇앗햇겟됏][어음다네슴지는습]/.test(letters);

/** 귀엽다, 길다. Loan words end in 다 only after a vowel or ㄴ: 소다, 판다. */
function plainEnding(letters: string): ReturnType<typeof PREDICATES.of> {
  const isPlain =
    letters.endsWith('다') && !/^ㄴ?$/.test(finalOf(letters.slice(0, -1)));
  return isPlain ? {length: 1, value: 'sentence'} : undefined;
}

/** Tells from its shape what a word in no list is: a noun, or some other verb. */
function readUnknownWord(letters: string, start: number): Token {
  const end = start + letters.length;
  if (isGoods(letters) && letters.length > 1) {
    return {kind: 'word', ...phrase(start, end)};
  }
  const word = readNoun(letters, start);
  const ending = LOOKALIKE_ENDINGS.of(letters)
    ? undefined
    : (PREDICATES.of(letters) ?? plainEnding(letters));
  const past = hasPastTense(letters);
  const isNoun =
    word.particle &&
    end - word.stemEnd >= (ending?.length ?? 0) &&
    !/^(?:polite|topic|join)$/.test(word.particle);
  if (ending?.value === 'reason' && !isNoun) {
    return asAside(word, 'reason');
  }
  if (letters.length > 1 && letters.endsWith('히')) {
    return {kind: 'cue', ...phrase(start, end), cue: 'filler'};
  }
  if (PROVENANCE.test(letters) || (past && letters.endsWith('던'))) {
    return asAside(word, 'origin');
  }
  const exists =
    /^(?:있|없[어나니냐는습음]|남았)/.test(letters) && !letters.endsWith('는');
  if (exists || (past ? !isNoun : ending && !isNoun)) {
    const mood = past ? 'done' : 'present';
    return {
      kind: 'verb',
      start,
      end,
      sense: exists ? 'exist' : 'other',
      mood,
      past,
      guessed: true,
      compound: false,
      nominal: false,
      wholly: false,
    };
  }
  return DESCRIBING.test(letters) ? {...word, describes: true} : word;
}

/** 우유랑계란: with no spaces, "and" can hide inside a run of letters. */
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
  return [...tokens, readUnknownWord(text.slice(from, end), from)];
}
