import type {TextEntryProps} from '../../components/TextEntry';

interface BrowserKey {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
  keyCode?: number;
}

/** Safari ends composition before the key that ended it, and marks it so. */
const COMPOSITION_KEY = 229;

/** Enter sends, unless it is finishing a syllable. Shift+Enter is a new line. */
export function sendOnEnter(send: () => void): TextEntryProps {
  return {
    enterKeyHint: 'send',
    onKeyPress(event) {
      const {key, shiftKey, isComposing, keyCode}: BrowserKey =
        event.nativeEvent;
      const composing = isComposing || keyCode === COMPOSITION_KEY;
      if (key === 'Enter' && !shiftKey && !composing) {
        event.preventDefault();
        send();
      }
    },
  };
}
