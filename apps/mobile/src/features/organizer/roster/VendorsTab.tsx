import { isExpectedVendor, type RosterEntry } from '@card-show/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, EmptyView, Button, Chip, Inline, List, QueryView, Sheet, Stack } from '../../../components/ui';
import { useDecideEntryMutation, useRemoveVendorMutation, useRosterQuery } from '../../../store/endpoints/roster';
import { useSearch } from '../../shared/floorPlan/SearchList';
import { useShowIsOver } from '../overview/useShowIsOver';
import { RosterExport } from './RosterExport';
import { RosterImport } from './RosterImport';
import { VendorCard } from './VendorCard';
import { VendorForm } from './VendorForm';

type OpenSheet = { kind: 'add' } | { kind: 'edit' | 'deny' | 'remove'; vendor: RosterEntry };

const textOf = ({ businessName, email, phone, notes, tables }: RosterEntry): string =>
  [businessName, email, phone, notes, ...tables.map(({ label }) => label)].join(' ');

const isAwaited = (vendor: RosterEntry): boolean => isExpectedVendor(vendor) && !vendor.arrived;

export function VendorsTab({ showId }: { showId: string }): ReactElement {
  const query = useRosterQuery({ params: { id: showId } });
  return (
    <QueryView padded query={query}>
      {({ vendors }) => <Roster showId={showId} vendors={vendors} />}
    </QueryView>
  );
}

function Roster({ showId, vendors }: { showId: string; vendors: RosterEntry[] }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'roster' });
  const isOver = useShowIsOver(showId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [onlyAwaited, setOnlyAwaited] = useState(false);
  const awaited = useMemo(() => vendors.filter(isAwaited), [vendors]);
  const shown = onlyAwaited ? awaited : vendors;
  const { found, field } = useSearch(shown, textOf, t('search'));
  const header = (
    <Stack gap="md">
      {!isOver && (
        <Inline wrap>
          <Button style={{ flexGrow: 1 }} icon="add" label={t('add')} onPress={() => setSheet({ kind: 'add' })} />
          <RosterImport showId={showId} />
        </Inline>
      )}
      {vendors.length > 0 && field}
      {vendors.length > 0 && (
        <Inline wrap style={{ justifyContent: 'space-between' }}>
          <Chip
            role="checkbox"
            label={t('notArrived', { count: awaited.length })}
            selected={onlyAwaited}
            onPress={() => setOnlyAwaited(!onlyAwaited)}
          />
          <RosterExport showId={showId} />
        </Inline>
      )}
    </Stack>
  );
  return (
    <>
      <List
        data={found}
        keyExtractor={({ id }) => id}
        getItemType={({ waiting }) => (waiting ? 'request' : 'vendor')}
        ListHeaderComponent={header}
        ListEmptyComponent={
          vendors.length > 0 ? (
            <EmptyView icon="search" title={t(shown.length > 0 ? 'noMatch' : 'allArrived')} />
          ) : (
            <EmptyView icon="storefront-outline" title={t('empty')} hint={t('emptyHint')} />
          )
        }
        renderItem={({ item: vendor }) => (
          <VendorCard
            showId={showId}
            vendor={vendor}
            onOpen={isOver ? undefined : (kind) => setSheet({ kind, vendor })}
          />
        )}
      />
      {sheet && <RosterSheet showId={showId} vendors={vendors} sheet={sheet} onChange={setSheet} />}
    </>
  );
}

interface SheetProps {
  showId: string;
  vendors: RosterEntry[];
  sheet: OpenSheet;
  onChange: (sheet: OpenSheet | null) => void;
}

function RosterSheet({ showId, vendors, sheet, onChange }: SheetProps): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'roster' });
  const [decide] = useDecideEntryMutation();
  const [remove] = useRemoveVendorMutation();
  const close = (): void => onChange(null);
  if (sheet.kind === 'add' || sheet.kind === 'edit') {
    const vendor = sheet.kind === 'edit' ? sheet.vendor : undefined;
    return (
      <Sheet visible title={t(sheet.kind)} onClose={close}>
        <VendorForm
          showId={showId}
          vendors={vendors}
          vendor={vendor}
          onDone={close}
          onRemove={(gone) => onChange({ kind: 'remove', vendor: gone })}
        />
      </Sheet>
    );
  }
  const { kind, vendor } = sheet;
  const params = { id: showId, entryId: vendor.id };
  return (
    <AskSheet
      visible
      title={t(`${kind}Title`, { name: vendor.businessName })}
      body={t(`${kind}Body`)}
      confirmLabel={t(kind)}
      onConfirm={() => (kind === 'deny' ? decide({ params, body: { status: 'denied' } }) : remove({ params })).unwrap()}
      onClose={close}
    />
  );
}
