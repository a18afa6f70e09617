import {useMemo} from 'react';
import {type ExpiryGroup, expiryGroups} from '../services/stock/expiryGroups';
import {useShownItems} from './useShownItems';
import {useToday} from './TodayContext';

export function useExpiryGroups(): ExpiryGroup[] {
  const items = useShownItems();
  const today = useToday();
  return useMemo(() => expiryGroups(items, today), [items, today]);
}
