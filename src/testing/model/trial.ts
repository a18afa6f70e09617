import assert from 'node:assert/strict';
import {openServices, type Services} from '../../services';
import {createLocalDevice} from '../../services/device/localDevice';
import {openNodeDriver} from '../../services/storage/nodeDriver';
import {expectRefusal, NOON} from '../core';
import {type Lot, StockModel} from './stockModel';

/** The app and the model, on one clock. Their lots pair up by position. */
export class Trial {
  readonly model = new StockModel(NOON);
  app!: Services;
  lastChangeId = 'none';
  operationCount = 0;
  private readonly driver = openNodeDriver();
  private readonly device = createLocalDevice();

  constructor(reminderLimit: number) {
    this.device.notifications.allowed = true;
    this.device.scheduler.limit = reminderLimit;
  }

  /** Only the database and the phone are kept from the run before. */
  async launch(): Promise<void> {
    const {driver, device, model} = this;
    await this.app?.settled();
    this.app = await openServices({driver, device, clock: () => model.now});
    await this.app.settled();
    model.reopen();
  }

  close(): Promise<void> {
    return this.driver.close();
  }

  idOf(lot: Lot): string {
    return this.app.store.get().items[this.model.lots.indexOf(lot)]!.id;
  }

  /** `fits` is the model's word on whether the limit allows the change. */
  async onScreen(write: Promise<{id: string}>, fits = true): Promise<void> {
    if (!fits) {
      return expectRefusal(write, 'itemLimit');
    }
    this.lastChangeId = (await write).id;
  }

  async inChat(sentence: string, fits = true): Promise<void> {
    const sending = this.app.chat.send(sentence);
    if (!fits) {
      return expectRefusal(sending, 'itemLimit');
    }
    const {reply, text} = await sending;
    assert(reply?.kind === 'saved', `${sentence} → ${text}`);
    this.lastChangeId = reply.changeId;
  }

  /** Node's assertions, because Jest's are too slow for a thousand items. */
  async check(): Promise<void> {
    const {app, model, device} = this;
    await app.settled();
    const {items} = app.store.get();
    assert.deepEqual(
      Array.from(items, describeLot),
      model.lots.map(describeLot),
    );
    assert.equal(
      (await app.stock.recentlyDepleted()).length,
      model.history().length,
    );

    // Which of several reminders for one time is cut by the limit is left open.
    const times = model.reminderTimes();
    const pending = await device.scheduler.pending();
    assert.deepEqual(
      pending.map(({fireAt}) => fireAt).sort(),
      times
        .filter(time => time !== null)
        .sort()
        .slice(0, device.scheduler.limit),
    );
    const timesById = new Map(items.map(({id}, index) => [id, times[index]]));
    pending.forEach(({itemId, fireAt}) =>
      assert.equal(fireAt, timesById.get(itemId)),
    );
  }
}

function describeLot({name, quantity, placeId, date}: Lot): string {
  return `${name} ×${quantity / 100} in ${placeId} until ${date}`;
}
