import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {type Palette, PALETTES, type Scheme} from '../constants/palette';

const LookContext = createContext<Scheme>('light');

export function LookProvider({children}: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <LookContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </LookContext>
  );
}

export function useScheme(): Scheme {
  return useContext(LookContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** `const useStyles = paletteStyles(palette => ({…}))`, at a file's top level. */
export function paletteStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create<T>(describe(PALETTES.light)),
    dark: StyleSheet.create<T>(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
