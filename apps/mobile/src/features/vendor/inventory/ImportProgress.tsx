import { fileLayoutSchema } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Panel, Scroll, Text } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { isWorthRetrying } from '../../../lib/problem';
import { previewAgain } from '../../../store/inventory/importing';
import { importMoved, type ImportStep } from '../../../store/inventory/slices';
import { SheetChooser } from '../../shared/files/SheetChooser';
import { UploadProgress } from '../../shared/files/UploadProgress';
import { ChooseColumnsButton } from './ColumnChooser';
import { ChooseFileButton, TemplateButton } from './FileButtons';

/** A file on its way to the server, or why it was not read. */
export function ImportProgress({ state }: { state: Exclude<ImportStep, { step: 'preview' }> }): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const dispatch = useAppDispatch();
  const cancel = (
    <Button kind="secondary" label={t('common:cancel')} onPress={() => dispatch(importMoved(undefined))} />
  );

  if (state.step === 'failed') {
    const { data: layout } = fileLayoutSchema.safeParse(state.problem.details);
    const lacksName = layout?.columns.every(({ use }) => use !== 'name');
    const mayRetry = isWorthRetrying(state.problem);
    return (
      <Scroll>
        <Panel title={t('failed', { file: state.upload.fileName })}>
          <Notice message={state.problem.message} />
          <Text size="detail" tone="soft">
            {t('unchanged')}
          </Text>
          <SheetChooser choice={layout} onChoose={(sheet) => dispatch(previewAgain({ sheet }))} />
          {layout && <ChooseColumnsButton kind={lacksName ? 'primary' : 'secondary'} layout={layout} />}
          {mayRetry && <Button label={t('sendAgain')} onPress={() => dispatch(previewAgain())} />}
          <ChooseFileButton kind={lacksName || mayRetry ? 'secondary' : 'primary'} label={t('chooseAnother')} />
          {cancel}
        </Panel>
        <TemplateButton />
      </Scroll>
    );
  }

  return (
    <Scroll>
      <Panel title={state.upload.fileName}>
        <UploadProgress sent={state.sent} ahead={state.ahead} />
        {cancel}
      </Panel>
    </Scroll>
  );
}
