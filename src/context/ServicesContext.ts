import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Services} from '../services';
import type {StoreState} from '../services/storage/store';
import type {Observable} from '../utils/observable';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('The services are not open yet');
  }
  return services;
}

export function useObserved<T>({subscribe, get}: Observable<T>): T {
  return useSyncExternalStore(subscribe, get);
}

/**
 * Renders again when the selected value changes. Select a part of the state or
 * a primitive, never a new object; derive those with `useMemo`.
 */
export function useStore<T>(select: (state: StoreState) => T): T {
  const {store} = useServices();
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
