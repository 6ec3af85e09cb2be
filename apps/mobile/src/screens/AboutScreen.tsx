import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Panel, Text } from '../components/ui';
import { CatalogCredits } from '../features/shared/search/CatalogCredits';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Page title={t('about.title')}>
      <Panel title={t('common:appName')} gap="sm">
        <Text>{t('about.purpose')}</Text>
        <Text size="detail" tone="soft">
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Panel>
      <Panel title={t('about.disclaimerTitle')} gap="sm">
        <Text>{t('about.disclaimer')}</Text>
      </Panel>
      <CatalogCredits />
    </Page>
  );
}
