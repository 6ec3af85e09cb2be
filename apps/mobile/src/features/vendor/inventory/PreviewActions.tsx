import type { ImportPreview } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, Inline, Notice, showToast, Stack } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { importMoved } from '../../../store/inventory/slices';
import { confirmImport } from '../../../store/inventory/thunks';
import { ChooseFileButton } from './FileButtons';
import { counted } from './words';

/** Imports at once where nothing can be lost, and otherwise says first what will be replaced. */
export function PreviewActions({ fileName, preview }: { fileName: string; preview: ImportPreview }): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const dispatch = useAppDispatch();
  const online = useOnline();
  const current = preview.replaces.length;
  const [asking, setAsking] = useState(false);
  const fresh = counted(preview.rowCount);

  async function confirm(): Promise<void> {
    await dispatch(confirmImport(preview.id, { keepSold: true }));
    showToast(t('imported', fresh), { tone: 'good' });
  }
  const first = useTask(confirm, { inline: true });
  const replacement = { fresh: t('items', fresh), file: fileName };

  return (
    <Stack gap="sm">
      <Notice message={first.problem?.message} />
      <Inline wrap>
        <Button kind="secondary" label={t('common:cancel')} onPress={() => dispatch(importMoved(undefined))} />
        {preview.rowCount === 0 ? (
          <ChooseFileButton grow label={t('chooseAnother')} />
        ) : (
          <Button
            grow
            label={t('preview.import', fresh)}
            disabled={!online}
            busy={first.busy}
            onPress={current === 0 ? first.run : () => setAsking(true)}
          />
        )}
      </Inline>
      <AskSheet
        visible={asking}
        title={t('replace.title')}
        body={t('replace.bodyUnknown', replacement)}
        confirmLabel={t('replace.confirm')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </Stack>
  );
}
