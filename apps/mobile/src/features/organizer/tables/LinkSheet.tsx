import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Panel, QueryView, Question, Sheet, Text } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { saveFile } from '../../../services/files/saveFile';
import { shareLink } from '../../../services/share';
import { useReplaceTableLinkMutation, useTableLinkQuery } from '../../../store/endpoints/floor';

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
          {({ url, qrPng }) => (
            <TableLink
              key={url}
              url={url}
              qrPng={qrPng}
              checking={query.isFetching}
              onReplace={() => setAsking(true)}
            />
          )}
        </QueryView>
      )}
    </Sheet>
  );
}

interface TableLinkProps {
  url: string;
  qrPng: string;
  checking: boolean;
  onReplace: () => void;
}

function TableLink({ url, qrPng, checking, onReplace }: TableLinkProps): ReactElement {
  const { t } = useTranslation(['floor', 'common']);
  const [outcome, setOutcome] = useState<string>();
  const share = useTask(async () => setOutcome(await shareLink(url)), { inline: true });
  const shareQr = useTask(() => saveFile(t('link.qrFile'), 'png', qrPng), { inline: true });
  return (
    <>
      <Text tone="soft">{t('link.shareBody')}</Text>
      <Panel>
        <Text size="detail" selectable>
          {url}
        </Text>
      </Panel>
      <Notice tone="good" message={outcome === 'copied' ? t('common:linkCopied') : undefined} />
      <Notice message={(share.problem ?? shareQr.problem)?.message} />
      <Button icon="share-outline" label={t('link.share')} busy={checking} onPress={share.run} />
      <Button kind="secondary" icon="qr-code-outline" label={t('link.qr')} disabled={checking} onPress={shareQr.run} />
      <Button kind="quiet" label={t('link.replace')} onPress={onReplace} />
    </>
  );
}
