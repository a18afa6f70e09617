import {type Base, basesOf} from '../conjugate';
import {entriesOf, matchAt, WordList} from '../wordList';
import {ENDINGS, type Mood, POLITE_TAILS, RUN_ON} from '../words/endings';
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

interface Endings {
  list: WordList<{mood: Mood; runsOn: boolean}>;
  /** The mood of the base with no ending, where it can stand so. */
  alone: Mood | undefined;
}

/** A verb read as far as `end`, waiting for a helper or an ending. */
export interface Inflection {
  end: number;
  base: Base;
  helpers: number;
  /** Has 주다 among its helpers. */
  favour: boolean;
}

export type OnEnding = (
  inflection: Inflection,
  end: number,
  mood: Mood,
) => void;

const MOST_HELPERS = 4;
/** Bases whose endings are words of their own: 먹을 거야, 추가 완료. */
const SPACED_BASES: readonly Base[] = ['future', 'perfect', 'noun'];

function formsOf<T>(entries: [string, T][]): [string, Form<T>][] {
  return entries.flatMap(([entry, meaning]) =>
    basesOf(entry).map(([word, base]): [string, Form<T>] => [
      word,
      {base, meaning},
    ]),
  );
}

const NOUNS = entriesOf(VERBAL_NOUNS);

export const ROOTS = new WordList<Form<Sense>>([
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

/** What may come between a base and its ending: a helper, 시, or a second 었. */
const SEQUELS: Partial<Record<Base, WordList<Form<string>>>> = {
  infinitive: new WordList(formsOf(entriesOf(HELPER_VERBS))),
  open: new WordList(formsOf([['시다', 'plain']])),
  past: new WordList(
    formsOf([['어다', 'plain']]).filter(([, {base}]) => base === 'past'),
  ),
};

const ENDINGS_BY_BASE = new Map(
  Object.entries(ENDINGS).map(([base, groups]): [string, Endings] => {
    const entries = entriesOf(groups);
    const list = new WordList(
      entries.map(([word, mood]) => [
        word.replace('…', ''),
        {mood, runsOn: word.endsWith('…')},
      ]),
    );
    return [base, {list, alone: entries.find(([word]) => word === '_')?.[1]}];
  }),
);

/** After a space, one syllable is a word of its own: 파 다 썼어. */
function mayEndAt(
  text: string,
  {end, base}: Inflection,
  endingEnd: number,
): boolean {
  const isLong = endingEnd - end > 2 && base !== 'stem' && base !== 'open';
  return text.charAt(end) !== ' ' || isLong || SPACED_BASES.includes(base);
}

function finish(
  text: string,
  inflection: Inflection,
  end: number,
  mood: Mood,
  onEnding: OnEnding,
): void {
  onEnding(inflection, end, mood);
  if (mood === 'done' && POLITE_TAILS.has(text.charAt(end))) {
    onEnding(inflection, end + 1, mood);
  }
}

/** Calls back with each way that the verb could end, through any helpers. */
export function inflect(
  text: string,
  inflection: Inflection,
  onEnding: OnEnding,
): void {
  const {end, base, helpers, favour} = inflection;
  const endings = ENDINGS_BY_BASE.get(base);
  if (helpers < MOST_HELPERS) {
    SEQUELS[base]?.allAt(text, end).forEach(sequel =>
      inflect(
        text,
        {
          end: sequel.end,
          base: sequel.value.base,
          helpers: helpers + 1,
          favour: favour || sequel.value.meaning === 'favour',
        },
        onEnding,
      ),
    );
  }
  endings?.list.allAt(text, end).forEach(ending => {
    if (mayEndAt(text, inflection, ending.end)) {
      const last =
        (ending.value.runsOn && matchAt(RUN_ON, text, ending.end)?.end) ||
        ending.end;
      // 굳지 않는 떡, 먹어야 하는 거.
      const describes =
        last > ending.end && '는은'.includes(text.charAt(last - 1));
      finish(
        text,
        inflection,
        last,
        describes ? 'describing' : ending.value.mood,
        onEnding,
      );
    }
  });
  if (endings?.alone) {
    finish(text, inflection, end, endings.alone, onEnding);
  }
}
