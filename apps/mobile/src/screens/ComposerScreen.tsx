import { MINUTE, PING_RULES, pingDraftSchema, type FoundCard, type Show } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { askedCard, CardTile } from '../components/cards';
import { EmptyView, Button, NavyHeader, Notice, Page, Text } from '../components/ui';
import { OpenLimitSheet } from '../features/collector/composer/OpenLimitSheet';
import { useSendPing } from '../features/collector/composer/useSendPing';
import { WishFields } from '../features/collector/composer/WishFields';
import { AddToWantsButton } from '../features/collector/wants/AddToWantsButton';
import { useAttendance, useOnline } from '../hooks/session';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { cardTitle, joinFacts } from '../lib/cardLabel';
import { goTo } from '../lib/navigate';
import { askDetails, wishLabel } from '../lib/pingLabel';
import type { ScreenProps } from '../lib/routes';
import { selectDraftWish, wishDrafted } from '../store/pings/drafts';
import { ANY_COPY } from '../store/pings/unconfirmed';
import { selectPingsUnderWay } from '../store/pings/sentSelectors';

export function ComposerScreen({ route }: ScreenProps<'Composer'>): ReactElement {
  const { t } = useTranslation('pings');
  const attendance = useAttendance();
  if (attendance) return <Composer card={route.params.card} show={attendance.show} />;
  return (
    <Page title={t('composer.title')}>
      <EmptyView icon="location-outline" title={t('composer.notJoined')}>
        <Button label={t('composer.findShow')} onPress={() => goTo({ screen: 'ForYou' })} />
      </EmptyView>
    </Page>
  );
}

function Composer({ card, show }: { card: FoundCard; show: Show }): ReactElement {
  const { t } = useTranslation('pings');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const wish = useAppSelector((state) => selectDraftWish(state, card.id)) ?? { ...ANY_COPY, card };
  const twinId = useAppSelector((state) => selectPingsUnderWay(state, card.id)[0]?.id);
  const sender = useSendPing(show.id, () => dispatch(wishDrafted(null)));
  const noteError = pingDraftSchema.shape.note.safeParse(wish.note).error?.issues[0]?.message;
  const reach = t('composer.reach', { minutes: PING_RULES.lifetimeMs / MINUTE });

  return (
    <Page
      header={
        <NavyHeader
          back
          picture={<CardTile size="large" card={askedCard(wish)} variant={wish.variant} />}
          kicker={t('composer.title')}
          headline={cardTitle(card)}
          subline={askDetails(wish)}
        />
      }
      footer={
        <>
          <Notice message={sender.problem?.message} />
          <Text size="fine" tone="soft" centered>
            {online ? joinFacts(wishLabel(wish), reach) : t('composer.offline')}
          </Text>
          <Button
            icon="radio-outline"
            label={t('composer.send')}
            busy={sender.busy}
            disabled={!online || !!noteError}
            onPress={() => sender.send(wish)}
          />
        </>
      }
    >
      {twinId && !sender.busy && (
        <Notice tone="accent" message={t('composer.alreadyOpen')}>
          <Button
            kind="secondary"
            size="small"
            label={t('composer.viewOpen')}
            onPress={() => goTo({ screen: 'PingStatus', params: { pingId: twinId } })}
          />
        </Notice>
      )}
      <WishFields
        card={card}
        wish={wish}
        noteError={noteError}
        onChange={(change) => dispatch(wishDrafted({ ...wish, ...change }))}
      />
      <AddToWantsButton ask={wish} />
      <OpenLimitSheet sender={sender} />
    </Page>
  );
}
