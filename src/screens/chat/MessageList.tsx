import {
  memo,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {FlatList, type ListRenderItemInfo, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorNotice} from '../../components/ErrorNotice';
import {IconButton} from '../../components/IconButton';
import {SPACE, TOUCH_TARGET} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {paletteStyles} from '../../context/LookContext';
import {useStore} from '../../context/ServicesContext';
import {useUndoOffer} from '../../context/useUndoOffer';
import type {ChatMessage} from '../../types/chat';
import {Greeting} from './Greeting';
import {MessageRow} from './MessageRow';
import {useHistory} from './useHistory';
import type {Outgoing} from './useOutbox';
import {Waiting} from './Waiting';

/** Screens' worth of rows that stay mounted, however long the history is. */
const WINDOW_SIZE = 5;

export interface MessageListHandle {
  showLatest(): void;
}

interface Props {
  waiting: Outgoing[];
  ref: Ref<MessageListHandle>;
}

/** Inverted: the newest message is first in the data and lowest on the screen. */
function List({waiting, ref}: Props): ReactElement {
  const styles = useStyles();
  const {chat, common} = useText();
  const {messages, older, loadOlder} = useHistory();
  const {question, lastCard} = useStore(state => state.dialogue);
  const undoId = useUndoOffer()?.change.id;
  const list = useRef<FlatList<ChatMessage>>(null);
  const [farBack, setFarBack] = useState(false);

  const showLatest = (): void =>
    list.current?.scrollToOffset({offset: 0, animated: false});
  useImperativeHandle(ref, () => ({showLatest}));

  function renderRow({
    item,
    index,
  }: ListRenderItemInfo<ChatMessage>): ReactElement {
    const {id, reply} = item;
    const undoable = reply?.kind === 'saved' && reply.changeId === undoId;
    return (
      <MessageRow
        message={item}
        previousAt={messages[index + 1]?.createdAt}
        live={id === question?.messageId || id === lastCard?.messageId}
        undoId={undoable ? undoId : null}
      />
    );
  }

  const beginning = {
    none: <Greeting />,
    unloaded: null,
    failed: (
      <View style={styles.retry}>
        <ErrorNotice message={chat.historyFailed} />
        <Button kind="secondary" label={common.retry} onPress={loadOlder} />
      </View>
    ),
  }[older];

  return (
    <View role="log" aria-label={chat.conversation} style={styles.frame}>
      <FlatList
        ref={list}
        inverted
        testID="chat-list"
        data={messages}
        renderItem={renderRow}
        windowSize={WINDOW_SIZE}
        onEndReached={loadOlder}
        onEndReachedThreshold={2}
        onScroll={({nativeEvent: {contentOffset, layoutMeasurement}}) =>
          setFarBack(contentOffset.y > layoutMeasurement.height)
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          waiting.length > 0 ? <Waiting messages={waiting} /> : null
        }
        ListFooterComponent={beginning}
      />
      {farBack && (
        <IconButton
          icon="keyboard-arrow-down"
          ink="blue"
          label={chat.toLatest}
          onPress={showLatest}
          style={styles.toLatest}
        />
      )}
    </View>
  );
}

export const MessageList = memo(List);

const useStyles = paletteStyles(palette => ({
  frame: {flex: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  retry: {gap: SPACE.sm},
  toLatest: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.dialog,
  },
}));
