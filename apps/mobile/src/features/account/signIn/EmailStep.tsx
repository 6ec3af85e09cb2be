import { requestCodeSchema } from '@card-show/core/basics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText, NavyHeader, Page, submitWith, useSchemaForm } from '../../../components/ui/basics';
import type { AwaitedCode, SignIn } from '../../../services/signIn';
import { HowItWorks } from './HowItWorks';
import { SubmitStep } from './SubmitStep';

interface Props {
  signIn: SignIn;
  email: string;
  invited: boolean;
  onAsked: (awaited: AwaitedCode) => void;
}

export function EmailStep({ signIn, email, invited, onAsked }: Props): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const form = useSchemaForm(requestCodeSchema, { email });
  const submit = submitWith(form, (body) => signIn.requestCode(body.email).then(onAsked));
  const purpose = invited ? 'invited.' : '';
  return (
    <Page
      header={
        <NavyHeader kicker={t('common:appName')} headline={t(`${purpose}headline`)} subline={t(`${purpose}subline`)} />
      }
    >
      <FormText
        form={form}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <SubmitStep form={form} label={t('sendCode')} onPress={submit} />
      {!invited && <HowItWorks />}
    </Page>
  );
}
