import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {SPACE} from '../../../constants/layout';

interface Props extends PropsWithChildren {
  icon: IconName;
  label: string;
  value: string;
}

/** One field of an item. Children are notes beneath its value. */
export function Fact({icon, label, value, children}: Props): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} ink="blue" />
      <View style={styles.words}>
        <AppText size="detail" ink="secondary">
          {label}
        </AppText>
        <AppText>{value}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: SPACE.md},
  words: {flex: 1},
});
