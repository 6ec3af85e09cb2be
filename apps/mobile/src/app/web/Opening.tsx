import { SECOND } from '@card-show/core/basics';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { NavyHeader, Notice, Page } from '../../components/ui/basics';
import { colors } from '../../theme';

/** Shown until the whole app has arrived. From the device's own copy that is too quick to need explaining. */
export function Opening({ failed }: { failed: boolean }): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), 2 * SECOND);
    return () => clearTimeout(timer);
  }, []);
  const subline = isSlow ? t('openingSubline') : undefined;
  return (
    <Page header={<NavyHeader kicker={t('common:appName')} headline={t('opening')} subline={subline} />}>
      {isSlow && <ActivityIndicator aria-hidden size="large" color={colors.accent} />}
      {failed && <Notice tone="caution" message={t('stillTrying')} />}
    </Page>
  );
}
