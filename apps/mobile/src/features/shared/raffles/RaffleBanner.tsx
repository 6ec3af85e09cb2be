import { useIsFocused, useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Gradually, ItemRow, Panel, QueryView, Sheet } from '../../../components/ui';
import { useInView } from '../../../hooks/inView';
import { useAttendance, useMe } from '../../../hooks/session';
import type { ScreenProps, TabParams } from '../../../lib/routes';
import { useRafflesQuery } from '../../../store/endpoints/raffles';
import { RaffleTicket } from './RaffleTicket';
import { byUrgency, ticketStatus } from './ticketStatus';

/** The show's raffle on For You, and its sheet, which the screen's `sheet` parameter opens. */
export function RaffleBanner(): ReactElement | null {
  const attendance = useAttendance();
  return attendance && <ShowRaffles showId={attendance.show.id} />;
}

function ShowRaffles({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('raffles');
  const me = useMe();
  const { params } = useRoute<ScreenProps<'ForYou'>['route']>();
  const navigation = useNavigation<NavigationProp<TabParams, 'ForYou'>>();
  const focused = useIsFocused();
  useInView('raffles', 'raffleEntries');
  const query = useRafflesQuery({ params: { id: showId } });
  const raffles = byUrgency(query.currentData?.raffles ?? [], me.id);
  const featured = raffles.find((raffle) => ticketStatus(raffle, me.id) === 'open') ?? raffles[0];
  return (
    <>
      {featured && (
        <Panel rows>
          <ItemRow
            icon="ticket-outline"
            title={t('banner', { prize: featured.prize })}
            detail={t(`ticket.${ticketStatus(featured, me.id)}`, { name: featured.winnerName ?? '' })}
            onPress={() => navigation.setParams({ sheet: 'raffle' })}
          />
        </Panel>
      )}
      <Sheet
        visible={focused && params?.sheet === 'raffle'}
        title={t('title')}
        onClose={() => navigation.setParams({ sheet: undefined })}
      >
        <QueryView
          // An alert can open the sheet before the list has caught up with its raffle.
          query={query.isFetching && !featured ? { ...query, currentData: undefined } : query}
          isEmpty={() => !featured}
          empty={<EmptyView icon="ticket-outline" title={t('none')} hint={t('noneHint')} />}
        >
          {() => (
            <Gradually>
              {raffles.map((raffle) => (
                <RaffleTicket key={raffle.id} raffle={raffle} />
              ))}
            </Gradually>
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
