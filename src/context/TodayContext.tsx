import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import {AppState} from 'react-native';
import type {Clock, Day} from '../types/time';
import {addDays, dayOf, instantAt} from '../utils/days';
import {useServices} from './ServicesContext';

const TodayContext = createContext<Day>('');

/** Timers pause in the background, so returning to the app counts too. */
function watchDay(clock: Clock, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const check = (): void => {
    clearTimeout(timer);
    const midnight = instantAt(addDays(dayOf(clock()), 1), 0);
    timer = setTimeout(check, midnight - clock());
    listener();
  };
  const appState = AppState.addEventListener('change', check);
  check();
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

export function TodayProvider({children}: PropsWithChildren): ReactElement {
  const {clock} = useServices();
  const subscribe = useCallback(
    (listener: () => void) => watchDay(clock, listener),
    [clock],
  );
  const today = useSyncExternalStore(subscribe, () => dayOf(clock()));
  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): Day {
  return useContext(TodayContext);
}
