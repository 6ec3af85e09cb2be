import type { Layout, Table } from '@card-show/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, ItemRow, Panel, Tag } from '../../../components/ui';
import { isPlaced } from '../../shared/floorPlan/geometry';
import { SearchList } from '../../shared/floorPlan/SearchList';

type Row = Table & { holders: string };

const textOf = ({ label, holders }: Row): string => `${label} ${holders}`;

export function TableList({ layout, onOpen }: { layout: Layout; onOpen: (tableId: string) => void }): ReactElement {
  const { t } = useTranslation('floor');
  const rows = useMemo(() => {
    const holders = new Map<string, string[]>();
    for (const { businessName, tables } of layout.vendors) {
      for (const label of tables) holders.set(label, [...(holders.get(label) ?? []), businessName]);
    }
    return layout.tables.map((table): Row => ({ ...table, holders: holders.get(table.label)?.join(', ') ?? '' }));
  }, [layout]);

  const empty = <EmptyView icon="grid-outline" title={t('editor.noTables')} hint={t('editor.noTablesHint')} />;
  return (
    <SearchList label={t('findVendor')} items={rows} textOf={textOf} keyOf={({ id }) => id} empty={empty}>
      {(row) => (
        <Panel rows>
          <ItemRow
            title={row.label}
            detail={row.holders || t('editor.free')}
            trailing={!isPlaced(row) && <Tag tone="caution" label={t('editor.unplaced')} />}
            onPress={() => onOpen(row.id)}
          />
        </Panel>
      )}
    </SearchList>
  );
}
