import {type ReactElement, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorNotice} from '../../components/ErrorNotice';
import {TabScreen} from '../../components/TabScreen';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {paletteStyles} from '../../context/LookContext';
import type {TabProps} from '../../navigation/routes';
import type {ChatMessage} from '../../types/chat';
import {type ChatActions, ChatActionsContext} from './ChatActions';
import {Composer, type ComposerHandle} from './Composer';
import {MessageList, type MessageListHandle} from './MessageList';
import {ParserBanner} from './ParserBanner';
import {ReportPrompt} from './ReportPrompt';
import {Suggestions} from './Suggestions';
import {useOutbox} from './useOutbox';
import {useTapShield} from './useTapShield';

export function ChatScreen({navigation}: TabProps<'Chat'>): ReactElement {
  const styles = useStyles();
  const {common} = useText();
  const {waiting, failure, dismissFailure, send, undo} = useOutbox();
  const [shielded, raiseShield] = useTapShield();
  const [reported, setReported] = useState<ChatMessage | null>(null);
  const list = useRef<MessageListHandle>(null);
  const composer = useRef<ComposerHandle>(null);

  const actions = useMemo((): ChatActions => {
    function awaitReply(): void {
      raiseShield();
      list.current?.showLatest();
    }
    return {
      answer(text) {
        awaitReply();
        send(text);
      },
      undo(changeId) {
        awaitReply();
        undo(changeId);
      },
      suggest: example => composer.current?.suggest(example),
      openItem: itemId => navigation.navigate('ItemDetail', {itemId}),
      follow: link =>
        link.to === 'expiring'
          ? navigation.navigate('Expiring')
          : navigation.navigate('Inventory', {
              query: link.query,
              placeId: link.placeId,
            }),
      report: setReported,
    };
  }, [navigation, raiseShield, send, undo]);

  function sendTyped(text: string): Promise<boolean> {
    list.current?.showLatest();
    return send(text);
  }

  // The views that take it are never flattened, so raising it moves no children.
  const shield = shielded && styles.shielded;
  return (
    <TabScreen title={common.appName}>
      <ParserBanner />
      <ChatActionsContext value={actions}>
        <View collapsable={false} style={[styles.conversation, shield]}>
          <MessageList ref={list} waiting={waiting} />
        </View>
        <View style={styles.dock}>
          {failure !== null ? (
            <View style={styles.failure}>
              <ErrorNotice message={failure} onDismiss={dismissFailure} />
            </View>
          ) : (
            <View collapsable={false} style={shield}>
              <Suggestions />
            </View>
          )}
          <Composer ref={composer} onSend={sendTyped} />
        </View>
      </ChatActionsContext>
      {reported && (
        <ReportPrompt message={reported} onClose={() => setReported(null)} />
      )}
    </TabScreen>
  );
}

const useStyles = paletteStyles(palette => ({
  conversation: {flex: 1},
  shielded: {pointerEvents: 'none'},
  dock: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  failure: {paddingHorizontal: SPACE.md, paddingTop: SPACE.sm},
}));
