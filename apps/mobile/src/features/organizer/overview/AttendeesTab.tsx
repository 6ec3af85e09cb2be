import { attendeeGroupSchema, ATTENDEES_PER_PAGE, type AttendeeGroup } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyView,
  ChoiceRow,
  Gradually,
  IconButton,
  Inline,
  Panel,
  QueryView,
  Scroll,
  SearchField,
  Text,
} from '../../../components/ui';
import { useAttendeesQuery } from '../../../store/endpoints/shows';
import { AttendeeRow } from './AttendeeRow';
import { useShowIsOver } from './useShowIsOver';

export function AttendeesTab({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'attendees' });
  const [wanted, setWanted] = useState({ group: 'everyone' as AttendeeGroup, q: '', page: 1 });
  const { group, q, page } = wanted;
  const query = useAttendeesQuery({ params: { id: showId }, query: wanted });
  const isOver = useShowIsOver(showId);
  // The last people on the last page have left.
  if (page > 1 && query.currentData?.attendees.length === 0) setWanted({ ...wanted, page: page - 1 });

  return (
    <Scroll>
      <SearchField label={t('search')} value={q} onChangeText={(text) => setWanted({ group, q: text, page: 1 })} />
      <ChoiceRow
        scroll
        label={t('group')}
        hideLabel
        options={attendeeGroupSchema.options.map((value) => ({ value, label: t(`groups.${value}`) }))}
        value={group}
        onChange={(chosen) => setWanted({ group: chosen, q, page: 1 })}
      />
      <QueryView
        query={query}
        isEmpty={({ total }) => total === 0}
        empty={<EmptyView icon="people-outline" title={q.trim() ? t('noMatch') : t(`empty.${group}`)} />}
      >
        {({ attendees, total }) => (
          <>
            <Panel rows>
              <Gradually>
                {attendees.map((attendee) => (
                  <AttendeeRow
                    key={attendee.userId}
                    showId={showId}
                    attendee={attendee}
                    removed={group === 'removed'}
                    readOnly={isOver}
                  />
                ))}
              </Gradually>
            </Panel>
            <Pager page={page} total={total} onTurn={(to) => setWanted({ ...wanted, page: to })} />
          </>
        )}
      </QueryView>
    </Scroll>
  );
}

function Pager({
  page,
  total,
  onTurn,
}: {
  page: number;
  total: number;
  onTurn: (page: number) => void;
}): ReactElement | null {
  const { t } = useTranslation('organizer', { keyPrefix: 'attendees' });
  if (total <= ATTENDEES_PER_PAGE) return null;
  const to = Math.min(total, page * ATTENDEES_PER_PAGE);
  return (
    <Inline style={{ justifyContent: 'center' }}>
      {page > 1 && <IconButton icon="chevron-back" label={t('previous')} onPress={() => onTurn(page - 1)} />}
      <Text size="detail" tone="soft">
        {t('range', { from: (page - 1) * ATTENDEES_PER_PAGE + 1, to, total })}
      </Text>
      {to < total && <IconButton icon="chevron-forward" label={t('next')} onPress={() => onTurn(page + 1)} />}
    </Inline>
  );
}
