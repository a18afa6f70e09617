import type {Action} from '../../../types/command';
import type {Token, VerbToken} from '../tokens';
import {isKind} from '../tokenTests';
import type {Sense} from '../words/verbs';

/** `freeze` adds to the freezer or moves there, as the stock stands. */
export type Deed = Action | 'freeze';

type Talk = 'query' | 'undo' | 'unreal' | 'remark' | 'unknown';

/** What a clause does. */
export type Stance = Deed | Talk;

export interface Clause {
  stance: Stance;
  verb: VerbToken | null;
  /** What comes before the verb. */
  tokens: Token[];
}

/** What each verb does when it is said as a fact. */
export const STANCES: Record<Sense, Stance> = {
  put: 'add',
  stow: 'add',
  buy: 'add',
  record: 'add',
  arrive: 'add',
  use: 'use',
  snack: 'use',
  deduct: 'use',
  runOut: 'use',
  discard: 'discard',
  move: 'move',
  freeze: 'freeze',
  change: 'edit',
  delete: 'delete',
  undo: 'undo',
  do: 'mention',
  remain: 'recount',
  exist: 'query',
  lack: 'query',
  show: 'query',
  make: 'remark',
  prepare: 'remark',
  spoil: 'remark',
  feel: 'remark',
  other: 'unknown',
};

const TALK: readonly Stance[] = [
  'query',
  'undo',
  'unreal',
  'remark',
  'unknown',
];

export function isTalk(stance: Stance): stance is Talk {
  return TALK.includes(stance);
}

export function hasContent(tokens: Token[]): boolean {
  return tokens.some(token => isKind(token, 'word', 'amount', 'place', 'date'));
}

export function tokensOf(clauses: Clause[]): Token[] {
  return clauses.flatMap(({tokens, verb}) =>
    verb ? tokens.concat(verb) : tokens,
  );
}
