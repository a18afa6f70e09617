import type {TextEntryProps} from '../../components/TextEntry';

/** The return key sends, and the keyboard stays up. */
export function sendOnEnter(send: () => void): TextEntryProps {
  return {
    submitBehavior: 'submit',
    returnKeyType: 'send',
    onSubmitEditing: send,
  };
}
