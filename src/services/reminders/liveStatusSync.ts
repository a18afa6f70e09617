import {LIVE_STATUS_DAYS, LIVE_STATUS_ITEMS} from '../../constants/limits';
import type {LiveStatusContent} from '../../types/device';
import {dayOf} from '../../utils/days';
import {createCell, type Observable} from '../../utils/observable';
import type {Core} from '../core';
import type {LiveStatus} from '../device/device';
import {dueWithin} from '../stock/urgency';
import {liveStatusContent} from './wording';

export interface LiveStatusSync {
  supported: Observable<boolean>;
  run(): Promise<void>;
  /** The system or the user may have taken it down: start it anew. */
  forgetShown(): void;
}

function wantedContent({store, clock, text}: Core): LiveStatusContent | null {
  const {items, places, settings} = store.get();
  const urgent = settings.liveActivityOn
    ? dueWithin(items, dayOf(clock()), LIVE_STATUS_DAYS)
    : [];
  return urgent.length > 0
    ? liveStatusContent(urgent.slice(0, LIVE_STATUS_ITEMS), places, text())
    : null;
}

export function createLiveStatusSync(
  core: Core,
  liveStatus: LiveStatus,
): LiveStatusSync {
  const supported = createCell(false);
  let shown: LiveStatusContent | null | 'unknown' = 'unknown';

  async function run(): Promise<void> {
    supported.set(await liveStatus.isSupported());
    const before = shown;
    const wanted = wantedContent(core);
    if (!supported.get() || JSON.stringify(wanted) === JSON.stringify(before)) {
      return;
    }
    shown = wanted;
    try {
      if (wanted === null) {
        await liveStatus.end();
      } else if (before === null || before === 'unknown') {
        await liveStatus.start(wanted);
      } else {
        await liveStatus.update(wanted);
      }
    } catch (error) {
      shown = 'unknown';
      throw error;
    }
  }

  return {
    supported,
    run,
    forgetShown() {
      shown = 'unknown';
    },
  };
}
