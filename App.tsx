import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {LanguageProvider} from './src/context/LanguageContext';
import {LookProvider} from './src/context/LookContext';
import {ServicesProvider} from './src/context/ServicesProvider';
import {useOpening} from './src/context/useOpening';
import {RootStack} from './src/navigation/RootStack';
import {CrashGuard} from './src/screens/failure/CrashGuard';
import {FailureScreen} from './src/screens/failure/FailureScreen';
import type {Launch} from './src/services/launch';

export function App({open, phoneLanguage}: Launch): ReactElement {
  const opening = useOpening(open);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LookProvider>
          {opening.status === 'open' && (
            <ServicesProvider services={opening.services}>
              <CrashGuard>
                <RootStack />
              </CrashGuard>
            </ServicesProvider>
          )}
          {opening.status === 'failed' && (
            <LanguageProvider language={phoneLanguage}>
              <FailureScreen
                fault="unreadable"
                error={opening.error}
                onRetry={opening.retry}
              />
            </LanguageProvider>
          )}
        </LookProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
