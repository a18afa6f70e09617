import {type Base, basesOf} from '../conjugate';
import {finalOf} from '../hangul';
import type {Candidate, Grip, Source, VerbToken} from '../tokens';
import {entriesOf, grouped, WordList} from '../wordList';
import {
  ENDINGS,
  type Mood,
  POLITE_TAILS,
  RUN_ON_WORDS,
  VERB_PREFIXES,
} from '../words/endings';
import {
  ACTIVITIES,
  HELPER_VERBS,
  type Sense,
  VERBAL_NOUNS,
  VERBS,
} from '../words/verbs';

interface Form<T> {
  base: Base;
  meaning: T;
}

interface Ending {
  mood: Mood;
  runsOn: boolean;
}

/** A verb read as far as `end`, waiting for a helper or an ending. */
interface Progress {
  end: number;
  base: Base;
  helpers: number;
  favour: boolean;
}

const MOST_HELPERS = 4;
const RUN_ON_REACH = 12;
const PREFIXES = grouped(VERB_PREFIXES);

/** Senses whose verbs can be told from a name they are typed onto. */
const FIRM_SENSES: readonly Sense[] = [
  'put',
  'record',
  'buy',
  'use',
  'deduct',
  'discard',
  'runOut',
  'move',
  'freeze',
  'change',
  'delete',
  'undo',
  'exist',
  'lack',
  'remain',
  'show',
];

function formsOf<T>(entries: [string, T][]): [string, Form<T>][] {
  return entries.flatMap(([entry, meaning]) =>
    basesOf(entry).map(([word, base]): [string, Form<T>] => [
      word,
      {base, meaning},
    ]),
  );
}

const NOUNS = entriesOf(VERBAL_NOUNS);
const ROOTS = new WordList<Form<Sense>>([
  ...formsOf(entriesOf(VERBS)),
  ...formsOf(
    [...NOUNS, ...entriesOf(ACTIVITIES)].flatMap(
      ([noun, sense]): [string, Sense][] => [
        [`${noun}하다`, sense],
        [`${noun}되다`, sense],
      ],
    ),
  ),
  ...NOUNS.map(([noun, meaning]): [string, Form<Sense>] => [
    noun,
    {base: 'noun', meaning},
  ]),
]);
const HELPERS = new WordList(formsOf(entriesOf(HELPER_VERBS)));
const HONORIFIC = new WordList(formsOf([['시다', 'plain']]));
const PAST_AGAIN = new WordList(
  formsOf([['어다', 'plain']]).filter(([, {base}]) => base === 'past'),
);
const SEQUELS: Partial<Record<Base, WordList<Form<string>>>> = {
  infinitive: HELPERS,
  open: HONORIFIC,
  past: PAST_AGAIN,
};

const ENDINGS_BY_BASE = new Map(
  Object.entries(ENDINGS).map(([base, groups]) => [
    base,
    new WordList(
      entriesOf(groups).map(([word, mood]): [string, Ending] => [
        word.replace('…', ''),
        {mood, runsOn: word.endsWith('…')},
      ]),
    ),
  ]),
);

function runOn(text: string, start: number): number {
  const ahead = (at: number): string => text.slice(at, at + RUN_ON_REACH);
  let end = start + (/^[가-힣]{0,6}/.exec(ahead(start))?.[0].length ?? 0);
  for (let words = 0; words < MOST_HELPERS; words++) {
    end += RUN_ON_WORDS.exec(ahead(end))?.[0].length ?? 0;
  }
  return end;
}

function finish(text: string, progress: Progress): (Progress & {mood: Mood})[] {
  const {end, base, helpers} = progress;
  const endings = ENDINGS_BY_BASE.get(base);
  const alone = endings?.at('_', 0)?.value.mood;
  // After a space, one syllable is a word of its own: 파 다 썼어.
  const isApart = text.charAt(end) === ' ';
  const ended = (endings?.allAt(text, end) ?? [])
    .filter(
      it =>
        !isApart ||
        base === 'future' ||
        base === 'perfect' ||
        base === 'noun' ||
        (it.end - end > 2 && base !== 'stem' && base !== 'open'),
    )
    .map(({end: next, value}) => ({
      ...progress,
      mood:
        value.runsOn && /[는은]$/.test(text.slice(next, runOn(text, next)))
          ? 'describing'
          : value.mood,
      end: value.runsOn ? runOn(text, next) : next,
    }));
  const sequels = helpers < MOST_HELPERS ? SEQUELS[base]?.allAt(text, end) : [];
  const longer = (sequels ?? []).flatMap(({end: next, value}) =>
    finish(text, {
      end: next,
      base: value.base,
      helpers: helpers + 1,
      favour: progress.favour || value.meaning === 'favour',
    }),
  );
  const finished = [...ended, ...(alone ? [{...progress, mood: alone}] : [])];
  const polite = finished
    .filter(
      it =>
        it.mood === 'done' &&
        it.end < text.length &&
        POLITE_TAILS.includes(text.charAt(it.end)),
    )
    .map(it => ({...it, end: it.end + 1}));
  return [...longer, ...finished, ...polite];
}

