import type {Action, Command} from '../../types/command';
import type {Draft, DraftCommand, Question} from '../../types/dialogue';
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
  return action === 'mention' || action === asked.action || onlyFills;
}

/** `우유는 냉장고, 만두는 냉동실`: each part names the item it is about. */
function answerByName(
  question: Question,
  {commands, correcting}: Reading,
): Draft | null {
  const {draft, doubt} = question;
  const answers = draft.commands.map(asked =>
    commands.find(
      said => isSameName(said.name, asked.name) && fitsAction(asked, said),
    ),
  );
  const buysMore = ({place, amount}: Command): boolean =>
    doubt === 'place' && !place && amount !== null && !correcting;
  if (commands.some(said => !answers.includes(said) || buysMore(said))) {
    return null;
  }
  const amended = draft.commands.map((asked, index) => {
    const said = answers[index];
    return said ? {...asked, ...slotPatch(question, asked, said)} : asked;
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
  const draft = draftAfter(question, message, reading);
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
