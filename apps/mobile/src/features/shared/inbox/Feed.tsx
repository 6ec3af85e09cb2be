import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, CardBacks, List, LoadFailed, Notice, Stack } from '../../../components/ui';
import { useMe } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { problemOfKind } from '../../../lib/problem';
import { alertsRead, selectAlerts } from '../../../store/alerts';
import { inboxWanted, messagesSeen, selectInbox } from '../../../store/inbox/slice';
import { fetchOlder } from '../../../store/inbox/sync';
import { selectReconnecting } from '../../../store/connection';
import { space } from '../../../theme';
import { feedOf } from './feedItems';
import { FeedCard } from './FeedCard';
import { useSeen } from './useSeen';

/** The whole inbox, or with `showId` only the messages of that show. What it shows is marked read. */
export function Feed({ showId }: { showId?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const me = useMe();
  const { messages, loaded, olderUnread } = useAppSelector(selectInbox);
  const alerts = useAppSelector(selectAlerts);
  const items = useMemo(() => {
    const own = showId ? messages.filter((message) => message.showId === showId) : messages;
    return feedOf(own, showId ? [] : alerts, me);
  }, [messages, alerts, me, showId]);

  const fresh = useSeen(items, () => {
    const [newest] = messages;
    const anyUnread = olderUnread > 0 || messages.some(({ read }) => !read);
    if (newest && anyUnread) dispatch(messagesSeen({ from: 0, through: newest.seq, showId }));
    if (!showId) dispatch(alertsRead({}));
  });

  return (
    <List
      data={items}
      extraData={fresh}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FeedCard item={item} fresh={fresh.has(item.id)} />}
      ListEmptyComponent={loaded ? <NoMessages atShow={!!showId} /> : <NotLoaded />}
      ListFooterComponent={<Older />}
    />
  );
}

function NoMessages({ atShow }: { atShow: boolean }): ReactElement {
  const { t } = useTranslation('inbox');
  const key = atShow ? 'emptyAtShow' : 'empty';
  return <EmptyView icon="mail-open-outline" title={t(key)} hint={t(`${key}Hint`)} />;
}

function NotLoaded(): ReactElement {
  const dispatch = useAppDispatch();
  const { problem } = useAppSelector(selectInbox);
  const offline = useAppSelector(selectReconnecting);
  const error = problem ?? (offline && problemOfKind('offline'));
  return error ? <LoadFailed error={error} onRetry={() => dispatch(inboxWanted())} /> : <CardBacks />;
}

function Older(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const { next, problem } = useAppSelector(selectInbox);
  const { run, busy } = useTask((before: number) => dispatch(fetchOlder(before)));
  if (next === null) return null;
  return (
    <Stack gap="sm" style={{ paddingTop: space.md }}>
      <Notice message={problem?.message} />
      <Button kind="secondary" label={t('older')} busy={busy} onPress={() => run(next)} />
    </Stack>
  );
}
