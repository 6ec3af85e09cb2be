import { foldText, type Want } from '@card-show/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, List, SearchField, Sheet, Stack } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { cardTitle } from '../../../lib/cardLabel';
import { askDetails } from '../../../lib/pingLabel';
import { changeWants, type WantChange } from '../../../store/wants/commands';
import type { WantValues } from './WantedCard';
import { HerePanel } from '../walk/HerePanel';
import { WantEditor } from './WantEditor';
import { WantRow } from './WantRow';

/** A list this long gets a box that narrows it. */
const LONG_LIST = 15;

function narrowed(wants: Want[], filter: string): Want[] {
  const words = foldText(filter).split(' ');
  const hasWords = (text: string): boolean => words.every((word) => text.includes(word));
  return filter ? wants.filter((want) => hasWords(foldText(`${cardTitle(want.card)} ${askDetails(want)}`))) : wants;
}

/** Only what the collector changed, so that a purchase or an edit made meanwhile stands. */
const changesTo = (opened: WantValues, saved: WantValues): Partial<WantValues> =>
  Object.fromEntries(
    Object.entries(saved).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name as keyof WantValues]),
    ),
  );

/** The list. A card that is ticked off keeps its place, so that nothing moves under a thumb. */
export function Wants({ wants }: { wants: Want[] }): ReactElement {
  const { t } = useTranslation('wants');
  const dispatch = useAppDispatch();
  const [filter, setFilter] = useState('');
  const [opened, setOpened] = useState<Want>();
  const shown = useMemo(() => narrowed(wants, filter), [wants, filter]);

  function finish(change: WantChange): void {
    dispatch(changeWants.queue(change));
    setOpened(undefined);
  }

  return (
    <>
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WantRow want={item} onOpen={setOpened} />}
        ListHeaderComponent={
          <Stack gap="md">
            <HerePanel />
            {(wants.length >= LONG_LIST || !!filter) && (
              <SearchField label={t('filter')} value={filter} onChangeText={setFilter} />
            )}
          </Stack>
        }
        ListEmptyComponent={<EmptyView icon="search-outline" title={t('noMatch')} />}
      />
      {opened && (
        <Sheet visible title={t('form.title')} onClose={() => setOpened(undefined)}>
          <WantEditor
            want={opened}
            saveLabel={t('form.save')}
            onSave={(saved) => finish({ ...changesTo(opened, saved), ids: [opened.id] })}
          >
            <Button kind="quiet" label={t('form.remove')} onPress={() => finish({ ids: [opened.id], remove: true })} />
          </WantEditor>
        </Sheet>
      )}
    </>
  );
}
