import type {Command} from '../../types/command';
import type {Draft, DraftCommand, Option, Question} from '../../types/dialogue';
import {normalizeName} from '../../utils/names';
import type {Reading, Signal} from '../parser/reading';
import {unitOf} from './actions/slots';
import {isSameName} from './corrections';

type Patch = Partial<DraftCommand>;

/** One answer about a place or a date goes for each command that shares the doubt. */
function sharesDoubt(
  {doubt, draft, index}: Question,
  command: DraftCommand,
): boolean {
  const asked = draft.commands[index];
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
}

function patched(question: Question, patch: Patch): Draft {
  const {draft, doubt} = question;
  const commands = draft.commands.map(command => {
    if (!sharesDoubt(question, command)) {
      return command;
    }
    // Once a lot is chosen, an edit's name would be read as a new name.
    const name =
      patch.lotIds && !command.lotIds && command.action === 'edit'
        ? null
        : command.name;
    return {...command, name, ...patch};
  });
  return {...draft, commands, unread: doubt === 'unread' ? [] : draft.unread};
}

function optionFor(
  {options, doubt}: Question,
  signal: Signal | null,
): Option | undefined {
  if (signal?.kind === 'pick') {
    const choices = options.filter(({patch}) => !patch.everyLot);
    return choices[signal.index < 0 ? choices.length - 1 : signal.index];
  }
  const isOffer = options.length === 1 && doubt !== 'place';
  return signal?.kind === 'yes' && isOffer ? options[0] : undefined;
}

function signalPatch(
  question: Question,
  signal: Signal | null,
): Patch | undefined {
  const replies: Partial<Record<string, Patch>> = {
    'newPlace yes': {createsPlace: true},
    'newPlace no': {place: null},
    'unread yes': {},
    'date none': {date: null},
    'date no': {date: null},
  };
  return (
    replies[`${question.doubt} ${signal?.kind}`] ??
    optionFor(question, signal)?.patch
  );
}

function amountPatch(
  {doubt, unit}: Question,
  asked: DraftCommand,
  {amount}: Command,
): Patch {
  if (amount?.kind !== 'exact') {
    return amount ? {amount} : {};
  }

  const withUnit = {
    ...amount,
    unit: amount.unit ?? unit ?? unitOf(asked.amount),
  };
  return doubt === 'packSize' ? {packSize: withUnit} : {amount: withUnit};
}

/** What an answer brings, whether or not it was asked for. */
function slotPatch(
  question: Question,
  asked: DraftCommand,
  said: Command,
): Patch {
  const {size, date} = said;
  const place = said.place ?? said.from;
  const goesThere =
    question.doubt !== 'whichPlace' &&
    (asked.action === 'add' ||
      (said.place !== null && /^(?:move|edit)$/.test(asked.action)));
  return {
    ...amountPatch(question, asked, said),
    ...(size ? {size} : {}),
    ...(date
      ? {date: {...date, kind: date.kind ?? asked.date?.kind ?? null}}
      : {}),
    ...(place
      ? goesThere
        ? {place, createsPlace: false}
        : {from: place}
      : {}),
  };
}

/** `서울` picks 서울우유, when no other option has it in its name. */
function optionNamed({options}: Question, name: string): Option | undefined {
  const wanted = normalizeName(name);
  const nameOf = ({label}: Option): string =>
    normalizeName(label.split(' · ')[0] ?? '');
  const exact = options.filter(option => nameOf(option) === wanted);
  const [only, other] =
    exact.length > 0
      ? exact
      : options.filter(option => nameOf(option).includes(wanted));
  return other ? undefined : only;
}

