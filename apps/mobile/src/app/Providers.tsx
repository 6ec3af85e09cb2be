import type { Store } from '@reduxjs/toolkit';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { GestureRoot } from '../components/ui/gestures';
import { ToastHost } from '../components/ui/toast';
import { i18n } from '../lib/i18n';
import type { AppStore } from '../store/createStore';

export function Providers({ store, children }: { store: AppStore; children: ReactNode }): ReactElement {
  return (
    <Provider store={store as Store}>
      <I18nextProvider i18n={i18n}>
        <GestureRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {children}
            <ToastHost />
          </SafeAreaProvider>
        </GestureRoot>
      </I18nextProvider>
    </Provider>
  );
}
