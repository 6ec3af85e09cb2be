import { categories } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, ChoiceRow, FieldFrame, ItemRow, SwitchRow, Text } from '../../../components/ui';
import { useNotificationPermission } from '../../../hooks/device';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { categoryLabel } from '../../../lib/cardLabel';
import { alertKindToggled } from '../../../store/alerts';
import {
  alertScopes,
  categoryToggled,
  collectorUnmuted,
  scopeChosen,
  selectAlertsPaused,
  selectPingPreferences,
  whileLockedChosen,
} from '../../../store/pings/preferences';
import { AlertWords } from './AlertWords';

export function AlertSettings(): ReactElement {
  const { t } = useTranslation(['vendor', 'device']);
  const dispatch = useAppDispatch();
  const { scope, categories: chosen, whileLocked, muted } = useAppSelector(selectPingPreferences);
  const notifications = useNotificationPermission();
  return (
    <>
      <SwitchRow
        title={t('settings.pause')}
        detail={t('settings.pauseDetail')}
        value={useAppSelector(selectAlertsPaused)}
        onChange={(paused) => dispatch(alertKindToggled({ kind: 'pings', on: !paused }))}
      />
      {Platform.OS === 'android' && notifications.permission === 'granted' && (
        <SwitchRow
          title={t('device:whileLocked.switch')}
          detail={t('device:whileLocked.detail')}
          value={whileLocked}
          onChange={(on) => dispatch(whileLockedChosen(on))}
        />
      )}
      {Platform.OS !== 'android' && (
        <Text size="detail" tone="soft">
          {t(Platform.OS === 'ios' ? 'device:whileLocked.onIos' : 'device:whileLocked.onWeb')}
        </Text>
      )}
      <ChoiceRow
        label={t('settings.scope')}
        options={alertScopes.map((value) => ({ value, label: t(`settings.scopes.${value}`) }))}
        value={scope}
        onChange={(value) => dispatch(scopeChosen(value))}
      />
      {scope === 'categories' && (
        <ChoiceRow
          label={t('settings.categories')}
          hint={t('settings.categoriesHint')}
          options={categories.map((value) => ({ value, label: categoryLabel(value) }))}
          value={chosen}
          onChange={(value) => dispatch(categoryToggled(value))}
        />
      )}
      <AlertWords />
      {muted.length > 0 && (
        <FieldFrame label={t('settings.muted')}>
          {muted.map(({ id, displayName: name }) => (
            <ItemRow
              key={id}
              title={name}
              trailing={
                <Button
                  kind="secondary"
                  size="small"
                  label={t('settings.unmute')}
                  spoken={t('more.unmute', { name })}
                  onPress={() => dispatch(collectorUnmuted(id))}
                />
              }
            />
          ))}
        </FieldFrame>
      )}
      {notifications.permission === 'unasked' && (
        <Button icon="notifications-outline" label={t('settings.allow')} onPress={notifications.ask} />
      )}
    </>
  );
}
