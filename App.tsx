import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {networkTransport, type Transport} from './src/api/transport';
import {NoticeProvider} from './src/components/alerts';
import {ErrorBoundary, LaunchScreen} from './src/components/layout';
import {SessionGuard} from './src/components/security';
import {LanguageProvider} from './src/i18n/LanguageProvider';
import {RootNavigator} from './src/navigation/RootNavigator';
import {createQueryClient} from './src/queries/queryClient';
import {ServicesContext, type Services} from './src/services/services';
import {
  createSessionManager,
  SessionManagerContext,
} from './src/session/sessionManager';
import {createStores, hydrateStores, StoresContext} from './src/stores';
import {colors} from './src/theme';

type Props = {services: Services; transport?: Transport};

export function App(props: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle="light-content" />
          <AppContent {...props} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({services, transport = networkTransport}: Props) {
  const [stores] = useState(() => createStores(services));
  const [sessionManager] = useState(() =>
    createSessionManager(services, stores, transport),
  );
  // Serves the requests made without a session. Each session has its own client.
  const [queryClient] = useState(createQueryClient);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    hydrateStores(stores)
      .then(sessionManager.restoreSession)
      .finally(() => setIsReady(true));
  }, [stores, sessionManager]);

  if (!isReady) {
    return <LaunchScreen />;
  }
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <SessionManagerContext value={sessionManager}>
          <QueryClientProvider client={queryClient}>
            <LanguageProvider>
              <NoticeProvider>
                <SessionGuard>
                  <ErrorBoundary
                    onError={services.crashReporter.reportError}
                    onRestart={sessionManager.eraseCache}
                  >
                    <RootNavigator />
                  </ErrorBoundary>
                </SessionGuard>
              </NoticeProvider>
            </LanguageProvider>
          </QueryClientProvider>
        </SessionManagerContext>
      </StoresContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
