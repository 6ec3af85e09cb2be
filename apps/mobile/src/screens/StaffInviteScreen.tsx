import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../components/ui';
import { AcceptInvite } from '../features/vendor/staff/AcceptInvite';
import type { ScreenProps } from '../lib/routes';

export function StaffInviteScreen({ route }: ScreenProps<'StaffInvite'>): ReactElement {
  const { t } = useTranslation('staff');
  const { token } = route.params;
  return (
    <Page title={t('accept.title')}>
      <AcceptInvite key={token} token={token} />
    </Page>
  );
}
