import type {InterfaceText} from '../../constants/text';
import type {CardLine, Chip} from '../../types/chat';
import type {DraftCommand} from '../../types/dialogue';
import type {Item, Place, Revision, StockChange} from '../../types/stock';
import {placeLabel} from '../../utils/labels';
import {quantityLabel} from '../../utils/quantity';
import type {Done} from './actions/outcome';
import {placeOf, placeWord, viewOf} from './lotView';
import type {Turn} from './turn';

/** A command with what came of it. */
export type Step = Done & {command: DraftCommand};

const MENTIONED_LOTS = 3;

export function dateChips(text: InterfaceText, name: string = ''): Chip[] {
  const {tomorrow, threeDays, week, month} = text.replies.chips;
  const phrases = [
    [tomorrow, '내일까지'],
    [threeDays, '3일 뒤까지'],
    [week, '일주일 뒤까지'],
    [month, '한 달 뒤까지'],
  ];
  return phrases.map(([label = '', phrase]) => ({
    label,
    say: `${name} ${phrase}`.trim(),
  }));
}

function notesFor(
  turn: Turn,
  {before, after}: Revision<Item>,
  step: Step | undefined,
  change: StockChange,
): string[] {
  const {state, today, text} = turn;
  const {notes} = text.replies;
  const others =
    after && step?.command.action === 'add'
      ? state.items.filter(it => it.normalizedName === after.normalizedName)
      : [];
  const lots = others
    .slice(0, MENTIONED_LOTS)
    .map(
      lot =>
        `${placeLabel(placeOf(lot.placeId, state.places), text)} ${quantityLabel(lot.quantity, lot.unit)}`,
    );
  const created = change.places.find(
    it => !it.before && it.after?.id === after?.placeId,
  )?.after;
  const short =
    step?.lotIds[step.lotIds.length - 1] === after?.id
      ? step?.onlyRemained
      : undefined;
  const isNewDate =
    step && after?.date && after.date !== before?.date && step.command.date;
  return [
    ...(isNewDate && (after.date ?? today) < today ? [notes.datePassed] : []),
    ...(short
      ? [notes.onlyRemained(quantityLabel(short.quantity, short.unit))]
      : []),
    ...(created ? [notes.newPlace(created.name)] : []),
    ...(lots.length > 0
      ? [
          notes.otherLots(
            lots.join(', ') + (others.length > lots.length ? '…' : ''),
          ),
        ]
      : []),
  ];
}

function chipsFor(
  turn: Turn,
  after: Item | null,
  step: Step | undefined,
  isAlone: boolean,
): Chip[] {
  const {state, text} = turn;
  if (!after || !step) {
    return [];
  }
  if (step.command.action === 'add') {
    return after.date
      ? []
      : dateChips(text, isAlone && !state.dialogue.question ? '' : after.name);
  }
  const lotWords = `${placeWord(placeOf(after.placeId, state.places))}에 있는 ${after.name}`;
  if (
    step.command.action === 'move' &&
    after.placeId === 'freezer' &&
    after.date &&
    !step.command.date
  ) {
    return [
      {
        label: text.replies.chips.keepLonger,
        say: `${lotWords} 날짜 한 달 뒤로 바꿔줘`,
      },
    ];
  }
  // A chip says 다, which is every lot, so it is not for one that was picked out.
  const hasMore =
    step.tookDefault &&
    !step.command.date &&
    !step.command.lotIds &&
    (after.quantity > 0 ||
      state.items.some(
        it =>
          it.normalizedName === after.normalizedName &&
          it.placeId === after.placeId &&
          !step.lotIds.includes(it.id),
      ));
  const verb = step.command.action === 'discard' ? '버렸어' : '썼어';
  const say = `${lotWords} 다 ${verb}`;
  return hasMore ? [{label: text.replies.chips.restToo, say}] : [];
}

/** One line for each lot that the change touches. */
export function cardLines(
  turn: Turn,
  change: StockChange,
  steps: readonly Step[],
): CardLine[] {
  const places: Place[] = [
    ...change.places.flatMap(({before, after}) => after ?? before ?? []),
    ...turn.state.places,
  ];
  return change.items.map((revision, index) => {
    const {before, after} = revision;
    const step = steps.find(({lotIds}) => after && lotIds.includes(after.id));
    // The part split off by a move is shown as having come from its old place.
    const source =
      step?.command.action === 'move' && after && !before
        ? change.items[index - 1]?.before
        : null;
    const shown =
      source && after ? {...after, placeId: source.placeId} : before;
    return {
      before: shown && viewOf(shown, places),
      after: after && viewOf(after, places),
      notes: notesFor(turn, revision, step, change),
      chips: chipsFor(turn, after, step, change.items.length === 1),
    };
  });
}
