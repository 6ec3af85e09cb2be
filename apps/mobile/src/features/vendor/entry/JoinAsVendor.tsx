import { isOpenTo, opensAt, type ListedShow, type OwnEntry } from '@card-show/core';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ItemRow, Notice, Panel, Text } from '../../../components/ui';
import { useAttendance, useMe, useOnline } from '../../../hooks/session';
import { useShowClock } from '../../../hooks/shows';
import { useTask } from '../../../hooks/useTask';
import { formatDayAndTime } from '../../../lib/format';
import { tablesLine } from '../../shared/floorPlan/words';
import { RemoveStaffButton } from '../../shared/staff/StaffRow';
import { WhatYouSell } from '../myTable/WhatYouSell';
import { ApprovalForm } from './ApprovalForm';
import { PasscodeOrApproval } from './PasscodeOrApproval';
import { useVendorJoin, type VendorJoin } from './useVendorJoin';
import { WaitingRequest } from './WaitingRequest';

/** Walks in when the request that the vendor is waiting on is approved, unless that would take them out of another show. */
function useEntryOnApproval({ show, entry, state }: VendorJoin, enter: () => unknown): void {
  const online = useOnline();
  const isElsewhere = (useAttendance()?.show.id ?? show.id) !== show.id;
  const waited = useRef(false);
  const walkIn = useEffectEvent(enter);
  const waiting = entry?.waiting;
  useEffect(() => {
    if (waiting) waited.current = true;
    if (!waited.current || state.step !== 'approved' || !online) return;
    waited.current = false;
    if (!isElsewhere) walkIn();
  }, [waiting, state.step, online, isElsewhere]);
}

/** Vendor entry to one show. Key it by the show. */
export function JoinAsVendor({ show, entries }: { show: ListedShow; entries: readonly OwnEntry[] }): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'entry' });
  const { t: staffWords } = useTranslation('staff', { keyPrefix: 'entry' });
  const me = useMe();
  const isOpen = isOpenTo('vendor', show, useShowClock());
  const join = useVendorJoin(show, entries);
  const { entry, state } = join;
  const { run, busy, problem } = useTask(() => join.enter(), { inline: true });
  useEntryOnApproval(join, run);

  // The server asked for the passcode where this device's clock or position said otherwise.
  const refused = state.step === 'free' && problem?.code === 'PASSCODE_REQUIRED';
  const lockedBy = state.step === 'locked' ? state.why : refused ? 'noPosition' : null;
  const labels = entry?.tables.map(({ label }) => label) ?? [];
  const time = formatDayAndTime(opensAt('vendor', show), show.timeZone);
  return (
    <Panel title={entry?.asStaff ? staffWords('title') : t(`headline.${state.step}`)} testID="join-as-vendor">
      {entry && state.step !== 'denied' && (
        <ItemRow
          icon="storefront-outline"
          title={entry.businessName}
          detail={labels.length > 0 ? tablesLine(labels) : undefined}
        />
      )}
      {state.step === 'unlisted' && (
        <>
          <Text tone="soft">{t('unlisted', { email: me.email })}</Text>
          <ApprovalForm showId={show.id} />
        </>
      )}
      {state.step === 'waiting' && entry && (
        <WaitingRequest entry={entry} message={t(isOpen ? 'waiting' : 'waitingEarly')} />
      )}
      {state.step === 'denied' && <Notice message={t('denied')} />}
      {state.step === 'early' && <Notice tone="accent" message={t('early', { time })} />}
      {state.step === 'early' && !entry?.asStaff && <WhatYouSell showId={show.id} sells={entry?.sells} />}
      {lockedBy && entry && <PasscodeOrApproval join={join} entry={entry} why={lockedBy} />}
      {!lockedBy && (state.step === 'free' || state.step === 'approved') && (
        <>
          <Text tone="soft">{entry?.asStaff ? staffWords('body') : t(state.step)}</Text>
          <Notice message={problem?.message} />
          <Button label={entry?.asStaff ? staffWords('enter') : t('enter')} busy={busy} onPress={run} />
        </>
      )}
      {entry?.asStaff && <RemoveStaffButton showId={show.id} person={me} />}
    </Panel>
  );
}
