import type {ScheduledReminder} from '../../types/settings';
import type {Instant} from '../../types/time';
import {newId} from '../../utils/ids';
import {createCell, type Observable} from '../../utils/observable';
import {reminderTime} from '../../utils/reminders';
import {unawaited} from '../../utils/unawaited';
import type {Core} from '../core';
import type {PendingReminder, ReminderScheduler} from '../device/device';
import type {StoreState} from '../storage/store';
import type {PermissionService} from './permission';
import {type PlannedReminder, planReminders} from './reminderPlan';
import {reminderContent} from './wording';

export interface ReminderSync {
  /** What is pending, and what has gone out for the items still in stock. */
  record: Observable<readonly ScheduledReminder[]>;
  run(): Promise<void>;
}

/** Those that went out, for as long as they are still their item's reminder. */
function delivered(
  recorded: readonly ScheduledReminder[],
  {items, settings}: StoreState,
  now: Instant,
): ScheduledReminder[] {
  const dates = new Map(items.map(({id, date}) => [id, date]));
  return recorded.filter(({itemId, fireAt}) => {
    const date = dates.get(itemId);
    return fireAt <= now && date && fireAt === reminderTime(date, settings);
  });
}

export async function openReminderSync(
  core: Core,
  scheduler: ReminderScheduler,
  permission: PermissionService,
): Promise<ReminderSync> {
  const {store, clock} = core;
  const record = createCell<readonly ScheduledReminder[]>(
    await store.archive.reminders(),
  );

  async function schedule(plan: PlannedReminder[]): Promise<PendingReminder[]> {
    for (const reminder of plan) {
      const content = reminderContent(
        reminder,
        store.get().places,
        core.text(),
      );
      // One that is refused must not stop the rest.
      await unawaited(
        scheduler.schedule(reminder.item.id, reminder.fireAt, content),
      );
    }
    return scheduler.pending();
  }

  /** Android's cancel can finish late and take new reminders with it. */
  async function scheduleAndCheck(
    plan: PlannedReminder[],
  ): Promise<PendingReminder[]> {
    const pending = await schedule(plan);
    const lost = plan.filter(
      ({item}) => !pending.some(({itemId}) => itemId === item.id),
    );
    return lost.length > 0 ? schedule(lost) : pending;
  }

  async function run(): Promise<void> {
    await scheduler.cancelAll();
    const now = clock();
    const {items, settings} = store.get();
    const pending = await scheduleAndCheck(
      permission.get() === 'granted'
        ? planReminders(items, settings, now, scheduler.limit)
        : [],
    );
    const {reminders} = await store.commit(state => ({
      settings: {...state.settings, lastScheduleAt: now},
      reminders: [
        ...delivered(record.get(), state, now),
        // An item may have been undone, or everything deleted, meanwhile.
        ...pending
          .filter(({itemId}) => state.items.some(({id}) => id === itemId))
          .map(({itemId, fireAt, osNotificationId}) => ({
            id: newId(),
            itemId,
            fireAt,
            osNotificationId,
          })),
      ],
    }));
    record.set(reminders);
  }

  return {record, run};
}
