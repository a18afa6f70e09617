import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {ChatMessage} from '../../types/chat';
import type {Instant} from '../../types/time';
import {dayOf} from '../../utils/days';
import {AppBubble} from './AppBubble';
import {DaySeparator} from './DaySeparator';
import {UserBubble} from './UserBubble';

interface Props {
  message: ChatMessage;
  /** When the message before it was sent, if there is one. */
  previousAt: Instant | undefined;
  live: boolean;
  undoId: string | null;
}

function Row({message, previousAt, live, undoId}: Props): ReactElement {
  const day = dayOf(message.createdAt);
  const startsDay = previousAt === undefined || dayOf(previousAt) !== day;
  return (
    <View>
      {startsDay && <DaySeparator day={day} />}
      {message.role === 'user' ? (
        <UserBubble text={message.text} sentAt={message.createdAt} />
      ) : (
        <AppBubble message={message} live={live} undoId={undoId} />
      )}
    </View>
  );
}

export const MessageRow = memo(Row);
