import { routePath, showRoutes, type OwnShow } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Button, Panel, QrCode, showToast, Text } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { shareLink } from '../../../services/share';
import { serverUrl } from '../../../services/urls';

/** The ways to hand a show to its visitors: the ID, the QR link, and a poster with both. */
export function JoinCode({ show }: { show: OwnShow }): ReactElement {
  const { t } = useTranslation(['organizer', 'shows', 'common']);
  const print = useTask(() => Linking.openURL(serverUrl(routePath(showRoutes.poster, { id: show.id }))));
  const share = useTask(async () => {
    if ((await shareLink(show.joinUrl)) === 'copied') showToast(t('common:linkCopied'));
  });
  return (
    <Panel title={t('shows:showId')}>
      <Text size="headline" centered selectable testID="show-code" style={styles.code}>
        {show.code}
      </Text>
      <QrCode source={show.qrCode} label={t('overview.qr')} />
      <Button icon="print-outline" label={t('overview.print')} onPress={print.run} />
      <Button kind="secondary" icon="share-outline" label={t('overview.share')} onPress={share.run} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
