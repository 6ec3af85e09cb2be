import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Inline, Panel, Text } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { switchOffered } from '../../../store/autoAnswer/slice';
import { AutoAnswerForm } from './AutoAnswerForm';

/** Offers the switch above freshly imported stock, until it is dismissed. */
export function AfterImport(): ReactElement | null {
  const { t } = useTranslation('offers');
  const dispatch = useAppDispatch();
  const { settings, offered } = useAppSelector((state) => state.autoAnswer);
  if (!offered || !settings) return null;
  return (
    <Panel gap="xs">
      <Inline spread wrap>
        <Text size="heading">{t('auto.title')}</Text>
        <Button
          kind="quiet"
          size="small"
          label={t(settings.on ? 'auto.done' : 'auto.notNow')}
          onPress={() => dispatch(switchOffered(false))}
        />
      </Inline>
      <AutoAnswerForm saved={settings} />
    </Panel>
  );
}
