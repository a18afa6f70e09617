import {useCallback, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import type {ChatMessage} from '../../types/chat';
import {dayOf} from '../../utils/days';
import {failureLabel} from '../../utils/labels';
import {spokenReply} from './lotFacts';

/** Most replies come sooner, and a bubble shown for less would only flicker. */
const NOTICEABLE_MS = 400;

export interface Outgoing {
  text: string;
}

interface Outbox {
  /** Messages whose reply is taking long enough to be noticed. */
  waiting: Outgoing[];
  /** Why the latest message was not saved. */
  failure: string | null;
  dismissFailure(): void;
  /** Resolves to whether the message was saved. */
  send(text: string): Promise<boolean>;
  undo(changeId: string): void;
}

export function useOutbox(): Outbox {
  const {chat, clock, text: currentText} = useServices();
  const [waiting, setWaiting] = useState<Outgoing[]>([]);
  const [failure, setFailure] = useState<string | null>(null);

  const receive = useCallback(
    (reply: Promise<ChatMessage>): Promise<boolean> => {
      setFailure(null);
      return reply.then(
        message => {
          AccessibilityInfo.announceForAccessibility(
            spokenReply(message, dayOf(clock()), currentText()),
          );
          return true;
        },
        (error: unknown) => {
          setFailure(failureLabel(error, currentText()));
          return false;
        },
      );
    },
    [clock, currentText],
  );

  const send = useCallback(
    async (text: string): Promise<boolean> => {
      const outgoing = {text};
      const timer = setTimeout(
        () => setWaiting(others => [...others, outgoing]),
        NOTICEABLE_MS,
      );
      const saved = await receive(chat.send(text));
      clearTimeout(timer);
      setWaiting(all =>
        all.includes(outgoing) ? all.filter(other => other !== outgoing) : all,
      );
      return saved;
    },
    [chat, receive],
  );

  return {
    waiting,
    failure,
    dismissFailure: () => setFailure(null),
    send,
    undo: useCallback(
      changeId => receive(chat.undo(changeId)),
      [chat, receive],
    ),
  };
}
