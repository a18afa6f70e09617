import type {InterfaceText} from '../../constants/text';
import type {Intent, Reply} from '../../types/chat';
import type {Dialogue} from '../../types/dialogue';
import type {Item, StockChange} from '../../types/stock';
import type {Day, Instant} from '../../types/time';
import type {StoreState} from '../storage/store';
import {viewOf} from './lotView';

/** Everything a reply is worked out from. */
export interface Turn {
  state: StoreState;
  now: Instant;
  today: Day;
  text: InterfaceText;
  /** The id that the reply will have. */
  replyId: string;
}

export interface Response {
  intent: Intent;
  text: string;
  reply: Reply;
  itemIds: string[];
  dialogue: Dialogue;
  change?: StockChange;
}

/** A reply lists this many lots, and links to the rest. */
export const LISTED_LOTS = 8;

/** The dialogue after a reply that is no card and no question. */
export function pastTheCard({state}: Turn): Dialogue {
  return {question: state.dialogue.question, lastCard: null};
}

export function decline(
  turn: Turn,
  text: string,
  lots: readonly Item[] = [],
): Response {
  const listed = lots.slice(0, LISTED_LOTS);
  return {
    intent: 'unknown',
    text,
    reply: {
      kind: 'declined',
      lots: listed.map(lot => viewOf(lot, turn.state.places)),
    },
    itemIds: listed.map(({id}) => id),
    dialogue: pastTheCard(turn),
  };
}
