import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {ExampleChips} from './ExampleChips';
import {useBubbleStyles} from './useBubbleStyles';

export function Greeting(): ReactElement {
  const {bubble, app, wide} = useBubbleStyles();
  const {greeting, examples} = useText().chat;
  return (
    <View style={[bubble, app, wide]}>
      <AppText size="heading" bold>
        {greeting.title}
      </AppText>
      <AppText>{greeting.body}</AppText>
      <View style={styles.examples}>
        <AppText size="caption" ink="secondary">
          {greeting.tryOne}
        </AppText>
        <ExampleChips examples={examples.greeting} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  examples: {marginTop: SPACE.xs, gap: SPACE.xs},
});
