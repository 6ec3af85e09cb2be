import { isExpectedVendor, type EntryStatus, type RosterEntry } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Inline, Panel, Stack, Tag, Tappable, Text } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { joinFacts } from '../../../lib/cardLabel';
import { useMarkArrivedMutation } from '../../../store/endpoints/roster';
import { PRESSED_OPACITY, type Tone } from '../../../theme';
import { tablesLine } from '../../shared/floorPlan/words';
import { StaffRow } from '../../shared/staff/StaffRow';
import { useApprove } from './useApprove';

const STATUS_TONES: Record<EntryStatus, Tone> = {
  listed: 'neutral',
  pending: 'neutral',
  approved: 'accent',
  denied: 'bad',
};

const OPENER = { flex: 1, minWidth: 0, flexDirection: 'row' } as const;

interface Props {
  showId: string;
  vendor: RosterEntry;
  /** Left out once the show has ended. */
  onOpen?: (sheet: 'edit' | 'deny') => void;
}

export function VendorCard({ showId, vendor, onOpen }: Props): ReactElement {
  if (vendor.waiting && onOpen) {
    return (
      <Panel testID="vendor-request">
        <Inline wrap gap="md">
          <Details vendor={vendor} />
          {/* The list recycles its rows, and a busy button must not pass to the next vendor. */}
          <Answers key={vendor.id} showId={showId} vendor={vendor} onDeny={() => onOpen('deny')} />
        </Inline>
      </Panel>
    );
  }
  return (
    <Panel testID="roster-vendor">
      <Inline>
        {onOpen ? (
          <Tappable
            role="button"
            onPress={() => onOpen('edit')}
            style={({ pressed }) => [OPENER, pressed && { opacity: PRESSED_OPACITY }]}
          >
            <Details vendor={vendor} />
          </Tappable>
        ) : (
          <Details vendor={vendor} />
        )}
        {onOpen && isExpectedVendor(vendor) && <ArrivedMark key={vendor.id} showId={showId} vendor={vendor} />}
      </Inline>
      {vendor.staff?.map((member) => (
        <StaffRow key={member.id} showId={showId} member={member} removable={!!onOpen} />
      ))}
    </Panel>
  );
}

function ArrivedMark({ showId, vendor: { id: entryId, businessName: name, arrived } }: Props): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'roster' });
  const [markArrived] = useMarkArrivedMutation();
  const { run, busy } = useTask(() =>
    markArrived({ params: { id: showId, entryId }, body: { arrived: !arrived } }).unwrap(),
  );
  return (
    <IconButton
      icon={arrived ? 'checkmark-circle' : 'checkmark-circle-outline'}
      tone={arrived ? 'good' : 'soft'}
      label={t(arrived ? 'undoArrivedNamed' : 'markArrivedNamed', { name })}
      disabled={busy}
      onPress={run}
    />
  );
}

function Details({
  vendor: { businessName, email, phone, notes, arrived, status, waiting, present, removed, tables },
}: {
  vendor: RosterEntry;
}): ReactElement {
  const { t } = useTranslation('organizer');
  return (
    <Stack gap="xs" style={{ flexGrow: 3, flexShrink: 1, flexBasis: 220, minWidth: 0 }}>
      <Text medium>{businessName}</Text>
      <Text size="detail" tone="soft">
        {joinFacts(email ?? t('roster.noEmail'), phone)}
      </Text>
      {!!notes && <Text size="detail">{notes}</Text>}
      <Inline wrap gap="xs">
        {waiting && <Tag tone="caution" icon="time-outline" label={t('roster.waiting')} />}
        {present && <Tag tone="good" label={t('roster.present')} />}
        {arrived && !present && <Tag tone="good" label={t('roster.arrived')} />}
        {removed && <Tag tone="bad" label={t('roster.removed')} />}
        <Tag tone={STATUS_TONES[status]} label={t(`roster.status.${status}`)} />
        {tables.length > 0 && <Tag label={tablesLine(tables.map(({ label }) => label))} />}
      </Inline>
    </Stack>
  );
}

function Answers({
  showId,
  vendor,
  onDeny,
}: {
  showId: string;
  vendor: RosterEntry;
  onDeny: () => void;
}): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'roster' });
  const { run, busy } = useTask(useApprove(showId));
  const name = vendor.businessName;
  return (
    <Inline style={{ flexGrow: 1, flexBasis: 220 }}>
      <Button grow kind="secondary" size="small" label={t('deny')} spoken={t('denyNamed', { name })} onPress={onDeny} />
      <Button
        grow
        size="small"
        label={t('approve')}
        spoken={t('approveNamed', { name })}
        busy={busy}
        onPress={() => run(vendor)}
      />
    </Inline>
  );
}
