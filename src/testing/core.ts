import {type Core, openCore} from '../services/core';
import type {SqlDriver, SqlRow} from '../services/storage/driver';
import {openNodeDriver} from '../services/storage/nodeDriver';
import type {Snapshot} from '../services/storage/repository';
import {ALL_TABLES} from '../services/storage/tables';
import type {ChatMessage} from '../types/chat';
import type {RefusalReason} from '../types/refusal';
import type {Item, ItemFields} from '../types/stock';
import type {Instant} from '../types/time';

/** Noon on Tuesday 2026-03-10, in whatever time zone the tests run. */
export const NOON: Instant = new Date(2026, 2, 10, 12).getTime();

export interface TestCore extends Core {
  driver: SqlDriver;
  passTime(milliseconds: number): void;
  /** Adds an item and returns it as it is in stock. */
  put(fields?: Partial<ItemFields>): Promise<Item>;
}

export function itemFields(fields: Partial<ItemFields> = {}): ItemFields {
  return {
    name: '사과',
    quantity: 200,
    unit: '개',
    placeId: 'fridge',
    dateKind: fields.date ? 'checkBy' : 'none',
    date: null,
    dateEstimated: false,
    memo: '',
    ...fields,
  };
}

export function userMessage(id: string, text: string = id): ChatMessage {
  return {
    id,
    role: 'user',
    text,
    intent: null,
    parsedJson: null,
    sourceText: null,
    itemIds: [],
    reply: null,
    createdAt: NOON,
  };
}

export async function openTestCore(
  driver: SqlDriver = openNodeDriver(),
): Promise<TestCore> {
  let now = NOON;
  const core = await openCore({
    driver,
    clock: () => now,
    phoneLanguage: 'en',
    model: null,
  });
  return {
    ...core,
    driver,
    passTime(milliseconds) {
      now += milliseconds;
    },
    async put(fields) {
      const {items} = await core.stock.add(itemFields(fields));
      return items[0]!.after!;
    },
  };
}

/** The part of the state that must survive a restart. */
export function savedState({store}: Pick<Core, 'store'>): Snapshot {
  const {items, places, messages, dialogue, settings} = store.get();
  return {items, places, messages, dialogue, settings};
}

/** Every row of every table. */
export async function dump(
  driver: SqlDriver,
): Promise<Record<string, SqlRow[]>> {
  const tables: Record<string, SqlRow[]> = {};
  for (const {name} of ALL_TABLES) {
    tables[name] = await driver.execute(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return tables;
}

export function expectRefusal(
  write: Promise<unknown>,
  reason: RefusalReason,
): Promise<void> {
  return expect(write).rejects.toMatchObject({name: 'Refusal', reason});
}
