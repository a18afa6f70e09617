import type {Source} from '../tokens';
import {type Cue, CUES, NOUN_CUES, PRONOUNS} from '../words/cues';
import {ORDINALS} from '../words/numerals';
import type {Grip, Reader} from './reader';

/** The fewest letters at which a cue can be told from a name it is typed onto. */
const CLEAR_LENGTHS: Partial<Record<Cue, number>> = {
  where: 2,
  instead: 2,
  sellBy: 3,
  useBy: 3,
  madeOn: 3,
  howMuch: 3,
  urgent: 3,
};
const CLEAR_WHEN_CRAMPED: readonly Cue[] = ['when', 'and', 'what', 'checkBy'];

function gripOf({cramped}: Source, cue: Cue, letters: string): Grip {
  const isLong = letters.length > 1;
  if (letters >= 'a' && letters < '{') {
    return 0;
  }
  if (
    letters.length >= (CLEAR_LENGTHS[cue] ?? Infinity) ||
    (cramped && isLong && CLEAR_WHEN_CRAMPED.includes(cue))
  ) {
    return 2;
  }
  return isLong || cue === 'what' ? 1 : 0;
}

/** The small words that steer a sentence: 아니, 어디, 유통기한, 엄마가. */
export const cueReader: Reader = {
  initials: CUES.initials(),
  read({source, start, offer}) {
    CUES.allAt(source.text, start).forEach(({end, value: cue}) => {
      const letters = source.text.slice(start, end);
      const grip = gripOf(source, cue, letters);
      const isLong = letters.length > 1;
      const isNoun =
        (NOUN_CUES.includes(cue) && (cue !== 'soft' || isLong)) ||
        PRONOUNS.has(letters);
      // 아침에주스 is one name, unless nothing in the message is spaced.
      const afterParticle = grip === 2 || (source.cramped && isLong) ? 2 : 1;
      offer(
        {kind: 'cue', start, end, stemEnd: end, particle: null, cue},
        grip,
        grip,
        isNoun ? afterParticle : undefined,
      );
    });
  },
};

/** 첫 번째, while a question is open. */
export const pickReader: Reader = {
  initials: ORDINALS.initials(),
  read({source, start, offer}) {
    if (source.asking) {
      ORDINALS.allAt(source.text, start).forEach(({end, value: index}) =>
        offer(
          {kind: 'pick', start, end, stemEnd: end, particle: null, index},
          0,
          2,
          1,
        ),
      );
    }
  },
};
