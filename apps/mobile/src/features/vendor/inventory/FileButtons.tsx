import { IMPORT_RULES, INVENTORY_TEMPLATE } from '@card-show/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { pickCsv } from '../../../services/files';
import { saveFile } from '../../../services/files/saveFile';
import { previewFile } from '../../../store/inventory/thunks';

export function ChooseFileButton(look: Omit<ComponentProps<typeof Button>, 'onPress'>): ReactElement {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { run } = useTask(async () => {
    const file = await pickCsv(IMPORT_RULES.maxBytes);
    if (file) void dispatch(previewFile(file));
  });
  return <Button icon="cloud-upload-outline" {...look} disabled={!online} onPress={run} />;
}

export function TemplateButton({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation('inventory');
  const { run } = useTask(() => saveFile(t('templateFile'), 'csv', INVENTORY_TEMPLATE));
  const button = { icon: 'download-outline', label: t('template'), onPress: run } as const;
  return compact ? <IconButton {...button} /> : <Button kind="quiet" {...button} />;
}
