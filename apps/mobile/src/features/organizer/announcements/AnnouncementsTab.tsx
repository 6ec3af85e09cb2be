import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, List, Notice, QueryView, Stack, Text } from '../../../components/ui';
import { useSentMessagesQuery } from '../../../store/endpoints/messages';
import { useOwnShowQuery } from '../../../store/endpoints/shows';
import { FeedCard } from '../../shared/inbox/FeedCard';
import { AnnouncementForm } from './AnnouncementForm';

const ICONS = { everyone: 'megaphone-outline', vendors: 'storefront-outline', user: 'person-outline' } as const;

/** The organizer's broadcasts and direct messages: a form, and what has been sent. */
export function AnnouncementsTab({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'sent' });
  const sent = useSentMessagesQuery({ params: { id: showId } });
  const status = useOwnShowQuery({ params: { id: showId } }).currentData?.status;
  return (
    <List
      data={sent.currentData?.messages}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <Stack>
          {status === 'draft' || status === 'ended' ? (
            <Notice tone="accent" message={t(`closed.${status}`)} />
          ) : (
            <AnnouncementForm showId={showId} />
          )}
          <Text role="heading" aria-level={2} size="heading">
            {t('title')}
          </Text>
        </Stack>
      }
      ListEmptyComponent={
        <QueryView query={sent}>
          {() => <EmptyView icon="megaphone-outline" title={t('empty')} hint={t('emptyHint')} />}
        </QueryView>
      }
      renderItem={({ item: { audience, toName, body, sentAt } }) => (
        <FeedCard item={{ icon: ICONS[audience], title: t(audience, { name: toName ?? '' }), body, at: sentAt }} />
      )}
    />
  );
}
