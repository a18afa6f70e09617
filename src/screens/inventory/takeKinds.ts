import type {IconName} from '../../components/Icon';
import type {TakeKind} from '../../types/stock';

export const TAKE_KINDS: readonly TakeKind[] = ['use', 'discard'];

export const TAKE_ICONS: Record<TakeKind, IconName> = {
  use: 'check-circle-outline',
  discard: 'delete-sweep',
};
