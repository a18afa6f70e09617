import type {Action} from '../../../types/command';

/** What the words around the names are doing, which decides how they are read. */
export interface Scene {
  action: Action | 'query';
  /** The only verb is one of buying, so nothing was put anywhere. */
  buysOnly: boolean;
}

export function isAdding({action}: Scene): boolean {
  return action === 'add' || action === 'mention';
}
