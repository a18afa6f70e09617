import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../constants/layout';

/** Buttons side by side, which stack when large text leaves no room. */
export function ButtonRow({children}: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.share}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  share: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
