import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus, NativeModules} from 'react-native';
import {App} from '../../App';
import type {Services} from '../services';
import {
  createLocalDevice,
  type LocalDevice,
} from '../services/device/localDevice';
import {prepareLaunch} from '../services/launch';
import {installNativeSqlite, type NativeSqlite} from './nativeSqlite';

interface LaunchOptions {
  /** Local time, such as `2026-03-10T08:00`. */
  now?: string;
  /** For another language, a model or permission. English by default. */
  device?: LocalDevice;
  /** Fills the database in a run of its own, before the app is launched. */
  seed?: (services: Services) => Promise<unknown>;
}

export interface RunningApp {
  device: LocalDevice;
  sqlite: NativeSqlite;
  /** Those of the latest launch. Wrap a write through them in `perform`. */
  readonly services: Services;
  /** Runs `action`, then waits for saves, reminders and rendering to finish. */
  perform(action?: () => unknown): Promise<void>;
  /** Moves the clock on, firing timers. */
  pass(ms: number): Promise<void>;
  /** Spends `ms` in the background, where timers do not fire, and returns. */
  leaveFor(ms: number): Promise<void>;
  /** Quits, and starts again on the same phone. */
  relaunch(whileClosed?: () => unknown): Promise<void>;
  press(target: Parameters<typeof fireEvent.press>[0]): Promise<void>;
  openTab(tab: 'chat' | 'inventory' | 'expiring' | 'settings'): Promise<void>;
  /** Types into the chat and sends. */
  say(text: string): Promise<void>;
}

let quitLatest: (() => Promise<void>) | null = null;

afterEach(async () => {
  await quitLatest?.();
  quitLatest = null;
  jest.useRealTimers();
});

function controlAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return state => listeners.forEach(listener => listener(state));
}

/**
 * Renders the whole app on the phone's SQLite binding, with a local device and
 * a clock that moves only when told to. Query it through `screen`.
 */
export async function launchApp({
  now = '2026-03-10T08:00',
  device = createLocalDevice(),
  seed,
}: LaunchOptions = {}): Promise<RunningApp> {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const sqlite = installNativeSqlite();
  const queries = jest.spyOn(NativeModules.SQLite, 'backgroundExecuteSqlBatch');
  const setAppState = controlAppState();
  const clock = (): number => Date.now();
  let running: Services | null = null;

  async function settle(): Promise<void> {
    // A save is a chain of turns of the event loop; it is over when they stop
    // reaching the database.
    let seen;
    do {
      seen = queries.mock.calls.length;
      await running?.settled();
      await new Promise(setImmediate);
      await new Promise(setImmediate);
    } while (seen !== queries.mock.calls.length);
  }

  async function perform(action?: () => unknown): Promise<void> {
    await act(async () => {
      await action?.();
      await settle();
    });
    // What that rendered may have started to load something.
    await act(settle);
  }

  async function start(): Promise<void> {
    const {open, phoneLanguage} = prepareLaunch(device, clock);
    const openAndKeep = async () => (running = await open());
    render(<App open={openAndKeep} phoneLanguage={phoneLanguage} />);
    await perform();
  }

  async function quit(): Promise<void> {
    await running?.settled();
    await running?.store.close();
    running = null;
  }

  quitLatest = quit;
  if (seed) {
    running = await prepareLaunch(device, clock).open();
    await seed(running);
    await quit();
  }
  await start();

  const press: RunningApp['press'] = target =>
    perform(() => {
      // Not returned: the handler may be waiting for the clock to move.
      fireEvent.press(target);
    });

  return {
    device,
    sqlite,
    get services() {
      if (!running) {
        throw new Error('The app did not open');
      }
      return running;
    },
    perform,
    press,
    pass: ms => perform(() => jest.advanceTimersByTime(ms)),
    async leaveFor(ms) {
      await perform(() => setAppState('background'));
      jest.setSystemTime(Date.now() + ms);
      await perform(() => setAppState('active'));
    },
    async relaunch(whileClosed) {
      screen.unmount();
      await quit();
      await whileClosed?.();
      await start();
    },
    openTab: tab => press(screen.getByTestId(`tab-${tab}`)),
    async say(text) {
      fireEvent.changeText(screen.getByTestId('chat-input'), text);
      await press(screen.getByTestId('chat-send'));
    },
  };
}
