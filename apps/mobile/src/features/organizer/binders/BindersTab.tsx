import type { Binder } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, List, QueryView } from '../../../components/ui';
import { useBindersQuery } from '../../../store/endpoints/floor';
import { BinderRow } from '../../shared/showMap/BinderRow';
import { BinderSheet } from './BinderSheet';

export function BindersTab({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('floor');
  const query = useBindersQuery({ params: { id: showId } });
  const [editing, setEditing] = useState<{ binder?: Binder }>();
  const regions = [...new Set(query.currentData?.binders.map(({ region }) => region))];
  return (
    <>
      <QueryView query={query} padded>
        {({ binders }) => (
          <List
            data={binders}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <BinderRow binder={item} onPress={() => setEditing({ binder: item })} />}
            ListHeaderComponent={<Button icon="add" label={t('binders.add')} onPress={() => setEditing({})} />}
            ListEmptyComponent={
              <EmptyView icon="book-outline" title={t('binders.noneYet')} hint={t('binders.noneYetHint')} />
            }
          />
        )}
      </QueryView>
      {editing && (
        <BinderSheet showId={showId} binder={editing.binder} regions={regions} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
