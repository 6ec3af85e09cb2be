import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toProblem } from '../../lib/problem';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  kind?: 'danger' | 'primary';
  /** The sheet waits for it, then closes. What it throws is shown in the sheet. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an action. */
export function AskSheet({ visible, title, ...question }: Props): ReactElement {
  return (
    <Sheet visible={visible} title={title} onClose={question.onClose}>
      <Question {...question} />
    </Sheet>
  );
}

/** An AskSheet's content, for a sheet that is open already. */
export function Question(props: Omit<Props, 'visible' | 'title'>): ReactElement {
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
