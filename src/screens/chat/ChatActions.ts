import {createContext, useContext} from 'react';
import type {AnswerLink, ChatMessage} from '../../types/chat';

/** What a bubble can ask of the screen. It never changes, so bubbles can rest. */
export interface ChatActions {
  /** Sends a chip's words at once. */
  answer(text: string): void;
  /** Puts an example in the field, to be edited and sent. */
  suggest(text: string): void;
  undo(changeId: string): void;
  openItem(itemId: string): void;
  follow(link: AnswerLink): void;
  report(message: ChatMessage): void;
}

export const ChatActionsContext = createContext<ChatActions | null>(null);

export function useChatActions(): ChatActions {
  const actions = useContext(ChatActionsContext);
  if (!actions) {
    throw new Error('Bubbles belong in the chat screen');
  }
  return actions;
}
