import type {Action, Command} from '../../types/command';
import type {Doubt, Draft, DraftCommand, Question} from '../../types/dialogue';
import {isSameName} from '../../utils/names';
import type {Reading} from '../parser/reading';
import {namePatch, type Patch, signalPatch, slotPatch} from './patches';

const PLACING: readonly Action[] = ['add', 'move', 'edit'];

/** One answer about a place or a date goes for each command that shares the doubt. */
function sharingDoubt({doubt, draft, index}: Question): DraftCommand[] {
  const asked = draft.commands[index];
  return draft.commands.filter(command => {
    switch (doubt) {
      case 'place':
        return (
          command === asked ||
          (command.action === asked?.action && command.place === null)
        );
      case 'newPlace':
        return isSameName(command.place?.name, asked?.place?.name);
      case 'date':
        return (
          command.date?.day === null && command.date.text === asked?.date?.text
        );
      default:
        return command === asked;
    }
  });
}

function patched(question: Question, patch: Patch): Draft {
  const {draft} = question;
  const sharing = sharingDoubt(question);
  const commands = draft.commands.map(command => {
    // Once a lot is chosen, an edit's name would be read as a new name.
    const losesName =
      command.action === 'edit' && patch.lotIds && !command.lotIds;
    return sharing.includes(command)
      ? {...command, name: losesName ? null : command.name, ...patch}
      : command;
  });
  return {...draft, commands};
}

/** `냉동실에 넣어줘` can answer for an add or a move, and `3개로 바꿔줘` for anything. */
function fitsAction(asked: DraftCommand, {action, name}: Command): boolean {
  const onlyFills =
    name === null &&
    (action === 'edit' ||
      (PLACING.includes(action) && PLACING.includes(asked.action)));
  // Asked how much was eaten, `200g 남았어` says the same another way.
  const saysRest =
    name === null && action === 'recount' && asked.action === 'use';
  return (
    action === 'mention' || action === asked.action || onlyFills || saysRest
  );
}

/** `우유는 냉장고, 나머지는 냉동실`: each part names the item it is about. */
function answerByName(
  question: Question,
  {commands, correcting}: Reading,
): Draft | null {
  const {draft, doubt} = question;
  const rest =
    commands.length > 1
      ? commands.find(({name, amount}) => !name && amount?.kind === 'all')
      : undefined;
  const answers = draft.commands.map(
    asked =>
      commands.find(
        said => isSameName(said.name, asked.name) && fitsAction(asked, said),
      ) ?? (asked.place ? undefined : rest),
  );
  const buysMore = ({place, amount}: Command): boolean =>
    doubt === 'place' && !place && amount !== null && !correcting;
  if (commands.some(said => !answers.includes(said) || buysMore(said))) {
    return null;
  }
  const amended = draft.commands.map((asked, index) => {
    const said = answers[index];
    return said
      ? {
          ...asked,
          ...slotPatch(
            question,
            asked,
            said === rest ? {...said, amount: null} : said,
          ),
        }
      : asked;
  });
  return {...draft, commands: amended};
}

function answerWithSlots(
  question: Question,
  message: string,
  reading: Reading,
): Draft | null {
  const {draft, doubt, options, index} = question;
  const asked = draft.commands[index];
  const [said, another] = reading.commands;
  if (!asked || !said || another || !fitsAction(asked, said)) {
    return null;
  }
  const named = namePatch(question, asked, said, reading.rejectedName);
  // `둘 다` and `전부 냉장고` say which, and not how many.
  const saysWhich =
    said.amount?.kind === 'all' &&
    (doubt === 'whichLot' || asked.action === 'add');
  const every = saysWhich
    ? options.find(({patch}) => patch.everyLot)?.patch
    : undefined;
  const slots = slotPatch(
    question,
    asked,
    saysWhich ? {...said, amount: null} : said,
  );
  const answered =
    named &&
    patched(question, {
      ...signalPatch(question, reading.signal),
      ...slots,
      ...named,
      ...every,
    });
  // One amount for several items that had their own is put to the user.
  const overwrites =
    slots.amount &&
    sharingDoubt(question).length > 1 &&
    draft.commands.some(({amount}) => amount);
  return answered
    ? {...answered, unread: overwrites ? [message] : answered.unread}
    : null;
}

function draftAfter(
  question: Question,
  message: string,
  reading: Reading,
): Draft | null {
  if (reading.commands.length > 0) {
    return (
      answerByName(question, reading) ??
      answerWithSlots(question, message, reading)
    );
  }
  const patch = signalPatch(question, reading.signal);
  return patch ? patched(question, patch) : null;
}

/** `배는 빼줘` or `배는 취소`, of one item among several that are not saved yet. */
function withoutLine(
  {draft}: Question,
  {signal, rejectedName, commands, stockNames}: Reading,
): Draft | null {
  const [said, another] = commands;
  const takesOut =
    !another &&
    (said?.action === 'delete' ||
      (said?.action === 'use' && !said.amount && stockNames.length === 0));
  const name =
    signal?.kind === 'undo' ? rejectedName : takesOut ? said.name : null;
  const kept = draft.commands.filter(
    it => it.action !== 'add' || !isSameName(it.name, name),
  );
  return kept.length > 0 && kept.length < draft.commands.length
    ? {...draft, commands: kept}
    : null;
}

/** Whether the message gives just what was asked for, and so is not about a later card. */
export function fillsDoubt(
  {doubt}: Question,
  {commands: [said], correcting}: Reading,
): boolean {
  const slots: Partial<Record<Doubt, unknown>> = {
    date: said?.date,
    place: said?.place,
    whichPlace: said?.place,
    amount: said?.amount,
    packSize: said?.amount,
  };
  return !correcting && said?.name === null && Boolean(slots[doubt]);
}

/** The open draft with the message's answer in it, or null if it is no answer. */
export function answerOf(
  question: Question,
  message: string,
  reading: Reading,
): Draft | null {
  const chosen = question.options.find(({say}) => isSameName(say, message));
  if (chosen) {
    return patched(question, chosen.patch);
  }
  const draft =
    withoutLine(question, reading) ?? draftAfter(question, message, reading);
  const isAgreed =
    question.doubt === 'unread' && reading.signal?.kind === 'yes';
  const newlyUnread = reading.commands.length > 0 ? reading.unread : [];
  return (
    draft && {
      ...draft,
      unread: [...(isAgreed ? [] : draft.unread), ...newlyUnread],
    }
  );
}
