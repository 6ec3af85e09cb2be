import { ROSTER_LIMITS, type RosterPreview } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, Notice, Sheet, showToast, Stack, Text, type TextTone } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { joinFacts } from '../../../lib/cardLabel';
import { toProblem } from '../../../lib/problem';
import { pickCsv } from '../../../services/files';
import { useListVendorsMutation, usePreviewRosterMutation } from '../../../store/endpoints/roster';

const SHOWN = { vendors: 5, errors: 50 };

type Read = RosterPreview & { fileName: string; problem?: string };

/** The button that picks a roster CSV, and the preview that asks before anyone is listed. */
export function RosterImport({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'roster' });
  const [previewRoster] = usePreviewRosterMutation();
  const [read, setRead] = useState<Read | null>(null);
  const { run, busy } = useTask(async () => {
    const file = await pickCsv(ROSTER_LIMITS.fileBytes);
    if (!file) return;
    const { data, error } = await previewRoster({ params: { id: showId }, file });
    setRead({
      fileName: file.name,
      ...(data ?? { vendors: [], errors: [], warnings: [], problem: toProblem(error).message }),
    });
  });
  return (
    <>
      <Button
        style={{ flexGrow: 1 }}
        kind="secondary"
        icon="document-outline"
        label={t('import')}
        busy={busy}
        onPress={run}
      />
      {read && <Preview showId={showId} read={read} onClose={() => setRead(null)} />}
    </>
  );
}

function Preview({ showId, read, onClose }: { showId: string; read: Read; onClose: () => void }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'roster' });
  const [listVendors] = useListVendorsMutation();
  const { fileName, vendors, errors, warnings, problem } = read;
  const count = new Set(vendors.map(({ email, businessName }) => email ?? businessName)).size;
  const title = t('previewTitle', { file: fileName });
  const skipped = errors.length > 0 && (
    <Notice tone="caution" icon="alert-circle-outline" message={t('skipped', { count: errors.length })}>
      <Lines tone="caution" lines={errors.map((error) => t('line', error))} most={SHOWN.errors} />
    </Notice>
  );
  if (count === 0) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Notice message={problem} />
        {skipped}
      </Sheet>
    );
  }

  async function confirm(): Promise<void> {
    await listVendors({ params: { id: showId }, body: { vendors, replaceTables: true } }).unwrap();
    showToast(t('imported', { count }));
  }

  const lines = vendors.map(({ businessName, email, table }) =>
    joinFacts(businessName, email, table === null ? t('noTable') : table),
  );
  return (
    <AskSheet
      visible
      kind="primary"
      title={title}
      body={t('previewHint')}
      confirmLabel={t('confirm', { count })}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Text medium>{t('previewCount', { count })}</Text>
      <Lines tone="plain" lines={lines} most={SHOWN.vendors} />
      {warnings.length > 0 && (
        <Notice tone="caution" icon="grid-outline" message={t('checkLines')}>
          <Lines tone="caution" lines={warnings.map((warning) => t('line', warning))} most={SHOWN.errors} />
        </Notice>
      )}
      {skipped}
    </AskSheet>
  );
}

function Lines({ lines, most, tone }: { lines: string[]; most: number; tone: TextTone }): ReactElement {
  const { t } = useTranslation('organizer');
  const shown =
    lines.length > most ? [...lines.slice(0, most), t('roster.andMore', { count: lines.length - most })] : lines;
  return (
    <Stack gap="xs">
      {shown.map((line, at) => (
        <Text key={at} size="detail" tone={tone}>
          {line}
        </Text>
      ))}
    </Stack>
  );
}
