import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipRow} from '../../../components/ChipRow';
import {SPACE} from '../../../constants/layout';

/** One scrolling line of chips under a field, starting level with its edge. */
export function ChipStrip(props: ComponentProps<typeof ChipRow>): ReactElement {
  return (
    <View style={styles.strip}>
      <ChipRow scrolls {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -SPACE.md, marginTop: SPACE.xs},
});
