import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../constants/layout';
import {paletteStyles} from '../context/LookContext';

/** Holds a screen's main buttons below what scrolls, and above the keyboard. */
export function Footer({children}: PropsWithChildren): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = paletteStyles(palette => ({
  footer: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
}));
