/** The state of the conversation, stored with it. */
export interface Dialogue {
  /** The open question. Only its chips are live. */
  question: {messageId: string} | null;
  /** The card that can still be corrected. Only its chips are live. */
  lastCard: {messageId: string} | null;
}
