import { verifyCodeSchema } from '@card-show/core/basics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormText,
  NavyHeader,
  Notice,
  Page,
  showToast,
  Stack,
  submitWith,
  useSchemaForm,
} from '../../../components/ui/basics';
import { useTask } from '../../../hooks/useTask';
import type { AwaitedCode, SignIn } from '../../../services/signIn';
import { SubmitStep } from './SubmitStep';
import { useEmailStatus } from './useEmailStatus';

interface Props {
  signIn: SignIn;
  awaited: AwaitedCode;
  onAsked: (awaited: AwaitedCode) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ signIn, awaited, onAsked, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const { email, waitingId, sentEarlier } = awaited;
  const { status, reason } = useEmailStatus(signIn, waitingId);
  const form = useSchemaForm(verifyCodeSchema, { email, code: '' });
  const submit = submitWith(form, signIn.verifyCode);
  const resend = useTask(async () => {
    const asked = await signIn.requestCode(email);
    onAsked(asked);
    form.reset();
    if (!asked.waitingId && !asked.sentEarlier) showToast(t('resent'), { tone: 'good' });
  });
  return (
    <Page
      header={
        <NavyHeader
          kicker={t('common:appName')}
          headline={t(`mail.${status}.headline`)}
          subline={t(`mail.${status}.subline`, { email })}
        />
      }
    >
      {status === 'waiting' && <Notice tone="caution" message={t('mail.waiting.advice')} />}
      {sentEarlier && <Notice tone="accent" message={t('mail.sentEarlier')} />}
      <Notice message={reason ?? undefined} />
      <FormText
        form={form}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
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
