import type {Intent, ParseRecord} from '../../types/chat';
import type {Action, Command} from '../../types/command';
import {fromHundredths} from '../../utils/quantity';
import type {Query, Reading} from '../parser/reading';
import {dateFields, unitOf} from './actions/slots';

const INTENTS: Record<Action, Intent> = {
  add: 'add',
  use: 'use',
  discard: 'discard',
  move: 'move',
  recount: 'edit',
  edit: 'edit',
  delete: 'edit',
  mention: 'answer',
};

const EMPTY: ParseRecord = {
  intent: 'unknown',
  name: null,
  quantity: null,
  unit: null,
  place: null,
  dateText: null,
  date: null,
  dateKind: 'none',
};

export function intentOf(action: Action): Intent {
  return INTENTS[action];
}

export function queryIntent({names, urgent}: Query): Intent {
  if (urgent) {
    return 'queryUrgent';
  }
  return names.length > 0 ? 'queryLocation' : 'queryPlace';
}

function commandRecord(command: Command, intent: Intent): ParseRecord {
  const {action, name, amount, date} = command;
  const place = command.place ?? command.from;
  const fields = dateFields(date);
  return {
    intent: action === 'mention' ? intent : intentOf(action),
    name,
    quantity: amount?.kind === 'exact' ? fromHundredths(amount.quantity) : null,
    unit: unitOf(amount),
    place: place?.name ?? null,
    dateText: date?.text ?? null,
    date: fields.date,
    dateKind: fields.dateKind,
  };
}

/** What was read from the message alone, for a report. It holds no stock. */
export function recordsOf(
  {commands, query}: Reading,
  intent: Intent,
): ParseRecord[] {
  if (query) {
    const names = query.names.length > 0 ? query.names : [null];
    return names.map(name => ({
      ...EMPTY,
      intent,
      name,
      place: query.place?.name ?? null,
    }));
  }
  return commands.length > 0
    ? commands.map(it => commandRecord(it, intent))
    : [{...EMPTY, intent}];
}
