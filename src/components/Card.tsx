import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {RADIUS, SPACE} from '../constants/layout';
import {paletteStyles} from '../context/LookContext';

export function Card({style, ...rest}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, style]} />;
}

const useStyles = paletteStyles(palette => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
}));
