import { verifyCodeSchema } from '@card-show/core/basics';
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
} from '../../../components/ui/basics';
import { useTask } from '../../../hooks/useTask';
import type { SignIn } from '../../../services/signIn';
import { SubmitStep } from './SubmitStep';

interface Props {
  signIn: SignIn;
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ signIn, email, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const form = useSchemaForm(verifyCodeSchema, { email, code: '' });
  const submit = submitWith(form, signIn.verifyCode);
  const resend = useTask(async () => {
    await signIn.requestCode(email);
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
