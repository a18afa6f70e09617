import type {InterfaceText} from '../../constants/text';
import type {ChatMessage} from '../../types/chat';
import type {Clock} from '../../types/time';
import type {OnDeviceParser} from '../parser/model';
import type {Store} from '../storage/store';

export interface ChatService {
  /**
   * Resolves to the reply once it is saved; messages are handled in order.
   * When it rejects, with a `Refusal` or a fault, nothing was saved.
   */
  send(text: string): Promise<ChatMessage>;
  /** The Undo chip: reverses the card's change and says so in the chat. */
  undo(changeId: string): Promise<ChatMessage>;
}

export interface ChatParts {
  store: Store;
  clock: Clock;
  model: OnDeviceParser | null;
  text: () => InterfaceText;
}

export function createChatService(_parts: ChatParts): ChatService {
  const unbuilt = (): Promise<never> =>
    Promise.reject(new Error('The parser is not built yet'));
  return {send: unbuilt, undo: unbuilt};
}
