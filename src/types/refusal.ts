import type {FieldProblem} from './stock';

export type RefusalReason =
  | FieldProblem
  | 'itemLimit'
  | 'itemGone'
  | 'undoExpired'
  | 'messageTooLong'
  | 'tooManyItems'
  | 'placeNameInvalid'
  | 'placeNameTaken'
  | 'placeInUse'
  | 'storageFull';
