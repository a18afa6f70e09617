import {MEASURES} from '../../constants/units';
import type {Command} from '../../types/command';
import type {Doubt, DraftCommand, Option, Question} from '../../types/dialogue';
import {isSameName, normalizeName} from '../../utils/names';
import type {Signal} from '../parser/reading';
import {unitOf} from './actions/slots';

/** What an answer settles about a command of the draft. */
export type Patch = Partial<DraftCommand>;

const SMALLEST_GRAMS = 5000;

const SIGNAL_PATCHES: Partial<
  Record<Doubt, Partial<Record<Signal['kind'], Patch>>>
> = {
  newPlace: {yes: {createsPlace: true}, no: {place: null}},
  date: {none: {date: null}, no: {date: null}},
  unread: {yes: {}},
};

/** 응, 아니, 없음, 첫 번째. */
export function signalPatch(
  {doubt, options}: Question,
  signal: Signal | null,
): Patch | undefined {
  if (signal?.kind === 'pick') {
    const choices = options.filter(({patch}) => !patch.everyLot);
    return choices[signal.index < 0 ? choices.length - 1 : signal.index]?.patch;
  }
  const acceptsOffer =
    signal?.kind === 'yes' && options.length === 1 && doubt !== 'place';
  return acceptsOffer
    ? options[0]?.patch
    : signal
      ? SIGNAL_PATCHES[doubt]?.[signal.kind]
      : undefined;
}

function amountPatch(
  {doubt, unit}: Question,
  asked: DraftCommand,
  {action, name, amount}: Command,
): Patch {
  if (amount?.kind !== 'exact') {
    return amount ? {amount} : {};
  }
  // Nobody means 300 kilos.
  const small =
    amount.quantity >= SMALLEST_GRAMS
      ? MEASURES.get(unit ?? '')?.base
      : undefined;
  const withUnit = {
    ...amount,
    unit: amount.unit ?? small ?? unit ?? unitOf(asked.amount),
  };
  // Saying the whole command again is not saying what a pack holds.
  const isRepeat = name !== null && action !== 'mention';
  return doubt === 'packSize' && !isRepeat
    ? {packSize: withUnit}
    : {amount: withUnit};
}

function placePatch(
  {doubt}: Question,
  {action}: DraftCommand,
  {place, from}: Command,
): Patch {
  const said = place ?? from;
  if (!said) {
    return {};
  }
  const goesThere =
    action === 'add' ||
    (place !== null && (action === 'move' || action === 'edit'));
  return goesThere && doubt !== 'whichPlace'
    ? {place: said, createsPlace: false}
    : {from: said};
}

/** `200g 남았어` to "how much did you eat", or `옮긴 거야` to "new or moved". */
function actionPatch({doubt}: Question, {action}: Command): Patch {
  if (doubt === 'newOrMoved' && (action === 'add' || action === 'move')) {
    return {action, mayBeMove: false};
  }
  return action === 'recount' ? {action} : {};
}

/** The amount, place and date that an answer brings, whether or not they were asked for. */
export function slotPatch(
  question: Question,
  asked: DraftCommand,
  said: Command,
): Patch {
  const {size, date} = said;
  return {
    ...amountPatch(question, asked, said),
    ...placePatch(question, asked, said),
    ...actionPatch(question, said),
    ...(size ? {size} : {}),
    ...(date
      ? {date: {...date, kind: date.kind ?? asked.date?.kind ?? null}}
      : {}),
  };
}

/** `서울` picks 서울우유, when no other option has it in its name. */
function optionNamed(options: Option[], name: string): Option | undefined {
  const exact = options.filter(option => isSameName(option.name, name));
  const [only, other] =
    exact.length > 0
      ? exact
      : options.filter(option =>
          normalizeName(option.name ?? '').includes(normalizeName(name)),
        );
  return other ? undefined : only;
}

/** Asked for a name, a message with its own place and amount is about something else. */
function isAnotherAdd(asked: DraftCommand, {place, amount}: Command): boolean {
  return (
    place !== null &&
    ((asked.place !== null && place.id !== asked.place.id) ||
      (amount !== null && asked.amount !== null))
  );
}

/** What a name in the answer settles; undefined when it starts something else. */
export function namePatch(
  {doubt, options}: Question,
  asked: DraftCommand,
  said: Command,
  rejectedName: string | null,
): Patch | undefined {
  const {action, name, amount, place, date} = said;
  if (name === null) {
    return {};
  }
  const isBare = action === 'mention' && !amount && !place && !date;
  switch (doubt) {
    case 'name':
    case 'nameTooLong':
      return isAnotherAdd(asked, said) ? undefined : {name};
    case 'nearName':
    case 'whichLot': {
      const isAdd = action === 'mention' && place && amount;
      const chosen = isAdd ? undefined : optionNamed(options, name);
      return (
        chosen?.patch ?? (isBare && doubt === 'nearName' ? {name} : undefined)
      );
    }
    default:
      if (isSameName(rejectedName, asked.name)) {
        return {name};
      }
      return undefined;
  }
}
