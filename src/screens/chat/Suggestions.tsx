import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {useStore} from '../../context/ServicesContext';
import {AnswerChips} from './AnswerChips';
import {ExampleChips} from './ExampleChips';

/** The chips over the field: an open question that has scrolled up, or examples. */
export function Suggestions(): ReactElement | null {
  const {chat} = useText();
  // The greeting and a question in the last bubble have chips of their own.
  const needless = useStore(
    ({messages: [latest], dialogue}) =>
      !latest || latest.id === dialogue.question?.messageId,
  );
  const question = useStore(({messages, dialogue}) =>
    dialogue.question
      ? messages.find(({id}) => id === dialogue.question?.messageId)
      : undefined,
  );

  if (needless) {
    return null;
  }
  return (
    <View testID="chat-suggestions" style={styles.suggestions}>
      {question?.reply?.kind === 'ask' ? (
        <>
          <AppText size="detail" numberOfLines={2} style={styles.question}>
            {question.text}
          </AppText>
          <AnswerChips scrolls chips={question.reply.chips} />
        </>
      ) : (
        <ExampleChips scrolls examples={chat.examples.composer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {marginTop: SPACE.xs, marginBottom: -SPACE.xs},
  question: {paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs},
});
