import {openServices, type Services} from '../services';
import type {Device} from '../services/device/device';
import {openNodeDriver} from '../services/storage/nodeDriver';
import type {Item, ItemFields} from '../types/stock';
import {itemFields} from './core';
import {localTime} from './timeZones';

export interface Household extends Services {
  /** Sets the local time, such as `2026-03-10 08:00`. */
  setTime(dayAndTime: string): void;
  /** Adds an item, and waits for reminders and the live status to follow. */
  put(fields?: Partial<ItemFields>): Promise<Item>;
  /** The same database and phone in a new run of the app. */
  relaunch(): Promise<Household>;
}

/** The services with no screens, at 08:00 on 2026-03-10. */
export function openHousehold(
  device: Device,
  file?: string,
): Promise<Household> {
  const driver = openNodeDriver(file);
  let now = localTime('2026-03-10 08:00');

  async function launch(): Promise<Household> {
    const services = await openServices({driver, device, clock: () => now});
    await services.settled();
    return {
      ...services,
      setTime(dayAndTime) {
        now = localTime(dayAndTime);
      },
      async put(fields) {
        const {items} = await services.stock.add(itemFields(fields));
        await services.settled();
        return items[0]!.after!;
      },
      relaunch: launch,
    };
  }
  return launch();
}
