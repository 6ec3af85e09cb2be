import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow, Panel, QueryView, Tag } from '../../../components/ui';
import { formatDay } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';
import { useMySubmissionsQuery } from '../../../store/endpoints/content';

const TONES = { pending: 'caution', approved: 'good', rejected: 'neutral' } as const;

export function MySubmissions(): ReactNode {
  const { t } = useTranslation('content', { keyPrefix: 'submit' });
  const query = useMySubmissionsQuery();
  return (
    <QueryView query={query} isEmpty={({ submissions }) => submissions.length === 0} empty={null}>
      {({ submissions }) => (
        <Panel rows title={t('mine')}>
          {submissions.map(({ id, name, startsAt, timeZone, status, showId }) => (
            <ItemRow
              key={id}
              title={name}
              detail={formatDay(startsAt, timeZone)}
              trailing={<Tag label={t(`status.${status}`)} tone={TONES[status]} />}
              onPress={showId ? () => goTo({ screen: 'OrganizerShow', params: { showId } }) : undefined}
            />
          ))}
        </Panel>
      )}
    </QueryView>
  );
}
