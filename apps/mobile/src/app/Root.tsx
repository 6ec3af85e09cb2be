import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Store } from '@reduxjs/toolkit';

import { ToastHost } from '../components/ui/toast';
import { i18n } from '../lib/i18n';
import { Navigation } from '../navigation/Navigation';
import type { AppStore } from '../store/createStore';
import { colors } from '../theme';
import { CrashGuard } from './CrashGuard';
import { LinkBanner } from './LinkBanner';
import { Overlays } from './Overlays';

export function Providers({ store, children }: { store: AppStore; children: ReactNode }): ReactElement {
  return (
    <Provider store={store as Store}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.fill}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {children}
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </Provider>
  );
}

/** The whole app, over a store whose session has been restored. */
export function Root({ store }: { store: AppStore }): ReactElement {
  return (
    <Providers store={store}>
      <CrashGuard>
        {/* Every screen ends above the keyboard. Android draws edge to edge, so it no longer resizes the window. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <LinkBanner>
            <Navigation />
          </LinkBanner>
        </KeyboardAvoidingView>
        <Overlays />
      </CrashGuard>
    </Providers>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.page } });
