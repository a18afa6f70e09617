import type {ScheduledReminder} from '../../types/settings';
import type {Observable} from '../../utils/observable';
import {unawaited} from '../../utils/unawaited';
import type {Core} from '../core';
import type {Device} from '../device/device';
import type {FlagService} from '../device/flags';
import type {StoreState} from '../storage/store';
import {createLiveStatusSync} from './liveStatusSync';
import {createPermission, type PermissionService} from './permission';
import {openReminderSync} from './reminderSync';
import {createSerialJob} from './serialJob';

/** Keeps reminders and the live status in step with the stock. */
export interface Alerts {
  permission: PermissionService;
  /** The last argument of `missesReminder`. */
  reminders: Observable<readonly ScheduledReminder[]>;
  liveStatusSupported: Observable<boolean>;
  /** Starts a run, whether or not anything has changed. */
  resync(): void;
  idle(): Promise<void>;
}

/** Leaves out `lastScheduleAt`, so that a run's record starts no other run. */
function inputsOf({items, places, settings}: StoreState): unknown[] {
  const {leadDays, reminderHour, liveActivityOn, language} = settings;
  return [items, places, leadDays, reminderHour, liveActivityOn, language];
}

function savedADate(state: StoreState): boolean {
  const revisions = state.undo?.change.items ?? [];
  return revisions.some(
    ({before, after}) => after?.date && after.date !== before?.date,
  );
}

export async function openAlerts(
  core: Core,
  device: Device,
  flags: FlagService,
): Promise<Alerts> {
  const permission = createPermission(device.notifications, flags);
  await unawaited(permission.refresh());
  const reminders = await openReminderSync(core, device.scheduler, permission);
  const liveStatus = createLiveStatusSync(core, device.liveStatus);

  async function run(): Promise<void> {
    const {reminderChannel, liveStatusChannel} = core.text().alerts;
    await device.notifications.nameChannels({
      reminders: reminderChannel,
      liveStatus: liveStatusChannel,
    });
    await unawaited(liveStatus.run());
    await reminders.run();
  }

  const job = createSerialJob(run, () => device.afterPaint());
  const resync = (): void => {
    liveStatus.forgetShown();
    job.request();
  };

  let inputs = inputsOf(core.store.get());
  core.store.subscribe(() => {
    const state = core.store.get();
    const before = inputs;
    inputs = inputsOf(state);
    if (inputs.every((input, index) => input === before[index])) {
      return;
    }
    job.request();
    const neverAsked =
      permission.get() === 'unasked' && !flags.get().notificationsAsked;
    if (neverAsked && savedADate(state)) {
      unawaited(permission.request());
    }
  });
  permission.subscribe(resync);

  return {
    permission,
    reminders: reminders.record,
    liveStatusSupported: liveStatus.supported,
    resync,
    idle: job.idle,
  };
}
