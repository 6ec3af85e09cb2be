import type { WantPreview } from '@card-show/core';
import { useEffect, useState, type ReactElement } from 'react';

import { DiscardGuard } from '../components/ui';
import { ListPreview } from '../features/collector/wants/ListPreview';
import { PasteForm } from '../features/collector/wants/PasteForm';
import { useKeptText } from '../hooks/useKeptText';
import { goBackTo } from '../lib/navigate';

export function PasteWantsScreen(): ReactElement {
  const [text, setText] = useState('');
  useKeptText('pastedWants', text, setText);
  const [preview, setPreview] = useState<WantPreview>();
  const [progress, setProgress] = useState<'unsaved' | 'added' | 'done'>('unsaved');
  // After a render, so that the guard has let go.
  useEffect(() => {
    if (progress === 'done') goBackTo({ screen: 'WantList' });
  }, [progress]);

  return (
    <>
      {preview ? (
        <ListPreview
          preview={preview}
          onStartAgain={() => setPreview(undefined)}
          onAdded={() => setProgress('added')}
          onDone={() => setProgress('done')}
        />
      ) : (
        <PasteForm text={text} onChangeText={setText} onRead={setPreview} />
      )}
      <DiscardGuard when={progress === 'unsaved' && (!!preview || !!text.trim())} />
    </>
  );
}
