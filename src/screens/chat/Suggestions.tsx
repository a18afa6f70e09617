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
  const latest = useStore(({messages}) => messages[0]);
  const question = useStore(({messages, dialogue}) =>
    dialogue.question
      ? messages.find(({id}) => id === dialogue.question?.messageId)
      : undefined,
  );

  // The greeting and a question in the last bubble have chips of their own.
  if (!latest || question === latest) {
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
