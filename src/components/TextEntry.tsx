import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {TOUCH_TARGET} from '../constants/layout';
import {FONT, TYPE} from '../constants/typography';
import {paletteStyles, usePalette} from '../context/LookContext';

export interface TextEntryHandle {
  focus(): void;
  /** Replaces the text, as a chip does, and reports it to `onChangeText`. */
  setText(text: string, options?: {focus: boolean}): void;
}

export interface TextEntryProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength'
> {
  /** Read once. Change the text later through `ref`. */
  initialText?: string;
  ref?: Ref<TextEntryHandle>;
}

/**
 * A bare input that owns its text. A controlled `value` or a `maxLength` would
 * break a Hangul syllable that is still being composed, so it takes neither.
 */
export function TextEntry({
  initialText = '',
  autoFocus = false,
  onChangeText,
  style,
  ref,
  ...rest
}: TextEntryProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const typed = useRef(initialText);
  const [seed, setSeed] = useState({
    key: 0,
    text: initialText,
    autoFocus,
    palette,
  });

  function report(text: string): void {
    typed.current = text;
    onChangeText?.(text);
  }

  /** Only a new input takes new text without becoming controlled. */
  function restart(text: string, focus = input.current?.isFocused()): void {
    setSeed(({key}) => ({key: key + 1, text, autoFocus: !!focus, palette}));
  }

  // A change of colour would put a native input back to its first text.
  if (seed.palette !== palette) {
    restart(typed.current);
  }

  useImperativeHandle(ref, () => ({
    focus: () => input.current?.focus(),
    setText(text, options) {
      if (text === '') {
        input.current?.clear();
      } else {
        restart(text, options?.focus);
      }
      report(text);
    },
  }));

  return (
    <TextInput
      key={seed.key}
      ref={input}
      defaultValue={seed.text}
      autoFocus={seed.autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      placeholderTextColor={palette.secondary}
      {...rest}
      onChangeText={report}
      style={[styles.input, style]}
    />
  );
}

const useStyles = paletteStyles(palette => ({
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    padding: 0,
    color: palette.text,
    fontFamily: FONT.regular,
    fontSize: TYPE.body.fontSize,
  },
}));
