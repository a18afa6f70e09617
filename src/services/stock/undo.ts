import {UNDO_WINDOW_MS} from '../../constants/limits';
import type {Stock, StockChange, UndoOffer} from '../../types/stock';
import type {Instant} from '../../types/time';
import {Refusal} from '../../utils/refusal';
import {StockPlan} from './stockPlan';

/** Checked against the clock, because timers pause in the background. */
export function isUndoOpen(
  offer: UndoOffer | null,
  now: Instant,
): offer is UndoOffer {
  const age = offer ? now - offer.committedAt : -1;
  return age >= 0 && age <= UNDO_WINDOW_MS;
}

/** The change that reverses `changeId`, while that is still on offer. */
export function planUndo(
  state: Stock & {undo: UndoOffer | null},
  changeId: string,
  now: Instant,
): StockChange {
  if (!isUndoOpen(state.undo, now) || state.undo.change.id !== changeId) {
    throw new Refusal('undoExpired');
  }
  const plan = new StockPlan(state, now);
  plan.revert(state.undo.change);
  return plan.change();
}
