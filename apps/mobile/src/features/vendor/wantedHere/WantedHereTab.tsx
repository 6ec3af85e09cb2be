import { WALK_RULES } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, List, QueryView, Sheet } from '../../../components/ui';
import { useInView } from '../../../hooks/inView';
import { useAppSelector } from '../../../hooks/store';
import { cardTitle } from '../../../lib/cardLabel';
import { useAnswerWantedMutation, useWantedHereQuery } from '../../../store/endpoints/walks';
import { selectShowId } from '../../../store/session/slice';
import { AnswerForm } from './AnswerForm';
import { WantedItemRow, type SendAnswer } from './WantedItemRow';

const { wantedPage, maxWantedListed } = WALK_RULES;

/** What the hall is still looking for, to go through in a lull. */
export function WantedHereTab(): ReactElement {
  const { t } = useTranslation('walk');
  useInView('wantedHere');
  const params = { id: useAppSelector(selectShowId) ?? '' };
  const [limit, setLimit] = useState<number>(wantedPage);
  const [openKey, setOpenKey] = useState<string>();
  const query = useWantedHereQuery({ params, query: { limit } });
  const [answerWanted] = useAnswerWantedMutation();
  const send: SendAnswer = (body) => answerWanted({ params, body }).unwrap();
  const opened = query.data?.items.find(({ key }) => key === openKey);
  const close = (): void => setOpenKey(undefined);

  return (
    <>
      {/* The shorter list stays while a longer one loads. */}
      <QueryView padded query={{ ...query, currentData: query.data }}>
        {({ items, total }) => (
          <List
            data={items}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => <WantedItemRow item={item} send={send} onOpen={() => setOpenKey(item.key)} />}
            ListEmptyComponent={
              <EmptyView icon="people-outline" title={t('wanted.empty')} hint={t('wanted.emptyHint')} />
            }
            ListFooterComponent={
              limit < Math.min(total, maxWantedListed) ? (
                <Button kind="quiet" label={t('wanted.more')} onPress={() => setLimit(limit + wantedPage)} />
              ) : null
            }
          />
        )}
      </QueryView>
      {opened && (
        <Sheet visible title={cardTitle(opened.card)} onClose={close}>
          <AnswerForm item={opened} send={(answer) => send(answer).then(close)} />
        </Sheet>
      )}
    </>
  );
}
