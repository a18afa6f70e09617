import {Mutex} from 'async-mutex';
import {MAX_MESSAGE_LENGTH} from '../../constants/limits';
import type {InterfaceText} from '../../constants/text';
import type {ChatMessage} from '../../types/chat';
import type {Clock} from '../../types/time';
import {dayOf} from '../../utils/days';
import {newId} from '../../utils/ids';
import {characterCount} from '../../utils/names';
import {openPlaces} from '../../utils/places';
import {Refusal} from '../../utils/refusal';
import {type OnDeviceParser, readMessage} from '../parser/model';
import type {ParseContext, Reading} from '../parser/reading';
import type {Store, StoreState} from '../storage/store';
import {TOPICS} from './questions';
import {recordsOf} from './records';
import {respond} from './respond';
import type {Response, Turn} from './turn';
import {undoChange} from './undoReply';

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

interface Heard {
  message: string;
  reading: Reading;
}

function messagesOf(
  {replyId, now}: Turn,
  response: Response,
  heard: Heard | null,
): [ChatMessage[], ChatMessage] {
  const {text, intent, itemIds, reply} = response;
  const answer: ChatMessage = {
    id: replyId,
    role: 'app',
    text,
    intent,
    parsedJson: heard && JSON.stringify(recordsOf(heard.reading, intent)),
    sourceText: heard?.message ?? null,
    itemIds,
    reply,
    createdAt: now,
  };
  const said: ChatMessage[] = heard
    ? [
        {
          ...answer,
          id: newId(),
          role: 'user',
          text: heard.message,
          parsedJson: null,
          sourceText: null,
          itemIds: [],
          reply: null,
        },
      ]
    : [];
  return [[...said, answer], answer];
}

function contextOf(
  {items, places, dialogue}: StoreState,
  today: string,
): ParseContext {
  return {
    today,
    places: openPlaces(places),
    stockNames: new Set(items.map(item => item.normalizedName)),
    asking: dialogue.question && TOPICS[dialogue.question.doubt],
  };
}

export function createChatService({
  store,
  clock,
  model,
  text,
}: ChatParts): ChatService {
  const queue = new Mutex();

  async function commit(
    heard: Heard | null,
    decide: (turn: Turn) => Response,
  ): Promise<ChatMessage> {
    const {answer: saved} = await store.commit(state => {
      const now = clock();
      const turn: Turn = {
        state,
        now,
        today: dayOf(now),
        text: text(),
        replyId: newId(),
      };
      const response = decide(turn);
      const [messages, answer] = messagesOf(turn, response, heard);
      const {change, dialogue, intent} = response;
      return {change, dialogue, messages, undoable: intent !== 'undo', answer};
    });
    return saved;
  }

  return {
    send: typed =>
      queue.runExclusive(async () => {
        const message = typed.normalize('NFC').trim();
        if (characterCount(message) > MAX_MESSAGE_LENGTH) {
          throw new Refusal('messageTooLong');
        }
        const reading = await readMessage(
          message,
          contextOf(store.get(), dayOf(clock())),
          model,
        );
        return commit({message, reading}, turn =>
          respond(turn, message, reading),
        );
      }),
    undo(changeId) {
      // A message ahead in the queue may be waiting on the model.
      const tappedAt = clock();
      return queue.runExclusive(() =>
        commit(null, turn => undoChange(turn, changeId, tappedAt)),
      );
    },
  };
}
