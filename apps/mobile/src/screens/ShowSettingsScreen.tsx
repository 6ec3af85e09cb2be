import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, QueryView } from '../components/ui';
import { SettingsForm } from '../features/organizer/showSettings/SettingsForm';
import type { ScreenProps } from '../lib/routes';
import { useOwnShowQuery } from '../store/endpoints/shows';

export function ShowSettingsScreen({ route }: ScreenProps<'ShowSettings'>): ReactElement {
  const showId = route.params?.showId;
  return showId ? <SavedShow showId={showId} /> : <SettingsForm />;
}

function SavedShow({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('organizer');
  const query = useOwnShowQuery({ params: { id: showId } });
  if (query.currentData) return <SettingsForm key={showId} show={query.currentData} />;
  return (
    <Page wide title={t('settings.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
