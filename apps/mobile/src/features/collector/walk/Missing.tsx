import { askKey, copiesStillWanted, termsOf, type Want } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside, Button, EmptyView, List, Notice, Panel, Stack, SwitchRow } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { cardTitle } from '../../../lib/cardLabel';
import { goTo } from '../../../lib/navigate';
import { useShowWantsMutation, useWantsShownQuery } from '../../../store/endpoints/walks';
import { selectPingsUnderWay } from '../../../store/pings/sentSelectors';
import { OpenLimitSheet } from '../composer/OpenLimitSheet';
import { useSendPing, type Sender } from '../composer/useSendPing';
import { WantedCard } from '../wants/WantedCard';

interface Props {
  showId: string;
  wants: Want[];
  isPastLimit: boolean;
}

/** The cards with no offer: each one tap from a ping, and all of them one tap from Wanted here. */
export function Missing({ showId, wants, isPastLimit }: Props): ReactElement {
  const { t } = useTranslation('walk');
  const sender = useSendPing(showId, undefined, { stay: true });
  return (
    <>
      <List
        data={wants}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MissingCard want={item} sender={sender} />}
        ListHeaderComponent={
          <Stack gap="md">
            <ShowToVendors />
            <Notice tone="caution" message={isPastLimit ? t('missing.pastLimit') : undefined} />
          </Stack>
        }
        ListEmptyComponent={<EmptyView icon="checkmark-done" title={t('missing.none')} />}
      />
      <OpenLimitSheet sender={sender} />
    </>
  );
}

function ShowToVendors(): ReactElement {
  const { t } = useTranslation('walk');
  const online = useOnline();
  const { currentData, isFetching } = useWantsShownQuery();
  const [showWants, { originalArgs }] = useShowWantsMutation();
  const { run, busy } = useTask((on: boolean) => showWants({ body: { on } }).unwrap());
  // On a slow link the switch must move before the server has answered.
  const sent = busy || isFetching ? originalArgs?.body : undefined;
  return (
    <Panel rows>
      <SwitchRow
        title={t('missing.show')}
        detail={t('missing.showDetail')}
        value={!!(sent ?? currentData)?.on}
        disabled={!online || busy || isFetching}
        onChange={(on) => void run(on)}
      />
    </Panel>
  );
}

function MissingCard({ want, sender }: { want: Want; sender: Sender }): ReactElement {
  const { t } = useTranslation('walk');
  const online = useOnline();
  const pingId = useAppSelector(
    (state) => selectPingsUnderWay(state, want.cardId).find((ping) => askKey(ping) === askKey(want))?.id,
  );
  const { variants, ...card } = want.card;
  const qty = copiesStillWanted(want);
  const verb = pingId ? 'pinged' : 'ping';
  const action = (
    <Button
      size="small"
      kind={pingId ? 'quiet' : 'tinted'}
      icon={pingId ? 'checkmark' : 'radio-outline'}
      label={t(`missing.${verb}`)}
      spoken={t(`missing.${verb}Spoken`, { card: cardTitle(card) })}
      disabled={!pingId && (!online || sender.busy)}
      onPress={() =>
        pingId
          ? goTo({ screen: 'PingStatus', params: { pingId } })
          : sender.send({ ...termsOf(want), card, qty, note: null })
      }
    />
  );
  return (
    <Panel testID="missing">
      <Beside aside={action}>
        <WantedCard want={{ ...want, qty }} />
      </Beside>
    </Panel>
  );
}
