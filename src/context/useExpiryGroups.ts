import {useMemo} from 'react';
import {type ExpiryGroup, expiryGroups} from '../services/stock/expiryGroups';
import {useStore} from './ServicesContext';
import {useToday} from './TodayContext';

export function useExpiryGroups(): ExpiryGroup[] {
  const items = useStore(state => state.items);
  const today = useToday();
  return useMemo(() => expiryGroups(items, today), [items, today]);
}
