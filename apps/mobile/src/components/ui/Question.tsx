import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toProblem } from '../../lib/problem/basics';
import { Button } from './Button';
import { Notice } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

export interface QuestionProps {
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  kind?: 'danger' | 'primary';
  /** The sheet waits for it, then closes. What it throws is shown in the sheet. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** An AskSheet's content, for a sheet that is open already. */
export function Question(props: QuestionProps): ReactElement {
  const { body, confirmLabel, cancelLabel, kind = 'danger', onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState<{ busy?: boolean; failure?: string }>({});

  async function confirm(): Promise<void> {
    setAttempt({ busy: true });
    try {
      await onConfirm();
      setAttempt({});
      onClose();
    } catch (thrown) {
      setAttempt({ failure: toProblem(thrown).message });
    }
  }

  return (
    <>
      {!!body && <Text tone="soft">{body}</Text>}
      {children}
      <Notice message={attempt.failure} />
      <Stack gap="sm">
        <Button kind={kind} label={confirmLabel} busy={attempt.busy} onPress={confirm} />
        <Button kind="secondary" label={cancelLabel ?? t('cancel')} onPress={onClose} />
      </Stack>
    </>
  );
}

/** Goes in a Sheet titled `discard.title`. */
export function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => unknown; onKeep: () => void }): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'discard' });
  return (
    <Question
      body={t('body')}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
