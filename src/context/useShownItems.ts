import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import type {Item} from '../types/stock';
import {useStore} from './ServicesContext';

/**
 * The active items, for a list that stays mounted behind other screens. Out of
 * sight it keeps what it had, so that a save elsewhere does not wait on its rows.
 */
export function useShownItems(): readonly Item[] {
  const isFocused = useIsFocused();
  const [held, hold] = useState<readonly Item[] | null>(null);
  const items = useStore(state => (!isFocused && held) || state.items);
  if (isFocused === (held !== null)) {
    hold(isFocused ? null : items);
  }
  return items;
}
