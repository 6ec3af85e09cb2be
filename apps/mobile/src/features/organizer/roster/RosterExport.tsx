import { rosterRoutes } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { saveFile } from '../../../services/files/saveFile';
import { fetchCsv } from '../../../store/server';

export function RosterExport({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'roster' });
  const dispatch = useAppDispatch();
  const { run, busy } = useTask(async () =>
    saveFile(t('exportFile'), 'csv', await dispatch(fetchCsv(rosterRoutes.export, { params: { id: showId } }))),
  );
  return <Button kind="quiet" size="small" icon="download-outline" label={t('export')} busy={busy} onPress={run} />;
}
