import { offerRoutes, type IncomingPing, type MatchedRow } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { copyListed } from '../../../store/pings/incoming';
import { callRoute } from '../../../store/server';
import { StockLines, type CopyChoice } from './StockLines';

/** The way to the matching copies that did not come with the ping. */
export function MoreCopies({
  ping,
  count,
  choice,
}: {
  ping: IncomingPing;
  count: number;
  choice: CopyChoice;
}): ReactElement {
  const { t } = useTranslation('offers');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [rows, setRows] = useState<MatchedRow[]>();
  const listing = useTask(async () =>
    setRows((await dispatch(callRoute(offerRoutes.copies, { params: { id: ping.id } }))).rows),
  );

  function onPick(itemId: string): void {
    const row = rows?.find(({ id }) => id === itemId);
    if (row) dispatch(copyListed({ pingId: ping.id, row }));
    choice.onPick(itemId);
    setRows(undefined);
  }

  return (
    <>
      <Button
        kind="quiet"
        size="small"
        label={t('copies.more', { count })}
        busy={listing.busy}
        disabled={!online || choice.locked}
        onPress={() => listing.run()}
      />
      <Sheet visible={!!rows} title={t('copies.title')} onClose={() => setRows(undefined)}>
        {rows && (
          <StockLines
            card={ping.card}
            asked={ping}
            match={{ qty: ping.match?.qty ?? 0, rows }}
            choice={{ ...choice, onPick }}
          />
        )}
      </Sheet>
    </>
  );
}
