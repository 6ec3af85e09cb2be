import { verifyCodeSchema } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormText,
  NavyHeader,
  Page,
  showToast,
  Stack,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { useRequestCodeMutation } from '../../../store/endpoints/accounts';
import { signIn } from '../../../store/session/thunks';
import { SubmitStep } from './SubmitStep';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestCodeMutation();
  const form = useSchemaForm(verifyCodeSchema, { email, code: '' });
  const submit = submitWith(form, (body) => dispatch(signIn(body)));
  const resend = useTask(async () => {
    await requestCode({ body: { email } }).unwrap();
    form.reset();
    showToast(t('resent'), { tone: 'good' });
  });
  return (
    <Page
      header={
        <NavyHeader kicker={t('common:appName')} headline={t('codeHeadline')} subline={t('codeSentTo', { email })} />
      }
    >
      <FormText
        form={form}
        name="code"
        label={t('code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <SubmitStep form={form} label={t('verify')} onPress={submit} />
      <Stack gap="xs">
        <Button kind="quiet" label={t('resend')} busy={resend.busy} onPress={resend.run} />
        <Button kind="quiet" label={t('changeEmail')} onPress={onChangeEmail} />
      </Stack>
    </Page>
  );
}