/** With 주다 a question is a polite request: 넣어 줄래요? */
function politeMood(letters: string, mood: Mood, past: boolean): Mood {
  const asks =
    mood === 'bare' ||
    mood === 'present' ||
    (mood === 'question' && !/까요?$/.test(letters));
  return !past &&
    (asks ||
      /겠(?:[어니]요?|습니까)$|면 ?(?:[돼되됩됨좋고감]|안)/.test(letters))
    ? 'request'
    : mood;
}

/** 감, 찜, 가지, 사자: short forms that are far more often nouns. */
function isNounLike(
  letters: string,
  {sense, mood, compound}: VerbToken,
): boolean {
  if (FIRM_SENSES.includes(sense)) {
    return (
      letters.length === 1 && !'사삼써씀둬둠놔빼쓴산둔살쓸'.includes(letters)
    );
  }
  const plain = letters.replace(/(.)[용유]$/, '$1');
  const isGerund =
    mood === 'done' && finalOf(plain) === 'ㅁ' && !/[음함됨]$/.test(plain);
  const isDish = sense === 'prepare' || sense === 'make';
  if (isGerund || (isDish && /^.음$|고 ?있/.test(plain))) {
    return isDish || (letters.length === 1 && sense !== 'arrive');
  }
  return (
    !compound &&
    /^.(?:[지게나니자기재소구삼면러라대데당래]|지요|고서)$/.test(letters) &&
    !/^(?:싸게|좋지|없지)$/.test(letters)
  );
}

function gripsOf(
  source: Source,
  token: VerbToken,
  letters: string,
): [Grip, Grip] {
  const {sense, mood, past, compound} = token;
  const isLong = /^\S\S/.test(letters);
  const leadsName =
    mood === 'earlier' || mood === 'describing' || mood === 'intended';
  if (leadsName) {
    const followsAside = /(?:오늘|어제|방금|아까|[가이서에])$/.test(
      source.text.slice(Math.max(0, token.start - 2), token.start),
    );
    return [
      1,
      source.cramped && mood === 'earlier' && (isLong || followsAside)
        ? 2
        : isLong
          ? 1
          : 0,
    ];
  }
  const isClear =
    past ||
    compound ||
    letters.length > 2 ||
    /^[넣먹담버옮있없추등보폐]|^사서|^남음/.test(letters);
  const isFirm =
    FIRM_SENSES.includes(sense) ||
    (source.cramped && (past || mood === 'link'));
  const left = isLong && isClear && isFirm ? 2 : 1;
  const isOpenEnded = mood === 'bare' || /[ㅆㅅ]/.test(finalOf(letters));
  if (letters.length === 1) {
    return [past ? 1 : 0, 0];
  }
  if (!isFirm && mood === 'present') {
    return [left, 0];
  }
  return [left, source.cramped && left === 2 && !isOpenEnded ? 2 : 1];
}

function readFrom(
  source: Source,
  start: number,
  from: number,
  prefix: keyof typeof VERB_PREFIXES | null,
): Candidate[] {
  const {text} = source;
  return ROOTS.allAt(text, from)
    .sort((a, b) => b.end - a.end)
    .flatMap(({end: rootEnd, value: {base, meaning: sense}}) =>
      finish(text, {end: rootEnd, base, helpers: 0, favour: false}).flatMap(
        found => {
          const letters = text.slice(from, found.end).trim();
          const past = found.base === 'past' || found.mood === 'done';
          const mood = found.favour
            ? politeMood(letters, found.mood, past)
            : found.mood;
          const negated =
            prefix === 'negation' &&
            !/link|reason|earlier|describing/.test(mood);
          const token: VerbToken = {
            kind: 'verb',
            start,
            end: found.end,
            sense,
            mood: negated
              ? 'negation'
              : prefix === 'negation' && mood === 'link' && !past
                ? 'reason'
                : mood,
            past,
            compound: found.helpers > 0,
            nominal: base === 'noun',
            wholly: prefix === 'wholly',
          };
          if (prefix === 'negation' && mood === 'link' && past) {
            token.mood = 'negation';
          }
          const consumes = /use|deduct|discard|runOut|move/.test(sense);
          if (
            isNounLike(letters, token) ||
            (prefix === 'wholly' && !consumes)
          ) {
            return [];
          }
          const [left, right] = gripsOf(source, token, letters);
          return [{token, left, right}];
        },
      ),
    );
}

export function readVerbs(source: Source, start: number): Candidate[] {
  const {text} = source;
  const prefixed = PREFIXES.allAt(text, start)
    // Standing apart, only a negation is not a word in its own right.
    .filter(({end, value}) => value === 'negation' || text.charAt(end) !== ' ')
    .flatMap(({end, value}) => readFrom(source, start, end, value));
  return [...readFrom(source, start, start, null), ...prefixed];
}
