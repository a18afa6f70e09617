import {useCallback} from 'react';
import type {Item, UsageEvent} from '../types/stock';
import {missesReminder} from '../utils/reminders';
import {useObserved, useServices, useStore} from './ServicesContext';
import {useActiveItem} from './useActiveItem';
import {type Loaded, useArchive} from './useArchive';

interface ItemRecord extends Omit<Loaded<unknown>, 'value'> {
  /** In any status. Undefined while it loads, and null once it is purged. */
  item: Item | null | undefined;
  usage: UsageEvent[] | undefined;
  reminderMissed: boolean;
}

export function useItemRecord(itemId: string): ItemRecord {
  const {stock, clock, reminders} = useServices();
  const active = useActiveItem(itemId);
  const settings = useStore(state => state.settings);
  const recorded = useObserved(reminders);
  const {value, failed, retry} = useArchive(
    useCallback(
      () => Promise.all([stock.item(itemId), stock.usageOf(itemId)]),
      [stock, itemId],
    ),
  );
  return {
    item: active ?? value?.[0],
    usage: value?.[1],
    reminderMissed:
      !!active && missesReminder(active, settings, clock(), recorded),
    failed,
    retry,
  };
}
