import type { Layout, Table } from '@card-show/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ItemRow, Notice, Text } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { joinFacts } from '../../../lib/cardLabel';
import { useAssignTableMutation, useUnassignTableMutation } from '../../../store/endpoints/floor';
import { useSearch } from '../../shared/floorPlan/SearchList';
import { tablesLine } from '../../shared/floorPlan/words';

type Vendor = Layout['vendors'][number];

interface Props {
  showId: string;
  table: Table;
  vendors: Vendor[];
}

const MAX_OFFERED = 5;

const textOf = ({ businessName, email }: Vendor): string => `${businessName} ${email}`;

/** Who holds a table, and who could: those with no table come first. */
export function Holders({ showId, table, vendors }: Props): ReactElement {
  const { t } = useTranslation('floor');
  const others = useMemo(
    () =>
      vendors
        .filter(({ tables }) => !tables.includes(table.label))
        .sort((a, b) => Math.sign(a.tables.length) - Math.sign(b.tables.length)),
    [vendors, table.label],
  );
  const { found, field } = useSearch(others, textOf, t('editor.assignSearch'));
  const row = (vendor: Vendor): ReactElement => <VendorRow key={vendor.entryId} {...{ showId, table, vendor }} />;
  const note =
    found.length === 0
      ? t('noMatch')
      : found.length > MAX_OFFERED && t('editor.moreVendors', { count: found.length - MAX_OFFERED });

  if (vendors.length === 0) return <Notice tone="neutral" message={t('editor.noVendors')} />;
  return (
    <View>
      {vendors.filter(({ tables }) => tables.includes(table.label)).map(row)}
      {others.length > 0 && (
        <>
          {field}
          {found.slice(0, MAX_OFFERED).map(row)}
          {note && (
            <Text size="detail" tone="soft">
              {note}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

function VendorRow({ showId, table, vendor }: Omit<Props, 'vendors'> & { vendor: Vendor }): ReactElement {
  const { t } = useTranslation('floor');
  const [assign] = useAssignTableMutation();
  const [unassign] = useUnassignTableMutation();
  const action = vendor.tables.includes(table.label) ? 'unassign' : 'assign';
  const params = { id: showId, tableId: table.id, entryId: vendor.entryId };
  const { run, busy, problem } = useTask(() => ({ assign, unassign })[action]({ params }).unwrap(), { inline: true });
  const name = vendor.businessName;
  return (
    <>
      <ItemRow
        title={name}
        detail={joinFacts(tablesLine(vendor.tables), vendor.email)}
        trailing={
          <Button
            kind="secondary"
            size="small"
            label={t(`editor.${action}`)}
            spoken={t(`editor.${action}Spoken`, { name })}
            busy={busy}
            onPress={run}
          />
        }
      />
      <Notice message={problem?.message} />
    </>
  );
}
