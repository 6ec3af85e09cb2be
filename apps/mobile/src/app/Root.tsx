import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Navigation } from '../navigation/Navigation';
import type { AppStore } from '../store/createStore';
import { colors } from '../theme';
import { CrashGuard } from './CrashGuard';
import { ConnectionBanner } from './ConnectionBanner';
import { Overlays } from './Overlays';
import { Providers } from './Providers';
import { SignOutSender } from './SignOutSender';

/** The whole app, over a store whose session has been restored. */
export function Root({ store, footer }: { store: AppStore; footer?: ReactNode }): ReactElement {
  return (
    <Providers store={store}>
      <CrashGuard>
        {/* Every screen ends above the keyboard. Android draws edge to edge, so it no longer resizes the window. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ConnectionBanner>
            <Navigation />
          </ConnectionBanner>
        </KeyboardAvoidingView>
        {footer}
        <Overlays />
        <SignOutSender />
      </CrashGuard>
    </Providers>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.page } });
