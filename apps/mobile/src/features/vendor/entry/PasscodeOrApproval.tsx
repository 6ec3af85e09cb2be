import { passcodeField, type OwnEntry } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button, FormNotice, FormText, submitWith, Text, useSchemaForm } from '../../../components/ui';
import { useLocation } from '../../../hooks/device';
import { useTask } from '../../../hooks/useTask';
import { useRequestApprovalMutation } from '../../../store/endpoints/roster';
import type { EntryStep } from './entryStep';
import type { VendorJoin } from './useVendorJoin';
import { WaitingRequest } from './WaitingRequest';

const passcodeSchema = z.object({ passcode: passcodeField });

interface Props {
  join: VendorJoin;
  entry: OwnEntry;
  why: Extract<EntryStep, { step: 'locked' }>['why'];
}

/** A listed vendor's ways in from outside the window or the fence. Asking for approval closes none of the others. */
export function PasscodeOrApproval({ join, entry, why }: Props): ReactElement {
  const { businessName, waiting } = entry;
  const { t } = useTranslation('shows', { keyPrefix: 'entry' });
  const { id, hasPasscode } = join.show;
  const { permission, locate } = useLocation();
  const [requestApproval] = useRequestApprovalMutation();
  const request = useTask(() => requestApproval({ params: { id }, body: { businessName } }).unwrap());
  const precise = why === 'roughPosition';
  const recheck = useTask(async () => {
    const fix = await locate({ ask: true, precise });
    if (fix.status === 'found') await join.enterFrom(fix.position);
  });
  const otherWays = t(hasPasscode ? 'withPasscode' : 'withoutPasscode');
  return (
    <>
      <Text tone="soft">{precise ? t(why) : `${t(why)} ${otherWays}`}</Text>
      {precise && <Button icon="locate" label={t('usePrecise')} busy={recheck.busy} onPress={recheck.run} />}
      {hasPasscode && <PasscodeForm join={join} />}
      {waiting ? (
        <WaitingRequest entry={entry} message={t('waiting')} />
      ) : (
        <Button
          kind={hasPasscode || precise ? 'secondary' : 'primary'}
          label={t('request')}
          busy={request.busy}
          onPress={request.run}
        />
      )}
      {why !== 'outsideWindow' && !precise && permission !== 'denied' && (
        <Button kind="quiet" size="small" label={t('recheck')} busy={recheck.busy} onPress={recheck.run} />
      )}
    </>
  );
}

function PasscodeForm({ join }: { join: VendorJoin }): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'entry' });
  const form = useSchemaForm(passcodeSchema, { passcode: '' });
  const submit = submitWith(form, ({ passcode }) => join.enter(passcode));
  return (
    <>
      <FormText
        form={form}
        name="passcode"
        label={t('passcode')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormNotice form={form} />
      <Button label={t('enter')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
