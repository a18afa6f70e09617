import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_HEIGHT, SPACE} from '../constants/layout';
import {paletteStyles} from '../context/LookContext';
import {AppText} from './AppText';

interface Props extends PropsWithChildren {
  title: string;
  /** Sits at the right of the title bar. */
  accessory?: ReactNode;
}

/** The frame of a tab: its title bar, and content that clears the keyboard. */
export function TabScreen({title, accessory, children}: Props): ReactElement {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <View style={[styles.bar, {paddingTop: top}]}>
        <View style={styles.titleRow}>
          <AppText size="title" bold role="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = paletteStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
  bar: {
    backgroundColor: palette.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: BAR_HEIGHT,
    paddingHorizontal: SPACE.lg,
  },
  title: {flexGrow: 1},
  content: {flex: 1},
}));
