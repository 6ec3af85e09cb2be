import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, Inline, Notice, Panel, Scroll, Text } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { importMoved, type ImportStep } from '../../../store/inventory/slices';
import { colors } from '../../../theme';
import { Meter } from '../../shared/reputation/Meter';
import { ChooseFileButton, TemplateButton } from './FileButtons';

/** A file on its way to the server, or why it was not read. */
export function ImportProgress({ state }: { state: Exclude<ImportStep, { step: 'preview' }> }): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const dispatch = useAppDispatch();
  const cancel = (
    <Button kind="secondary" label={t('common:cancel')} onPress={() => dispatch(importMoved(undefined))} />
  );

  if (state.step === 'failed') {
    return (
      <Scroll>
        <Panel title={t('failed', { file: state.fileName })}>
          <Notice message={state.problem.message} />
          <Text size="detail" tone="soft">
            {t('unchanged')}
          </Text>
          <ChooseFileButton label={t('chooseAnother')} />
          {cancel}
        </Panel>
        <TemplateButton />
      </Scroll>
    );
  }

  const percent = Math.floor(state.sent * 100);
  const words = percent < 100 ? t('sending', { percent }) : t('reading');
  return (
    <Scroll>
      <Panel title={state.fileName}>
        <Meter
          share={state.sent}
          role="progressbar"
          aria-label={words}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
        />
        <Inline>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text tone="soft">{words}</Text>
        </Inline>
        {cancel}
      </Panel>
    </Scroll>
  );
}
