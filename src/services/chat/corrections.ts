import type {Action, Command} from '../../types/command';
import type {Draft, DraftCommand, LastCard} from '../../types/dialogue';
import {isSameName} from '../../utils/names';
import type {Reading} from '../parser/reading';
import type {Turn} from './turn';

/** A message about the last card. */
interface Correction {
  card: LastCard;
  /** The card's commands that it is about. */
  targets: DraftCommand[];
  said: Command;
  /** The 배 of `사과 말고 배`. */
  newName: string | null;
  reading: Reading;
}

const isTake = (action: Action): boolean =>
  action === 'use' || action === 'discard';
const isNeutral = (action: Action): boolean =>
  action === 'mention' || action === 'edit';

/** A bare place word or number is no correction: it needs 아니, 이야, 는, 바꿔 or a date. */
function soundsLikeCorrection(
  {correcting, stating, rejectedName}: Reading,
  said: Command,
): boolean {
  const {action, name, amount, place, from, date} = said;
  if (action !== 'mention') {
    // `배는 냉동실에 넣었어`, of a 배 on the card.
    const restatesPlace =
      action === 'add' && stating && name !== null && place !== null && !amount;
    return (
      correcting ||
      restatesPlace ||
      (name === null && (action === 'edit' || action === 'move'))
    );
  }
  const bringsSomething = Boolean(
    (rejectedName && name) || amount || place || from || date,
  );
  return (
    bringsSomething &&
    (correcting || stating || (date !== null && !amount && !place))
  );
}

function nameOnCard(
  {state}: Turn,
  {action, name, lotIds}: DraftCommand,
): string | null {
  return action === 'add'
    ? (state.items.find(({id}) => id === lotIds?.[0])?.name ?? null)
    : name;
}

/** An add is put right by editing the lots it made. A new place goes for all of them. */
function editAdded({
  card,
  targets,
  said,
  newName,
  reading,
}: Correction): Draft | null {
  const {action, amount, date} = said;
  if (!(
    isNeutral(action) ||
    action === 'add' ||
    (action === 'move' && !amount)
  )) {
    return null;
  }
  const lotIds = targets.flatMap(it => it.lotIds ?? []);
  const everyLot = !newName && !amount && !date;
  const command: DraftCommand = {
    ...said,
    action: 'edit',
    name: newName,
    from: null,
    lotIds,
    everyLot,
  };
  return {
    commands: [command],
    unread: reading.unread,
    corrects: {card, redo: false},
  };
}

/** Anything else is taken back, and done again as amended. */
function redo(
  {card, said, newName, reading}: Correction,
  target: DraftCommand,
): Draft | null {
  const swapsVerb = isTake(said.action) && isTake(target.action);
  const setsFields = target.action === 'move' || target.action === 'edit';
  if (
    !(isNeutral(said.action) || swapsVerb || said.action === target.action) ||
    (said.date && !setsFields)
  ) {
    return null;
  }
  const amended: DraftCommand = {
    ...target,
    ...(newName ? {name: newName, lotIds: undefined} : {}),
    action: swapsVerb ? said.action : target.action,
    amount: said.amount ?? target.amount,
    size: said.size ?? target.size,
    date: said.date ?? target.date,
    place: setsFields ? (said.place ?? target.place) : null,
    from: said.from ?? (setsFields ? null : said.place) ?? target.from,
  };
  const again = (command: DraftCommand): DraftCommand =>
    command.action === 'add' ? {...command, lotIds: undefined} : command;
  const commands = card.commands.map(it =>
    it === target ? amended : again(it),
  );
  return {commands, unread: reading.unread, corrects: {card, redo: true}};
}

/** The draft that sets the last card right, when the message is about that card. */
export function correctionOf(turn: Turn, reading: Reading): Draft | null {
  const card = turn.state.dialogue.lastCard;
  const {commands, rejectedName, correcting, unread} = reading;
  const [said, another] = commands;
  if (
    card?.day !== turn.today ||
    !said ||
    another ||
    !soundsLikeCorrection(reading, said)
  ) {
    return null;
  }
  const about = rejectedName ?? said.name;
  const targets = card.commands.filter(
    it => about === null || isSameName(nameOnCard(turn, it), about),
  );
  const correction: Correction = {
    card,
    targets,
    said,
    newName: rejectedName ? said.name : null,
    reading,
  };
  const [target, other] = targets;
  if (target && targets.every(({action}) => action === 'add')) {
    return editAdded(correction);
  }
  // With no 아니, `우유는 내일까지야` and `냉장고로 옮겨줘` are further steps.
  if (!target || other || (!correcting && said.name !== null)) {
    return null;
  }
  return !correcting && said.action === 'move'
    ? {commands: [{...said, name: target.name}], unread, corrects: null}
    : redo(correction, target);
}
