import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Panel, QueryView, Question, Sheet, Text } from '../../components/ui';
import { useTask } from '../../hooks/useTask';
import { shareLink } from '../../services/share';
import { useReplaceTableLinkMutation, useTableLinkQuery } from '../../store/endpoints/floor';

export function LinkSheet({ showId, onClose }: { showId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('floor');
  const show = { params: { id: showId } };
  const query = useTableLinkQuery(show);
  const [replace] = useReplaceTableLinkMutation();
  const [asking, setAsking] = useState(false);
  return (
    <Sheet visible title={t(asking ? 'link.replaceTitle' : 'link.shareTitle')} onClose={onClose}>
      {asking ? (
        <Question
          body={t('link.replaceBody')}
          confirmLabel={t('link.replace')}
          onConfirm={() => replace(show).unwrap()}
          onClose={() => setAsking(false)}
        />
      ) : (
        <QueryView query={query}>
          {({ url }) => <Link key={url} url={url} checking={query.isFetching} onReplace={() => setAsking(true)} />}
        </QueryView>
      )}
    </Sheet>
  );
}

function Link({ url, checking, onReplace }: { url: string; checking: boolean; onReplace: () => void }): ReactElement {
  const { t } = useTranslation(['floor', 'common']);
  const [outcome, setOutcome] = useState<string>();
  const share = useTask(async () => setOutcome(await shareLink(url)), { inline: true });
  return (
    <>
      <Text tone="soft">{t('link.shareBody')}</Text>
      <Panel>
        <Text size="detail" selectable>
          {url}
        </Text>
      </Panel>
      <Notice tone="good" message={outcome === 'copied' ? t('common:linkCopied') : undefined} />
      <Notice message={share.problem?.message} />
      <Button icon="share-outline" label={t('link.share')} busy={checking} onPress={share.run} />
      <Button kind="quiet" label={t('link.replace')} onPress={onReplace} />
    </>
  );
}
