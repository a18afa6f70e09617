import type {Doubt} from '../../../types/dialogue';
import type {Hundredths, Item} from '../../../types/stock';

/** The command needs an answer first. `lots` are the ones it could be about. */
export interface Doubtful {
  kind: 'doubt';
  doubt: Doubt;
  lots: Item[];
  /** The unit that the answer is expected in. */
  unit: string | null;
}

export interface Declined {
  kind: 'declined';
  reason: 'notInStock' | 'noChange' | 'openToChange';
  lots: Item[];
}

export interface Done {
  kind: 'done';
  /** The lots it made or changed. */
  lotIds: string[];
  /** What there was, when more than that was asked for. */
  onlyRemained?: {quantity: Hundredths; unit: string};
  /** One was taken because no amount was said. */
  tookDefault?: boolean;
}

export type Stop = Doubtful | Declined;

export type Outcome = Done | Stop;

export function doubt(
  about: Doubt,
  lots: Item[] = [],
  unit: string | null = null,
): Doubtful {
  return {kind: 'doubt', doubt: about, lots, unit};
}

export function declined(
  reason: Declined['reason'],
  lots: Item[] = [],
): Declined {
  return {kind: 'declined', reason, lots};
}

export function done(lots: readonly Item[]): Done {
  return {kind: 'done', lotIds: lots.map(({id}) => id)};
}
