import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SPACE} from '../../constants/layout';
import type {Instant} from '../../types/time';
import {SentTime} from './SentTime';
import {useBubbleStyles} from './useBubbleStyles';

interface Props {
  text: string;
  /** Left out until the message has been saved. */
  sentAt?: Instant;
}

export function UserBubble({text, sentAt}: Props): ReactElement {
  const {bubble, user} = useBubbleStyles();
  return (
    <View testID="user-bubble" style={[bubble, user, styles.content]}>
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
      {sentAt !== undefined && <SentTime at={sentAt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACE.sm,
  },
  text: {flexShrink: 1},
});
