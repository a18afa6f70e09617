import type {PermissionStatus} from '../../types/device';
import {createCell, type Observable} from '../../utils/observable';
import type {Notifications} from '../device/device';
import type {FlagService} from '../device/flags';

export interface PermissionService extends Observable<PermissionStatus> {
  refresh(): Promise<void>;
  request(): Promise<void>;
  /** The system's prompt is on the screen. */
  isAsking(): boolean;
  openSystemSettings(): Promise<void>;
}

export function createPermission(
  notifications: Notifications,
  flags: FlagService,
): PermissionService {
  const status = createCell<PermissionStatus>('unasked');
  let asking = false;

  function learn(allowed: boolean): void {
    // Android 13 reports a refusal before it has ever asked.
    const withheld = flags.get().notificationsAsked ? 'denied' : 'unasked';
    const next = allowed ? 'granted' : withheld;
    if (next !== status.get()) {
      status.set(next);
    }
  }

  return {
    get: status.get,
    subscribe: status.subscribe,
    refresh: async () => learn(await notifications.isAllowed()),
    async request() {
      flags.change({notificationsAsked: true});
      asking = true;
      try {
        learn(await notifications.request());
      } finally {
        asking = false;
      }
    },
    isAsking: () => asking,
    openSystemSettings: () => notifications.openSystemSettings(),
  };
}