/** What a name in the answer settles; undefined when it starts something else. */
function namePatch(
  question: Question,
  asked: DraftCommand,
  said: Command,
  reading: Reading,
): Patch | undefined {
  const {name, amount, place, action} = said;
  if (name === null) {
    return {};
  }
  const isBare = action === 'mention' && !amount && !place && !said.date;
  const isOtherAdd =
    place &&
    (asked.place
      ? place.id !== asked.place.id || (amount && asked.amount)
      : amount && asked.amount);
  switch (question.doubt) {
    case 'name':
    case 'nameTooLong':
      return isOtherAdd ? undefined : {name};
    case 'nearName':
    case 'whichLot': {
      const option =
        action === 'mention' && place && amount
          ? undefined
          : optionNamed(question, name);
      return (
        option?.patch ??
        (isBare && question.doubt === 'nearName' ? {name} : undefined)
      );
    }
    default:
      if (isSameName(reading.rejectedName, asked.name)) {
        return {name};
      }
      return isBare && question.doubt === 'place'
        ? {place: {id: null, name}}
        : undefined;
  }
}

function fitsAction(asked: DraftCommand, {action, name}: Command): boolean {
  const stores = /^(?:add|move|edit)$/;
  return (
    action === 'mention' ||
    action === asked.action ||
    (name === null &&
      stores.test(action) &&
      (action === 'edit' || stores.test(asked.action)))
  );
}

/** `우유는 냉장고, 만두는 냉동실`: each part names the item it is about. */
function answerByName(question: Question, reading: Reading): Draft | null {
  const {draft} = question;
  const answerFor = (asked: DraftCommand): Command | undefined =>
    reading.commands.find(
      said => isSameName(said.name, asked.name) && fitsAction(asked, said),
    );
  const buysMore = (said: Command): boolean =>
    question.doubt === 'place' &&
    !said.place &&
    said.amount !== null &&
    !reading.correcting;
  const answers = draft.commands.map(answerFor);
  if (
    !reading.commands.every(said => answers.includes(said) && !buysMore(said))
  ) {
    return null;
  }
  const commands = draft.commands.map((asked, index) => {
    const said = answers[index];
    // Saying the command again is not saying what a pack holds.
    const about =
      said?.action === 'mention' || question.doubt !== 'packSize'
        ? question
        : {...question, doubt: 'amount' as const};
    return said ? {...asked, ...slotPatch(about, asked, said)} : asked;
  });
  return {...draft, commands};
}

/** The open draft with the message's answer in it, or null if it is no answer. */
export function answerOf(
  question: Question,
  message: string,
  reading: Reading,
): Draft | null {
  const chosen = question.options.find(({say}) => isSameName(say, message));
  const asked = question.draft.commands[question.index];
  if (chosen || !asked) {
    return chosen ? patched(question, chosen.patch) : null;
  }
  const bySignal = signalPatch(question, reading.signal);
  const [said, another] = reading.commands;
  if (!said) {
    return bySignal ? patched(question, bySignal) : null;
  }
  const withUnread = (draft: Draft): Draft => ({
    ...draft,
    unread: [...draft.unread, ...reading.unread],
  });
  const byName = answerByName(question, reading);
  if (byName) {
    return withUnread(byName);
  }
  const named =
    !another && fitsAction(asked, said)
      ? namePatch(question, asked, said, reading)
      : undefined;
  if (!named) {
    return null;
  }
  const takesAll = question.doubt === 'whichLot' && said.amount?.kind === 'all';
  const every = takesAll
    ? question.options.find(({patch}) => patch.everyLot)?.patch
    : undefined;
  const isShared =
    question.draft.commands.filter(it => sharesDoubt(question, it)).length > 1;
  // `둘 다 냉장고` says where, and not how many.
  const slots = slotPatch(
    question,
    asked,
    every || (said.amount?.kind === 'all' && asked.action === 'add')
      ? {...said, amount: null}
      : said,
  );
  const draft = withUnread(
    patched(question, {...bySignal, ...slots, ...named, ...every}),
  );
  const keepsDoubt = question.doubt === 'unread' && !bySignal;
  const overwrites =
    isShared && slots.amount && question.draft.commands.some(it => it.amount);
  return keepsDoubt || overwrites
    ? {...draft, unread: overwrites ? [message] : question.draft.unread}
    : draft;
}
