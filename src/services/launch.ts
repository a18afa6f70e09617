import type {Language} from '../types/settings';
import type {Clock} from '../types/time';
import {openServices, type Services} from '.';
import type {Device} from './device/device';
import {openDriver} from './storage/openDriver';

export interface Launch {
  /** May be called again after it rejects. */
  open: () => Promise<Services>;
  /** For what is shown before the settings can be read. */
  phoneLanguage: Language;
}

/**
 * Android can rebuild the screens while the process lives on, so the services
 * are opened once and shared, rather than once for each mount.
 */
export function prepareLaunch(device: Device, clock: Clock): Launch {
  let opened: Promise<Services> | null = null;
  return {
    phoneLanguage: device.language,
    open() {
      opened ??= openDriver()
        .then(driver => openServices({driver, clock, device}))
        .catch((error: unknown) => {
          opened = null;
          throw error;
        });
      return opened;
    },
  };
}
