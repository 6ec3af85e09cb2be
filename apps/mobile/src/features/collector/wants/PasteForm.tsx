import { WANT_RULES, type WantPreview } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Page, TextField } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { refusedProblem } from '../../../lib/problem';
import { pickCsv } from '../../../services/files';
import { usePreviewWantFileMutation, usePreviewWantsMutation } from '../../../store/endpoints/wants';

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

  async function readFile(): Promise<WantPreview | null> {
    const file = await pickCsv(WANT_RULES.maxFileBytes);
    return file && previewFile({ query: {}, file }).unwrap();
  }

  const { run, busy, problem } = useTask(
    async (source: 'text' | 'file') => {
      const preview = await (source === 'file' ? readFile() : previewText({ body: { text } }).unwrap());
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
    </Page>
  );
}
