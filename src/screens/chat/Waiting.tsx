import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useText} from '../../context/LanguageContext';
import {useBubbleStyles} from './useBubbleStyles';
import {UserBubble} from './UserBubble';
import type {Outgoing} from './useOutbox';

/** Most replies come sooner, and a bubble shown for less would only flicker. */
const NOTICEABLE_MS = 250;

/** Messages that are still being read, as when the on-device model is asked. */
export function Waiting({
  messages,
}: {
  messages: Outgoing[];
}): ReactElement | null {
  const {bubble, app} = useBubbleStyles();
  const {chat} = useText();
  const [noticeable, setNoticeable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticeable(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return noticeable ? (
    <View>
      {messages.map(({text}, index) => (
        <UserBubble key={index} text={text} />
      ))}
      <View style={[bubble, app]}>
        <AppText ink="secondary">{chat.reading}</AppText>
      </View>
    </View>
  ) : null;
}
