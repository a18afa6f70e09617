import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {Ink} from '../constants/palette';
import {FONT, TYPE, type TypeSize} from '../constants/typography';
import {usePalette} from '../context/LookContext';

interface Props extends TextProps {
  size?: TypeSize;
  ink?: Ink;
  bold?: boolean;
}

export function AppText({
  size = 'body',
  ink = 'text',
  bold = false,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[ink];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[sizes[size], bold ? faces.bold : faces.regular, {color}, style]}
    />
  );
}

const sizes = StyleSheet.create(TYPE);

const faces = StyleSheet.create({
  regular: {fontFamily: FONT.regular},
  bold: {fontFamily: FONT.bold},
});
