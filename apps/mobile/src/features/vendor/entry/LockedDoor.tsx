import { passcodeField, type OwnEntry } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button, FormNotice, FormText, Notice, submitWith, Text, useSchemaForm } from '../../../components/ui';
import { useLocation } from '../../../hooks/device';
import { useTask } from '../../../hooks/useTask';
import { useRequestApprovalMutation } from '../../../store/endpoints/roster';
import type { DoorState } from './doorState';
import type { Door } from './useVendorDoor';

const passcodeSchema = z.object({ passcode: passcodeField });

interface Props {
  door: Door;
  entry: OwnEntry;
  why: Extract<DoorState, { step: 'locked' }>['why'];
}

/** A listed vendor's ways in from outside the window or the fence. Asking for approval closes none of the others. */
export function LockedDoor({ door, entry: { businessName, waiting }, why }: Props): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'entry' });
  const { id, hasPasscode } = door.show;
  const { permission, locate } = useLocation();
  const [requestApproval] = useRequestApprovalMutation();
  const request = useTask(() => requestApproval({ params: { id }, body: { businessName } }).unwrap());
  const recheck = useTask(async () => {
    const fix = await locate({ ask: true });
    if (fix.status === 'found') await door.enterFrom(fix.position);
  });
  return (
    <>
      <Text tone="soft">{`${t(why)} ${t(hasPasscode ? 'withPasscode' : 'withoutPasscode')}`}</Text>
      {hasPasscode && <PasscodeForm door={door} />}
      {waiting ? (
        <Notice tone="caution" message={t('waiting')} />
      ) : (
        <Button
          kind={hasPasscode ? 'secondary' : 'primary'}
          label={t('request')}
          busy={request.busy}
          onPress={request.run}
        />
      )}
      {why !== 'outsideWindow' && permission !== 'denied' && (
        <Button kind="quiet" size="small" label={t('recheck')} busy={recheck.busy} onPress={recheck.run} />
      )}
    </>
  );
}

function PasscodeForm({ door }: { door: Door }): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'entry' });
  const form = useSchemaForm(passcodeSchema, { passcode: '' });
  const submit = submitWith(form, ({ passcode }) => door.enter(passcode));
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
