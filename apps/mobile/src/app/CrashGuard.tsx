import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyView, Button } from '../components/ui';
import { i18n } from '../lib/i18n';
import { reportCrash } from '../services/crashReports';
import { colors } from '../theme';

/** Catches a fault in rendering, and offers a reload in place of a blank screen. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    void reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyView icon="alert-circle-outline" title={i18n.t('crash.title')} hint={i18n.t('crash.body')}>
          <Button label={i18n.t('crash.reload')} onPress={() => reloadAppAsync()} />
        </EmptyView>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page } });
