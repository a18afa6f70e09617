import {finalOf} from '../hangul';
import type {Source, VerbToken} from '../tokens';
import {leadsName} from '../tokenTests';
import {grouped} from '../wordList';
import {
  ASIDE_ENDS,
  CLEAR_SHORT_VERBS,
  type Mood,
  NOUN_LIKE_FORMS,
  ONE_SYLLABLE_VERBS,
  POLITE_REQUESTS,
  VERB_PREFIXES,
} from '../words/endings';
import {CONSUMING_SENSES, type Sense, STOCK_SENSES} from '../words/verbs';
import type {Cursor, Grip, Reader} from './reader';
import {inflect, ROOTS} from './verbForms';

type Prefix = keyof typeof VERB_PREFIXES;

const PREFIXES = grouped(VERB_PREFIXES);

/** With 주다 a question is a polite request: 넣어 줄래요? But 줄까 is an offer. */
function politeMood(letters: string, mood: Mood): Mood {
  const asks =
    mood === 'bare' ||
    mood === 'present' ||
    (mood === 'question' && !/까요?$/.test(letters));
  return asks || POLITE_REQUESTS.test(letters) ? 'request' : mood;
}

/** `못 먹고 버렸어` and `안 먹는 우유` deny nothing about the main verb. */
function negatedMood(mood: Mood, past: boolean): Mood {
  if (mood === 'link' && !past) {
    return 'reason';
  }
  return mood === 'reason' || mood === 'earlier' || mood === 'describing'
    ? mood
    : 'negation';
}

/** 감, 찜, 볶음, 가지, 사자: short forms that are far more often nouns. */
function isNounLike(
  letters: string,
  {sense, mood, compound}: VerbToken,
): boolean {
  if (STOCK_SENSES.has(sense)) {
    return letters.length === 1 && !ONE_SYLLABLE_VERBS.has(letters);
  }
  const plain = letters.replace(/(.)[용유]$/, '$1');
  const isGerund =
    mood === 'done' && finalOf(plain) === 'ㅁ' && !/[음함됨]$/.test(plain);
  const isCooking = sense === 'prepare' || sense === 'make';
  if (isGerund || (isCooking && /^.음$|고 ?있/.test(plain))) {
    return isCooking || (letters.length === 1 && sense !== 'arrive');
  }
  return !compound && NOUN_LIKE_FORMS.test(letters);
}

/** With no spaces, 오늘산우유 can be cut after its verb, but 산딸기 cannot. */
function modifierRightGrip(
  {text, cramped}: Source,
  {start, mood}: VerbToken,
  isLong: boolean,
): Grip {
  if (
    cramped &&
    mood === 'earlier' &&
    (isLong || ASIDE_ENDS.of(text.slice(Math.max(0, start - 2), start)))
  ) {
    return 2;
  }
  return isLong ? 1 : 0;
}

function offerVerb(
  {source, offer}: Cursor,
  token: VerbToken,
  letters: string,
): void {
  const {sense, mood, past, compound} = token;
  const isLong = letters.length > 1 && letters.charAt(1) !== ' ';
  if (leadsName(token)) {
    return offer(token, 1, modifierRightGrip(source, token, isLong));
  }
  if (letters.length === 1) {
    return offer(token, past ? 1 : 0, 0);
  }
  const isFirm =
    STOCK_SENSES.has(sense) || (source.cramped && (past || mood === 'link'));
  const isClear =
    past || compound || letters.length > 2 || CLEAR_SHORT_VERBS.test(letters);
  const left = isLong && isClear && isFirm ? 2 : 1;
  if (!isFirm && mood === 'present') {
    return offer(token, left, 0);
  }
  const mayGoOn = mood === 'bare' || /[ㅆㅅ]/.test(finalOf(letters));
  offer(token, left, source.cramped && left === 2 && !mayGoOn ? 2 : 1);
}

function isPossible(
  {source, isMidWord}: Cursor,
  sense: Sense,
  prefix: Prefix | null,
): boolean {
  const canCut = !isMidWord || source.cramped || STOCK_SENSES.has(sense);
  return canCut && (prefix !== 'wholly' || CONSUMING_SENSES.has(sense));
}

function readFrom(cursor: Cursor, from: number, prefix: Prefix | null): void {
  const {source, start} = cursor;
  const roots = ROOTS.allAt(source.text, from);
  // The longest root comes first, so that it wins a tie: 사용 is no form of 사다.
  (roots.length > 1
    ? roots.slice().sort((a, b) => b.end - a.end)
    : roots
  ).forEach(root => {
    const {base, meaning: sense} = root.value;
    if (!isPossible(cursor, sense, prefix)) {
      return;
    }
    inflect(
      source.text,
      {end: root.end, base, helpers: 0, favour: false},
      (inflection, end, ending) => {
        const letters = source.text.slice(from, end).trim();
        const past = inflection.base === 'past' || ending === 'done';
        const mood =
          inflection.favour && !past ? politeMood(letters, ending) : ending;
        const token: VerbToken = {
          kind: 'verb',
          start,
          end,
          sense,
          mood: prefix === 'negation' ? negatedMood(mood, past) : mood,
          past,
          compound: inflection.helpers > 0,
          nominal: base === 'noun',
          wholly: prefix === 'wholly',
        };
        if (!isNounLike(letters, token)) {
          offerVerb(cursor, token, letters);
        }
      },
    );
  });
}

export const verbReader: Reader = {
  initials: ROOTS.initials() + PREFIXES.initials(),
  read(cursor) {
    const {source, start} = cursor;
    readFrom(cursor, start, null);
    PREFIXES.allAt(source.text, start).forEach(({end, value}) => {
      // Standing apart, only a negation is not a word in its own right.
      if (value === 'negation' || source.text.charAt(end) !== ' ') {
        readFrom(cursor, end, value);
      }
    });
  },
};
