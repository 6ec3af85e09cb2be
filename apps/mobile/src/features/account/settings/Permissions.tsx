import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Button, Divider, Inline, Panel, showFailure, Stack, Tag, Text } from '../../../components/ui';
import { useLocation, useNotificationPermission } from '../../../hooks/device';
import type { Permission } from '../../../services/permission';

const TONES = { granted: 'good', unasked: 'neutral', denied: 'caution', unavailable: 'neutral' } as const;

/** What the system allows, and how to change it. */
export function Permissions(): ReactElement {
  const { t } = useTranslation('settings');
  const { permission, locate } = useLocation();
  const notifications = useNotificationPermission();
  return (
    <Panel title={t('permissions.title')}>
      <PermissionRow of="location" permission={permission} ask={() => locate({ ask: true })} />
      <Divider />
      <PermissionRow of="notifications" {...notifications} />
    </Panel>
  );
}

interface PermissionRowProps {
  of: 'location' | 'notifications';
  permission: Permission | null;
  ask: () => unknown;
}

function PermissionRow({ of, permission, ask }: PermissionRowProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'permissions' });
  const onWeb = Platform.OS === 'web';
  return (
    <Stack gap="sm" testID={`permission-${of}`}>
      <Inline spread wrap>
        <Text>{t(`${of}.title`)}</Text>
        {permission && <Tag label={t(`status.${permission}`)} tone={TONES[permission]} />}
      </Inline>
      {permission && (
        <Text size="detail" tone="soft">
          {t(`${of}.${permission === 'denied' && onWeb ? 'deniedOnWeb' : permission}`)}
        </Text>
      )}
      {permission === 'unasked' && <Button kind="secondary" size="small" label={t(`${of}.ask`)} onPress={ask} />}
      {permission === 'denied' && !onWeb && (
        <Button
          kind="secondary"
          size="small"
          label={t('openSettings')}
          onPress={() => Linking.openSettings().catch(showFailure)}
        />
      )}
    </Stack>
  );
}
