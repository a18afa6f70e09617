import type {InterfaceText} from '../../constants/text';
import type {ChatMessage, DraftLine, LotView} from '../../types/chat';
import type {Day} from '../../types/time';
import {dateLabel, placeLabel} from '../../utils/labels';
import {quantityLabel} from '../../utils/quantity';

export interface Fact {
  value: string;
  /** Set only when the message changed it. */
  was?: string;
}

/** A lot in words. What is unknown, or has nothing to say, is left out. */
export interface LotFacts {
  name: Fact;
  quantity?: Fact;
  place?: Fact;
  date?: Fact;
  memo?: Fact;
}

type Lot = DraftLine & Partial<Pick<LotView, 'memo'>>;

export function lotFacts(
  lot: Lot,
  before: Lot | null,
  today: Day,
  text: InterfaceText,
): LotFacts {
  function fact(word: (of: Lot) => string): Fact {
    const value = word(lot);
    const was = before ? word(before) : value;
    return was === value ? {value} : {value, was};
  }
  function optional(
    none: string,
    word: (of: Lot) => string | null | undefined,
  ): Fact | undefined {
    const isEmpty = !word(lot) && !(before && word(before));
    return isEmpty ? undefined : fact(of => word(of) || none);
  }

  const {chat, item, stock} = text;
  return {
    name: fact(({name}) => name ?? chat.unnamed),
    quantity: optional('', ({quantity, unit}) =>
      quantity === null ? null : quantityLabel(quantity, unit ?? ''),
    ),
    place: optional('', ({place}) => place && placeLabel(place, text)),
    date: optional(
      stock.dateKinds.none,
      ({date, dateKind}) => date && dateLabel(dateKind, date, today, text),
    ),
    memo: optional(item.detail.noMemo, ({memo}) => memo),
  };
}

/** A card's name: the words on it, in their order, so that voice control finds it. */
export function cardLabel(
  {name, quantity, place, date, memo}: LotFacts,
  badge: string | null,
  remarks: string[],
): string {
  const shown = (fact: Fact | undefined): string | undefined =>
    fact?.was === undefined ? fact?.value : `${fact.was} → ${fact.value}`;
  return [
    ...[name, quantity, place].map(shown),
    badge,
    ...[date, memo].map(shown),
    ...remarks,
  ]
    .filter(Boolean)
    .join(', ');
}

function spokenFacts(facts: LotFacts, {chat}: InterfaceText): string {
  const {name, quantity, place, date, memo} = facts;
  return [name, quantity, place, date, memo]
    .flatMap(fact => fact ?? [])
    .map(({value, was}) =>
      was === undefined ? value : chat.changed(was, value),
    )
    .join(', ');
}

/** A reply as a screen reader announces it: its sentence, then its lots. */
export function spokenReply(
  {text: sentence, reply}: ChatMessage,
  today: Day,
  text: InterfaceText,
): string {
  const say = (lot: Lot, before: Lot | null = null): string =>
    spokenFacts(lotFacts(lot, before, today, text), text);
  let lots: string[] = [];
  if (reply?.kind === 'saved') {
    lots = reply.lines.flatMap(({before, after}) =>
      after ? say(after, before) : [],
    );
  } else if (reply?.kind === 'answer') {
    lots = reply.lots.map(lot => say(lot));
  }
  return [sentence, ...lots].join('\n');
}
