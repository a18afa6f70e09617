import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useSyncExternalStore,
} from 'react';
import {AppState} from 'react-native';
import type {Services} from '../services';
import {LanguageProvider} from './LanguageContext';
import {ServicesContext} from './ServicesContext';
import {TodayProvider} from './TodayContext';

interface Props extends PropsWithChildren {
  services: Services;
}

/** Provides open services, with the language and the day that come from them. */
export function ServicesProvider({services, children}: Props): ReactElement {
  const {store, language} = services;

  useEffect(() => {
    // iOS is only `inactive` under a system prompt, which must not end Undo.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        services.enterForeground();
      } else if (state === 'background') {
        services.enterBackground();
      }
    });
    return () => subscription.remove();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <LanguageProvider
        language={useSyncExternalStore(store.subscribe, language)}>
        <TodayProvider>{children}</TodayProvider>
      </LanguageProvider>
    </ServicesContext>
  );
}
