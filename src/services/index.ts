import type {MailDraft, ParserStatus} from '../types/device';
import type {Clock} from '../types/time';
import {createCell, type Observable} from '../utils/observable';
import {unawaited} from '../utils/unawaited';
import {type Core, openCore} from './core';
import type {Device} from './device/device';
import {type FlagService, openFlags} from './device/flags';
import {type Alerts, openAlerts} from './reminders/alerts';
import {closeOnFailure} from './storage/closeOnFailure';
import type {SqlDriver} from './storage/driver';

export interface ServiceParts {
  driver: SqlDriver;
  clock: Clock;
  device: Device;
}

export interface Services
  extends
    Core,
    Pick<Alerts, 'permission' | 'reminders' | 'liveStatusSupported'>,
    Pick<Device, 'deliversAlerts'> {
  flags: FlagService;
  parserStatus: Observable<ParserStatus>;
  /** Also hears of the tap that launched the app. The item may have gone. */
  onReminderTap(listener: (itemId: string) => void): () => void;
  /** Rejects when there is no mail app. */
  openMail(draft: MailDraft): Promise<void>;
  copyText(text: string): void;
  /** For a return to the app; opening does this by itself. Never rejects. */
  enterForeground(): Promise<void>;
  enterBackground(): void;
  deleteAllData(): Promise<void>;
  /** Resolves once reminders and the live status have caught up. */
  settled(): Promise<void>;
}

export async function openServices(parts: ServiceParts): Promise<Services> {
  const {driver, clock, device} = parts;
  const {language: phoneLanguage, model, notifications} = device;
  const [core, flags] = await Promise.all([
    openCore({driver, clock, phoneLanguage, model}),
    openFlags(device.flagStorage),
  ]);
  const alerts = await closeOnFailure(core.store, () =>
    openAlerts(core, device, flags),
  );
  const parserStatus = createCell<ParserStatus>('basic');

  async function readParserStatus(): Promise<void> {
    parserStatus.set((await model?.isAvailable()) ? 'onDevice' : 'basic');
  }

  async function catchUp(): Promise<void> {
    unawaited(readParserStatus());
    await unawaited(alerts.permission.refresh());
    alerts.resync();
    await unawaited(core.stock.purgeHistory());
  }

  let caughtUp = catchUp();

  async function settled(): Promise<void> {
    await caughtUp;
    await alerts.idle();
  }

  return {
    ...core,
    flags,
    parserStatus,
    permission: alerts.permission,
    reminders: alerts.reminders,
    liveStatusSupported: alerts.liveStatusSupported,
    deliversAlerts: device.deliversAlerts,
    onReminderTap: listener => notifications.onTap(listener),
    openMail: draft => device.openMail(draft),
    copyText: text => device.copyText(text),
    enterForeground() {
      caughtUp = catchUp();
      return settled();
    },
    enterBackground() {
      // Android counts its own permission prompt as leaving the app.
      if (!alerts.permission.isAsking()) {
        core.store.withdrawUndo();
      }
    },
    async deleteAllData() {
      await core.store.erase();
      await unawaited(flags.clear());
      await unawaited(alerts.permission.refresh());
      await unawaited(notifications.dismissAll());
      await settled();
    },
    settled,
  };
}
