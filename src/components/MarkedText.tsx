import type {ComponentProps, ReactElement} from 'react';
import {Text} from 'react-native';
import {paletteStyles} from '../context/LookContext';
import type {Span} from '../types/inventory';
import {AppText} from './AppText';

interface Props extends ComponentProps<typeof AppText> {
  text: string;
  mark?: Span | null;
}

/** Text with the part that a search matched picked out. */
export function MarkedText({text, mark, ...rest}: Props): ReactElement {
  const styles = useStyles();
  if (!mark) {
    return <AppText {...rest}>{text}</AppText>;
  }
  return (
    <AppText {...rest}>
      {text.slice(0, mark.start)}
      <Text testID="search-match" style={styles.mark}>
        {text.slice(mark.start, mark.end)}
      </Text>
      {text.slice(mark.end)}
    </AppText>
  );
}

const useStyles = paletteStyles(palette => ({
  mark: {color: palette.blue, backgroundColor: palette.blueTint},
}));
