import type {InterfaceText} from '../../constants/text';
import type {Chip, DraftLine, QuestionTopic} from '../../types/chat';
import type {Doubt, Draft, DraftCommand} from '../../types/dialogue';
import type {Doubtful} from './actions/outcome';
import {dateFields, unitOf} from './actions/slots';
import {dateChips} from './cards';
import {placeOf} from './lotView';
import {optionsFor} from './options';
import {intentOf} from './records';
import type {Response, Turn} from './turn';

export const TOPICS: Record<Doubt, QuestionTopic> = {
  name: 'name',
  nameTooLong: 'name',
  place: 'place',
  amount: 'amount',
  packSize: 'amount',
  date: 'date',
  nearName: 'which',
  whichPlace: 'which',
  whichLot: 'which',
  newOrMoved: 'which',
  newPlace: 'confirm',
  unread: 'confirm',
};

function wording(
  {doubt, lots, unit}: Doubtful,
  draft: Draft,
  command: DraftCommand,
  text: InterfaceText,
): string {
  const words = text.replies.ask;
  const name = command.name ?? lots[0]?.name ?? words.unnamed;
  switch (doubt) {
    case 'amount': {
      const {action} = command;
      const question =
        action === 'use' ||
        action === 'discard' ||
        action === 'move' ||
        action === 'recount'
          ? words.amountOf[action](name)
          : words.amount(name);
      return command.amount?.kind === 'exact' && lots.length === 0
        ? `${question} ${words.amountRange}`
        : question;
    }
    case 'packSize':
      return words.packSize(name, lots[0]?.unit ?? '', unit ?? '');
    case 'date':
      return words.date(command.date?.text ?? '');
    case 'nearName':
      return words.nearName(
        name,
        lots[0]?.name ?? '',
        new Set(lots.map(it => it.normalizedName)).size,
      );
    case 'whichPlace':
    case 'newOrMoved':
      return words[doubt](name);
    case 'newPlace':
      return words.newPlace(command.place?.name ?? '');
    case 'unread':
      return words.unread(draft.unread.join(', '));
    default:
      return words[doubt];
  }
}

/** Answers that are not a choice among options. */
function plainChips(doubt: Doubt, text: InterfaceText): Chip[] {
  const {yes, no, noDate, cancel} = text.replies.chips;
  const agree = {label: yes, say: '응'};
  const chips: Partial<Record<Doubt, Chip[]>> = {
    newPlace: [agree, {label: no, say: '아니'}],
    unread: [agree],
    date: [...dateChips(text), {label: noDate, say: '없음'}],
  };
  return [...(chips[doubt] ?? []), {label: cancel, say: '취소'}];
}

function draftLine({state}: Turn, command: DraftCommand): DraftLine {
  const {name, amount, date, lotIds} = command;
  const place = command.place ?? command.from;
  const lot =
    lotIds?.length === 1
      ? state.items.find(({id}) => id === lotIds[0])
      : undefined;
  return {
    name: name ?? lot?.name ?? null,
    quantity:
      amount?.kind === 'exact' && Number.isFinite(amount.quantity)
        ? amount.quantity
        : null,
    unit: unitOf(amount),
    place:
      place &&
      (place.id ? placeOf(place.id, state.places) : {id: '', name: place.name}),
    ...dateFields(date),
  };
}

/** Asks about one command, and leaves the draft open. */
export function ask(
  turn: Turn,
  draft: Draft,
  doubtful: Doubtful,
  command: DraftCommand,
): Response {
  const {text, replyId} = turn;
  const {doubt, unit} = doubtful;
  const options = optionsFor(turn, doubtful, command);
  const index = draft.commands.indexOf(command);
  return {
    intent: intentOf(command.action),
    text: wording(doubtful, draft, command, text),
    reply: {
      kind: 'ask',
      about: TOPICS[doubt],
      draft: draft.commands
        .map(it => draftLine(turn, it))
        .filter(it => it.name ?? it.quantity ?? it.place ?? it.date),
      chips: [
        ...options.map(({label, say}) => ({label, say})),
        ...plainChips(doubt, text),
      ],
    },
    itemIds: [],
    dialogue: {
      question: {messageId: replyId, doubt, draft, index, unit, options},
      lastCard: null,
    },
  };
}
