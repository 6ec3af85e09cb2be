import { ROSTER_LIMITS, sheetChoiceSchema, type RosterPreview } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, Notice, Panel, Sheet, showToast, Stack, Text, type TextTone } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { joinFacts } from '../../../lib/cardLabel';
import { toProblem } from '../../../lib/problem';
import { pickCsv, type PickedFile } from '../../../services/files';
import { useListVendorsMutation, usePreviewRosterMutation } from '../../../store/endpoints/roster';
import { SheetChooser } from '../../shared/files/SheetChooser';
import { UploadProgress } from '../../shared/files/UploadProgress';

const SHOWN = { vendors: 5, errors: 50 };

type Read = RosterPreview & { file: PickedFile; problem?: string };

const NOBODY: RosterPreview = { vendors: [], errors: [], warnings: [], sheets: [], sheet: null };

/** The button that picks a roster's file, and the preview that asks before anyone is listed. */
export function RosterImport({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation(['organizer', 'common']);
  const [previewRoster] = usePreviewRosterMutation();
  const [upload, setUpload] = useState<{ fileName: string; cancel(): void }>();
  const [sent, setSent] = useState(0);
  const [read, setRead] = useState<Read | null>(null);
  async function preview(file: PickedFile, sheet?: string): Promise<void> {
    // Another sheet's vendors must not be confirmed meanwhile.
    setRead(null);
    setSent(0);
    const request = previewRoster({ params: { id: showId }, query: { sheet }, file, onProgress: setSent });
    let isCancelled = false;
    function cancel(): void {
      isCancelled = true;
      request.abort();
    }
    setUpload({ fileName: file.name, cancel });
    const { data, error } = await request;
    setUpload(undefined);
    if (isCancelled) return;
    const { message, details } = toProblem(error);
    setRead({ file, ...(data ?? { ...NOBODY, ...sheetChoiceSchema.safeParse(details).data, problem: message }) });
  }
  const { run, busy } = useTask(async () => {
    const file = await pickCsv(ROSTER_LIMITS.fileBytes);
    if (file) await preview(file);
  });
  return (
    <>
      <Button
        style={{ flexGrow: 1 }}
        kind="secondary"
        icon="document-outline"
        label={t('roster.import')}
        busy={busy && !upload}
        disabled={!!upload}
        onPress={run}
      />
      {upload && (
        <Panel title={upload.fileName} style={{ width: '100%' }}>
          <UploadProgress sent={sent} />
          <Button kind="secondary" label={t('common:cancel')} onPress={upload.cancel} />
        </Panel>
      )}
      {read && (
        <Preview
          showId={showId}
          read={read}
          onSheet={(sheet) => preview(read.file, sheet)}
          onClose={() => setRead(null)}
        />
      )}
    </>
  );
}

function Preview(props: {
  showId: string;
  read: Read;
  onSheet(sheet: string): unknown;
  onClose(): void;
}): ReactElement {
  const { showId, read, onSheet, onClose } = props;
  const { t } = useTranslation('organizer', { keyPrefix: 'roster' });
  const [listVendors] = useListVendorsMutation();
  const { file, vendors, errors, warnings, problem } = read;
  const count = new Set(vendors.map(({ email, businessName }) => email ?? businessName)).size;
  const title = t('previewTitle', { file: file.name });
  const sheets = <SheetChooser choice={read} onChoose={onSheet} />;
  const skipped = errors.length > 0 && (
    <Notice tone="caution" icon="alert-circle-outline" message={t('skipped', { count: errors.length })}>
      <Lines tone="caution" lines={errors.map((error) => t('line', error))} most={SHOWN.errors} />
    </Notice>
  );
  if (count === 0) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Notice message={problem} />
        {sheets}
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
      {sheets}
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
