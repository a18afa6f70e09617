import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {TOUCH_TARGET} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import type {ChatMessage, Reply} from '../../types/chat';
import {useChatActions} from './ChatActions';
import {ReplyBody} from './ReplyBody';
import {SentTime} from './SentTime';
import {useBubbleStyles} from './useBubbleStyles';

interface Props {
  message: ChatMessage;
  live: boolean;
  /** The card's change, while it can be undone. */
  undoId: string | null;
}

function showsLots(reply: Reply, live: boolean): boolean {
  if (reply.kind === 'ask') {
    return live;
  }
  return (reply.kind === 'saved' ? reply.lines : reply.lots).length > 0;
}

export function AppBubble({message, live, undoId}: Props): ReactElement {
  const {bubble, app, wide} = useBubbleStyles();
  const {chat, common} = useText();
  const {report, undo} = useChatActions();
  const {reply} = message;
  const hasBody = reply !== null && showsLots(reply, live);

  return (
    // Not one accessible element, which would hide the cards and chips in it.
    <Pressable
      testID="app-bubble"
      accessible={false}
      tabIndex={-1}
      onLongPress={() => report(message)}
      style={[bubble, app, hasBody && wide]}>
      <AppText
        accessible
        accessibilityActions={[{name: 'report', label: chat.report.action}]}
        onAccessibilityAction={() => report(message)}>
        {message.text}
      </AppText>
      {hasBody && <ReplyBody message={message} reply={reply} live={live} />}
      <View
        style={[styles.footer, live && reply?.kind === 'saved' && styles.held]}>
        {undoId !== null && (
          <Chip icon="undo" label={common.undo} onPress={() => undo(undoId)} />
        )}
        <SentTime at={message.createdAt} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end'},
  // Keeps Undo's room, so that the chips above stay under the finger when it goes.
  held: {minHeight: TOUCH_TARGET, alignContent: 'flex-end'},
});
