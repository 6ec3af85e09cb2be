import { sheetChoiceSchema, WANT_RULES, type WantPreview } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Page, TextField } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { refusedProblem } from '../../../lib/problem';
import { pickCsv, type PickedFile } from '../../../services/files';
import { usePreviewWantFileMutation, usePreviewWantsMutation } from '../../../store/endpoints/wants';
import { SheetChooser } from '../../shared/files/SheetChooser';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onRead: (preview: WantPreview) => void;
}

export function PasteForm({ text, onChangeText, onRead }: Props): ReactElement {
  const { t } = useTranslation('wants', { keyPrefix: 'paste' });
  const online = useOnline();
  const [previewText] = usePreviewWantsMutation();
  const [previewFile] = usePreviewWantFileMutation();
  const [picked, setPicked] = useState<PickedFile | null>(null);

  /** A sheet is one of the workbook that was picked last. */
  async function readFile(sheet?: string): Promise<WantPreview | null> {
    const file = sheet ? picked : await pickCsv(WANT_RULES.maxFileBytes);
    setPicked(file);
    return file && previewFile({ query: { sheet }, file }).unwrap();
  }

  const { run, busy, problem } = useTask(
    async (source: 'text' | 'file', sheet?: string) => {
      const preview = await (source === 'file' ? readFile(sheet) : previewText({ body: { text } }).unwrap());
      if (preview?.lines.length === 0) throw refusedProblem({ code: 'INVALID_INPUT', message: t('nothing') });
      if (preview) onRead(preview);
    },
    { inline: true },
  );

  return (
    <Page
      title={t('title')}
      footer={
        <>
          <Notice tone={online ? 'bad' : 'caution'} message={online ? problem?.message : t('offline')} />
          <Button label={t('read')} busy={busy} disabled={!online || !text.trim()} onPress={() => run('text')} />
        </>
      }
    >
      <TextField
        multiline
        label={t('label')}
        hint={t('hint')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        style={{ height: 240 }}
      />
      <Button
        kind="secondary"
        icon="document-outline"
        label={t('file')}
        disabled={!online || busy}
        onPress={() => run('file')}
      />
      <SheetChooser
        choice={sheetChoiceSchema.safeParse(problem?.details).data}
        onChoose={(sheet) => run('file', sheet)}
      />
    </Page>
  );
}
