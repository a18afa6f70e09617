import type {Instant} from '../../types/time';
import {isSameName} from '../../utils/names';
import {itemIdsOf} from '../stock/stockPlan';
import {isUndoOpen, planUndo} from '../stock/undo';
import {cardLines} from './cards';
import {decline, pastTheCard, type Response, type Turn} from './turn';

/** Throws a `Refusal` when the change is no longer on offer. */
export function undoChange(
  turn: Turn,
  changeId: string,
  askedAt: Instant = turn.now,
): Response {
  const change = planUndo(turn.state, changeId, askedAt);
  return {
    intent: 'undo',
    text: turn.text.replies.saved.undo,
    reply: {
      kind: 'saved',
      changeId: change.id,
      lines: cardLines(turn, change, []),
    },
    itemIds: itemIdsOf(change),
    dialogue: pastTheCard(turn),
    change,
  };
}

/** `취소`, or `우유 취소` when the latest change was about 우유. */
export function undoLatest(turn: Turn, name: string | null): Response {
  const {state, now, text} = turn;
  const {tooLateToUndo, nothingToUndo, openToChange} = text.replies.declined;
  if (isUndoOpen(state.undo, now)) {
    const {id, items} = state.undo.change;
    const isMeant =
      name === null ||
      items.every(({before, after}) =>
        isSameName((after ?? before)?.name, name),
      );
    const named = state.items.filter(it => isSameName(it.name, name));
    return isMeant
      ? undoChange(turn, id)
      : decline(turn, named.length > 0 ? openToChange : nothingToUndo, named);
  }
  const card = state.messages.find(({reply}) => reply?.kind === 'saved');
  if (!card || card.intent === 'undo') {
    return decline(turn, nothingToUndo);
  }
  const lots =
    card.reply?.kind === 'saved'
      ? card.reply.lines.flatMap(({after}) => after ?? [])
      : [];
  return {
    ...decline(turn, tooLateToUndo),
    reply: {kind: 'declined', lots},
    itemIds: card.itemIds,
    // The card can still be corrected.
    dialogue: state.dialogue,
  };
}
