import { foldText, IMPORT_RULES, INVENTORY_TEMPLATE, SPLIT_THE_FILE } from '@card-show/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { pickCsv } from '../../../services/files';
import { saveFile } from '../../../services/files/saveFile';
import { previewFile } from '../../../store/inventory/importing';
import { exportStock } from '../../../store/inventory/thunks';

type Look = Omit<ComponentProps<typeof Button>, 'onPress'>;

export function ChooseFileButton(look: Look): ReactElement {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { run } = useTask(async () => {
    const file = await pickCsv(IMPORT_RULES.maxBytes, SPLIT_THE_FILE);
    if (file) void dispatch(previewFile(file));
  });
  return <Button icon="cloud-upload-outline" {...look} disabled={!online} onPress={run} />;
}

export function TemplateButton(): ReactElement {
  const { t } = useTranslation('inventory');
  const { run } = useTask(() => saveFile(t('templateFile'), 'csv', INVENTORY_TEMPLATE));
  return <Button kind="quiet" icon="download-outline" label={t('template')} onPress={run} />;
}

/** Saves one list, or all the stock. */
export function ExportButton({ list, ...look }: Look & { list?: string }): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const fileName = `${foldText(`${t('exportFile')} ${list ?? ''}`).replaceAll(' ', '-')}.csv`;
  const { run, busy } = useTask(async () => saveFile(fileName, 'csv', await dispatch(exportStock(list))));
  return <Button {...look} disabled={!online} busy={busy} onPress={run} />;
}
