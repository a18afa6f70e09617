import {type InterfaceText, TEXT} from '../constants/text';
import type {Language, Settings} from '../types/settings';
import type {Clock} from '../types/time';
import {type ChatService, createChatService} from './chat/chatService';
import type {OnDeviceParser} from './parser/model';
import {createStockService, type StockService} from './stock/stockService';
import type {SqlDriver} from './storage/driver';
import {openRepository} from './storage/sqlRepository';
import {openStore, type Store} from './storage/store';

export interface CoreParts {
  driver: SqlDriver;
  clock: Clock;
  phoneLanguage: Language;
  model: OnDeviceParser | null;
}

/** The services that need no phone. Replay and benchmarks run on these alone. */
export interface Core {
  clock: Clock;
  store: Store;
  stock: StockService;
  chat: ChatService;
  language(): Language;
  text(): InterfaceText;
  changeSettings(patch: Partial<Settings>): Promise<void>;
}

export async function openCore(parts: CoreParts): Promise<Core> {
  const {driver, clock, phoneLanguage, model} = parts;
  const store = await openStore(await openRepository(driver), clock);
  const language = (): Language =>
    store.get().settings.language ?? phoneLanguage;
  const text = (): InterfaceText => TEXT[language()];
  return {
    clock,
    store,
    stock: createStockService(store, clock),
    chat: createChatService({store, clock, model, text}),
    language,
    text,
    async changeSettings(patch) {
      await store.commit(({settings}) => ({settings: {...settings, ...patch}}));
    },
  };
}
