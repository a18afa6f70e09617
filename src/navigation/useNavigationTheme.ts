import type {Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {FONT} from '../constants/typography';
import {usePalette, useScheme} from '../context/LookContext';

const regular = {fontFamily: FONT.regular, fontWeight: 'normal'} as const;
const bold = {fontFamily: FONT.bold, fontWeight: 'normal'} as const;

export function useNavigationTheme(): Theme {
  const dark = useScheme() === 'dark';
  const {blue, background, card, text, border, redFill} = usePalette();
  return useMemo(
    () => ({
      dark,
      colors: {
        primary: blue,
        background,
        card,
        text,
        border,
        notification: redFill,
      },
      fonts: {regular, medium: regular, bold, heavy: bold},
    }),
    [dark, blue, background, card, text, border, redFill],
  );
}
