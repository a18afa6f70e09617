import type {BuiltInPlaceId} from '../types/stock';

export const BUILT_IN_PLACE_IDS: readonly BuiltInPlaceId[] = [
  'fridge',
  'freezer',
  'pantry',
  'bathroom',
];
