import type {Command} from '../../types/command';
import type {Draft, DraftCommand, LastCard} from '../../types/dialogue';
import type {Revision} from '../../types/stock';
import {normalizeName} from '../../utils/names';
import type {Reading} from '../parser/reading';
import type {StockPlan} from '../stock/stockPlan';
import type {Turn} from './turn';

export function isSameName(
  a: string | null | undefined,
  b: string | null | undefined,
): boolean {
  return Boolean(a && b) && normalizeName(a ?? '') === normalizeName(b ?? '');
}

/** Each record's last revision. */
function latest<T extends {id: string}>(
  revisions: Revision<T>[],
): Map<string, T | null> {
  return new Map(
    revisions.map(({before, after}) => [(after ?? before)?.id ?? '', after]),
  );
}

/** Whether the card's lots are still as it left them, so it can be taken back. */
export function isIntact(
  {state, today}: Turn,
  {changes, day}: LastCard,
): boolean {
  const revisions = changes.flatMap(({items}) => items);
  const isOpen = (placeId: string): boolean =>
    state.places.some(it => it.id === placeId && !it.deleted);
  return (
    day === today &&
    revisions.every(({before}) => !before || isOpen(before.placeId)) &&
    [...latest(revisions)].every(([id, after]) => {
      const item = state.items.find(it => it.id === id);
      return after?.status === 'active'
        ? item?.updatedAt === after.updatedAt &&
            item.quantity === after.quantity
        : !item;
    })
  );
}

/** After `아니 3개`, the history says that three were added. */
export function amendAddEvents(plan: StockPlan, card: LastCard): void {
  const revised = plan.change().items;
  for (const event of latest(
    card.changes.flatMap(({events}) => events),
  ).values()) {
    const {before, after} =
      revised.find(it => it.after?.id === event?.itemId) ?? {};
    if (
      event?.kind === 'add' &&
      after &&
      (after.quantity !== before?.quantity || after.unit !== before.unit)
    ) {
      plan.amendEvent(event, after);
    }
  }
}

/** A bare place word or number is no correction: it needs 아니, 이야, 바꿔 or a date. */
function soundsLikeCorrection(
  {correcting, stating}: Reading,
  {action, name, amount, place, date}: Command,
): boolean {
  if (action === 'mention') {
    return correcting || stating || (date !== null && !amount && !place);
  }
  return (
    correcting || (name === null && (action === 'edit' || action === 'move'))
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

/** The draft that sets the last card right, when the message is about that card. */
export function correctionOf(turn: Turn, reading: Reading): Draft | null {
  const card = turn.state.dialogue.lastCard;
  const [said, another] = reading.commands;
  if (
    !card ||
    card.day !== turn.today ||
    !said ||
    another ||
    !soundsLikeCorrection(reading, said)
  ) {
    return null;
  }
  const {rejectedName, unread} = reading;
  const about = rejectedName ?? said.name;
  const targets = card.commands.filter(
    it => about === null || isSameName(nameOnCard(turn, it), about),
  );
  const [target] = targets;
  const name = rejectedName ? said.name : null;
  const {amount, size, date} = said;
  if (
    !target ||
    !(
      name ||
      amount ||
      said.place ||
      said.from ||
      date ||
      said.action !== 'mention'
    )
  ) {
    return null;
  }
  const isNeutral = said.action === 'mention' || said.action === 'edit';

  if (targets.every(({action}) => action === 'add')) {
    const isAboutAdd =
      isNeutral || said.action === 'add' || (said.action === 'move' && !amount);
    const lotIds = targets.flatMap(it => it.lotIds ?? []);
    const everyLot = !name && !amount && !date;
    const command: DraftCommand = {
      ...said,
      action: 'edit',
      name,
      from: null,
      lotIds,
      everyLot,
    };
    return isAboutAdd
      ? {commands: [command], unread, corrects: {card, redo: false}}
      : null;
  }

  // With no 아니, `냉장고로 옮겨줘` and `우유는 내일까지야` are further steps.
  if (!reading.correcting && (said.action === 'move' || said.name !== null)) {
    return said.name === null && targets.length === 1
      ? {commands: [{...said, name: target.name}], unread, corrects: null}
      : null;
  }
  const swapsVerb =
    /^(?:use|discard)$/.test(said.action) &&
    /^(?:use|discard)$/.test(target.action);
  const places = target.action === 'move' || target.action === 'edit';
  if (
    targets.length > 1 ||
    !(isNeutral || swapsVerb || said.action === target.action) ||
    (date && !places)
  ) {
    return null;
  }
  const amended: DraftCommand = {
    ...target,
    ...(name ? {name, lotIds: undefined} : {}),
    action: swapsVerb ? said.action : target.action,
    amount: amount ?? target.amount,
    size: size ?? target.size,
    date: date ?? target.date,
    place: places ? (said.place ?? target.place) : null,
    from: said.from ?? (places ? null : said.place) ?? target.from,
  };
  const commands = card.commands.map(it =>
    it === target
      ? amended
      : {...it, lotIds: it.action === 'add' ? undefined : it.lotIds},
  );
  return {commands, unread, corrects: {card, redo: true}};
}
