import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useText} from '../../context/LanguageContext';
import {useBubbleStyles} from './useBubbleStyles';
import type {Outgoing} from './useOutbox';
import {UserBubble} from './UserBubble';

/** Messages that are still being read, as when the on-device model is asked. */
export function Waiting({messages}: {messages: Outgoing[]}): ReactElement {
  const {bubble, app} = useBubbleStyles();
  const {chat} = useText();
  return (
    <View>
      {messages.map(({text}, index) => (
        <UserBubble key={index} text={text} />
      ))}
      <View style={[bubble, app]}>
        <AppText ink="secondary">{chat.reading}</AppText>
      </View>
    </View>
  );
}
