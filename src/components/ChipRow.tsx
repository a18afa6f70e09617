import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACE} from '../constants/layout';

interface Props extends PropsWithChildren {
  /** One line that scrolls from edge to edge, instead of wrapping. */
  scrolls?: boolean;
  /** Names a set of choices for screen readers. */
  choiceLabel?: string;
}

export function ChipRow({scrolls, choiceLabel, children}: Props): ReactElement {
  const chips = (
    <View
      role={choiceLabel ? 'radiogroup' : undefined}
      aria-label={choiceLabel}
      style={[styles.row, scrolls ? styles.inset : styles.wrapping]}>
      {children}
    </View>
  );
  return scrolls ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm},
  wrapping: {flexWrap: 'wrap'},
  inset: {paddingHorizontal: SPACE.md},
  scroller: {flexGrow: 0, flexShrink: 0},
});
