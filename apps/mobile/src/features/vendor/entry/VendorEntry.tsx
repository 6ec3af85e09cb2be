import { showRoutes, type Show } from '@card-show/core';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardBacks, ItemRow, NavyHeader, Page, Panel, QueryView } from '../../../components/ui';
import { useAttendance, useMe } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { goTo } from '../../../lib/navigate';
import { useOwnEntriesQuery } from '../../../store/endpoints/roster';
import { callRoute } from '../../../store/server';
import { DealsRow } from '../../shared/deals/DealsRow';
import { ResultsRow } from '../../shared/reports/ResultsRow';
import { LeavesOtherShow } from '../../shared/shows/LeavesOtherShow';
import { ShowIdForm } from '../../shared/shows/ShowIdForm';
import { ShowList } from '../../shared/shows/ShowList';
import { showDates } from '../../shared/shows/showWords';
import { useLobby } from '../../shared/shows/useLobby';
import { likelyShow } from './entryStep';
import { JoinAsVendor } from './JoinAsVendor';

/** The Vendor Portal for someone who is not in as a vendor: choose the show, then enter it. */
export function VendorEntry(): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'entry' });
  const dispatch = useAppDispatch();
  const { roles } = useMe();
  const attendedId = useAttendance()?.show.id;
  const lobby = useLobby();
  const ownEntries = useOwnEntriesQuery();
  /** Undefined until there is a likely show or the vendor picks one, and null while they are picking. */
  const [chosenId, setChosenId] = useState<string | null>();

  const entries = ownEntries.currentData?.entries;
  const likely = entries && likelyShow(lobby.shows, entries, attendedId);
  // The choice sticks, so that a later position or answer does not swap the show under the vendor's thumb.
  if (chosenId === undefined && likely) setChosenId(likely.id);
  const [lastAttendedId, setLastAttendedId] = useState(attendedId);
  if (attendedId !== lastAttendedId) {
    setLastAttendedId(attendedId);
    setChosenId(attendedId);
  }
  const show = lobby.shows.find((nearby) => nearby.show.id === chosenId)?.show;
  const choose = useCallback(({ id }: Show) => setChosenId(id), []);

  async function chooseByCode(code: string): Promise<void> {
    choose(await dispatch(callRoute(showRoutes.byCode, { params: { code } })));
    await lobby.query.refetch();
  }

  const words = show
    ? { headline: show.name, subline: showDates(show) }
    : { headline: t('choose'), subline: t('chooseHint') };
  return (
    <Page header={<NavyHeader kicker={t('portal')} {...words} />}>
      {show ? (
        <>
          <LeavesOtherShow showId={show.id} />
          <QueryView query={ownEntries}>
            {(own) => <JoinAsVendor key={show.id} show={show} entries={own.entries} />}
          </QueryView>
          <Button kind="quiet" size="small" label={t('otherShow')} onPress={() => setChosenId(null)} />
        </>
      ) : ownEntries.isLoading ? (
        <CardBacks />
      ) : (
        <>
          <ShowList lobby={lobby} onChoose={choose} />
          <ShowIdForm action={t('next')} onSubmit={chooseByCode} />
        </>
      )}
      <Panel rows>
        <ItemRow
          icon="albums-outline"
          title={t('inventory')}
          detail={t('inventoryHint')}
          onPress={() => goTo({ screen: 'Inventory' })}
        />
        {roles.includes('vendor') && <DealsRow />}
        <ResultsRow />
      </Panel>
    </Page>
  );
}
