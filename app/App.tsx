import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { iconFontAssets } from '@/components/ui/Icon';
import { ServicesContext } from '@/context/ServicesContext';
import { ToastProvider } from '@/context/ToastContext';
import type { Services } from '@/services/services';
import { closeAccount, restoreSession } from '@/store/session/sessionLifecycle';
import { createAppStore } from '@/store/store';
import { fontAssets } from '@/theme/typography';
import { AppNavigation } from './navigation/AppNavigation';
import { CrashScreen } from './screens/errors/CrashScreen';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });

  useEffect(() => {
    void store.dispatch(restoreSession());
    return () => void store.dispatch(closeAccount());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ToastProvider>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={services.logError}>
                {(areFontsLoaded || fontError) && <AppNavigation />}
              </ErrorBoundary>
            </ToastProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
