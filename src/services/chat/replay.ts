import type {ChatMessage, QuestionTopic, Reply} from '../../types/chat';
import type {DateKind, Item} from '../../types/stock';
import type {Day} from '../../types/time';
import {instantAt} from '../../utils/days';
import {failureLabel} from '../../utils/labels';
import {fromHundredths, toHundredths} from '../../utils/quantity';
import {Refusal} from '../../utils/refusal';
import {type Core, openCore} from '../core';
import {StockPlan} from '../stock/stockPlan';
import type {SqlDriver} from '../storage/driver';

export interface ReplayItem {
  name: string;
  quantity: number;
  unit: string;
  /** A built-in place's id, or a custom place's name. */
  place: string;
  date?: Day | null;
  dateKind?: DateKind;
  dateEstimated?: boolean;
}

export interface Conversation {
  id: string;
  today: Day;
  places?: string[];
  stock?: ReplayItem[];
  /** `wait` is the seconds that pass before the message. */
  turns: {say: string; wait?: number}[];
}

export interface PlayedTurn {
  reply: Reply['kind'];
  about?: QuestionTopic;
  items?: string[];
  text: string;
  stock: ReplayItem[];
}

const NOON = 12;

function fillStock(
  core: Core,
  {places = [], stock = []}: Conversation,
): Promise<unknown> {
  return core.store.commit(state => {
    const plan = new StockPlan(state, core.clock());
    const ids = new Map(places.map(name => [name, plan.addPlace(name).id]));
    for (const {place, quantity, ...fields} of stock) {
      plan.add({
        date: null,
        dateKind: 'none',
        dateEstimated: false,
        memo: '',
        ...fields,
        quantity: toHundredths(quantity),
        placeId: ids.get(place) ?? place,
      });
    }
    return {change: plan.change()};
  });
}

function stockOf({store}: Core): ReplayItem[] {
  const {items, places} = store.get();
  return items.map(
    ({name, quantity, unit, placeId, date, dateKind, dateEstimated}: Item) => ({
      name,
      quantity: fromHundredths(quantity),
      unit,
      place: places.find(({id}) => id === placeId)?.name ?? placeId,
      date,
      dateKind,
      dateEstimated,
    }),
  );
}

function played(core: Core, {reply, text, itemIds}: ChatMessage): PlayedTurn {
  const names = new Map(core.store.get().items.map(({id, name}) => [id, name]));
  return {
    reply: reply?.kind ?? 'declined',
    ...(reply?.kind === 'ask' ? {about: reply.about} : {}),
    ...(reply?.kind === 'answer'
      ? {items: itemIds.flatMap(id => names.get(id) ?? [])}
      : {}),
    text,
    stock: stockOf(core),
  };
}

/** Plays a conversation through the real chat, on an empty database, by the rules alone. */
export async function replay(
  conversation: Conversation,
  driver: SqlDriver,
): Promise<PlayedTurn[]> {
  let now = instantAt(conversation.today, NOON);
  const core = await openCore({
    driver,
    clock: () => now,
    phoneLanguage: 'en',
    model: null,
  });
  await fillStock(core, conversation);
  const turns: PlayedTurn[] = [];
  for (const {say, wait = 1} of conversation.turns) {
    now += wait * 1000;
    try {
      turns.push(played(core, await core.chat.send(say)));
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      turns.push({
        reply: 'declined',
        text: failureLabel(error, core.text()),
        stock: stockOf(core),
      });
    }
  }
  await core.store.close();
  return turns;
}
