import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {TextEntry, type TextEntryHandle} from '../../components/TextEntry';
import {SPACE, TOUCH_TARGET} from '../../constants/layout';
import {TYPE} from '../../constants/typography';
import {useText} from '../../context/LanguageContext';
import {paletteStyles} from '../../context/LookContext';
import {sendOnEnter} from './sendOnEnter';

const MAX_LINES = 5;
const {lineHeight} = TYPE.body;
const FIELD_PADDING = (TOUCH_TARGET - lineHeight) / 2;

export interface ComposerHandle {
  /** Takes the place of an earlier example, but never of the user's own words. */
  suggest(example: string): void;
}

interface Props {
  /** Resolves to whether the message was saved. */
  onSend: (text: string) => Promise<boolean>;
  ref: Ref<ComposerHandle>;
}

export function Composer({onSend, ref}: Props): ReactElement {
  const styles = useStyles();
  const {chat} = useText();
  const field = useRef<TextEntryHandle>(null);
  // A ref, so that the second of two quick taps finds nothing left to send.
  const typed = useRef('');
  const suggested = useRef('');
  const [isBlank, setIsBlank] = useState(true);

  function append(text: string): void {
    const kept =
      typed.current === suggested.current ? '' : typed.current.trim();
    field.current?.setText(kept ? `${kept}\n${text}` : text, {focus: true});
  }

  async function send(): Promise<void> {
    const text = typed.current.trim();
    if (text === '') {
      return;
    }
    suggested.current = '';
    field.current?.setText('');
    field.current?.focus();
    if (!(await onSend(text))) {
      append(text);
    }
  }

  useImperativeHandle(ref, () => ({
    suggest(example) {
      append(example);
      suggested.current = example;
    },
  }));

  return (
    <View style={styles.row}>
      <TextEntry
        ref={field}
        multiline
        testID="chat-input"
        aria-label={chat.input}
        placeholder={chat.placeholder}
        onChangeText={text => {
          typed.current = text;
          setIsBlank(text.trim() === '');
        }}
        {...sendOnEnter(send)}
        style={styles.field}
      />
      <IconButton
        testID="chat-send"
        icon="arrow-upward"
        ink="onFill"
        label={chat.send}
        disabled={isBlank}
        onPress={send}
        style={styles.send}
      />
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  field: {
    flex: 1,
    lineHeight,
    maxHeight: MAX_LINES * lineHeight + 2 * FIELD_PADDING,
    paddingHorizontal: SPACE.lg,
    paddingTop: FIELD_PADDING,
    paddingBottom: FIELD_PADDING,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.input,
  },
  send: {borderRadius: TOUCH_TARGET / 2, backgroundColor: palette.primary},
}));
