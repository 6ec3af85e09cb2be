import type { Decision } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, Inline, Panel, showToast, Text } from '../../components/ui';
import { useTask } from '../../hooks/useTask';

interface Props {
  queue: 'shows' | 'access';
  name: string;
  summary: string;
  sender: string | null;
  decide: (status: Decision['status']) => Promise<unknown>;
}

/** Something that waits for an admin's yes or no. */
export function Application({ queue, name, summary, sender, decide }: Props): ReactElement {
  const { t } = useTranslation('admin');
  const [rejecting, setRejecting] = useState(false);
  const approval = useTask(async () => {
    await decide('approved');
    showToast(t(`${queue}.approved`, { name }), { tone: 'good' });
  });
  const words = (action: string) => ({ label: action, spoken: t('spoken', { action, name }) });
  const reject = t(`${queue}.reject`);
  return (
    <Panel title={name} testID="application">
      <Text selectable>{summary}</Text>
      <Text selectable size="detail" tone="soft">
        {sender}
      </Text>
      <Inline>
        <Button grow kind="secondary" {...words(reject)} onPress={() => setRejecting(true)} />
        <Button grow {...words(t(`${queue}.approve`))} busy={approval.busy} onPress={approval.run} />
      </Inline>
      <AskSheet
        visible={rejecting}
        title={t('rejectTitle', { action: reject, name })}
        body={t('rejectBody')}
        confirmLabel={reject}
        onConfirm={() => decide('rejected')}
        onClose={() => setRejecting(false)}
      />
    </Panel>
  );
}
