import type { BuylistSlot, BuylistWish } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskLine, CardLine } from '../../../components/cards';
import { AskSheet, Button, Inline, Panel, QueryView, Scroll, Stack, Tag, Text } from '../../../components/ui';
import { useAttendance, useOnline } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { cardDetails, cardTitle } from '../../../lib/cardLabel';
import {
  useBuylistQuery,
  useClearBuylistSlotMutation,
  useFillBuylistSlotMutation,
} from '../../../store/endpoints/floor';
import { CardPicker } from '../../shared/search/CardPicker';

export function BuylistTab(): ReactElement | null {
  const showId = useAttendance()?.show.id;
  return showId ? <Buylist showId={showId} /> : null;
}

function Buylist({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('floor');
  const query = useBuylistQuery({ params: { id: showId } });
  return (
    <Scroll>
      <Text size="detail" tone="soft">
        {t('buylist.intro')}
      </Text>
      <QueryView query={query}>
        {({ slots }) => slots.map((slot) => <Slot key={slot.slot} showId={showId} {...slot} />)}
      </QueryView>
    </Scroll>
  );
}

function Slot({ showId, slot, card, bringing }: BuylistSlot & { showId: string }): ReactElement {
  const { t } = useTranslation('floor');
  const online = useOnline();
  const [sheet, setSheet] = useState<'pick' | 'clear'>();
  const [fill] = useFillBuylistSlotMutation();
  const [clear] = useClearBuylistSlotMutation();
  const params = { id: showId, slot };
  const close = (): void => setSheet(undefined);
  const save = useTask((body: BuylistWish) => {
    close();
    return fill({ params, body }).unwrap();
  });
  const common = { kind: 'secondary', size: 'small', grow: true, disabled: !online } as const;
  const picking = { ...common, busy: save.busy, onPress: () => setSheet('pick') };
  const named = { card: card?.name ?? '' };

  return (
    <Panel>
      <Stack gap="xs">
        <Text size="fine" tone="soft" medium>
          {t('buylist.slot', { slot })}
        </Text>
        {card ? (
          <CardLine size="large" card={card} variant={card.variant}>
            <Text size="heading">{cardTitle(card)}</Text>
            <Text size="detail" tone="soft">
              {cardDetails(card)}
            </Text>
            <AskLine ask={card} />
          </CardLine>
        ) : (
          <Text size="detail" tone="soft">
            {t('buylist.empty')}
          </Text>
        )}
      </Stack>
      {bringing > 0 && <Tag tone="good" icon="walk" label={t('buylist.bringing', { count: bringing })} />}
      <Inline>
        {card ? (
          <>
            <Button {...picking} label={t('buylist.change')} spoken={t('buylist.changeSpoken', named)} />
            <Button
              {...common}
              label={t('buylist.clear')}
              spoken={t('buylist.clearSpoken', named)}
              onPress={() => setSheet('clear')}
            />
          </>
        ) : (
          <Button {...picking} icon="add" label={t('buylist.choose')} spoken={t('buylist.chooseFor', { slot })} />
        )}
      </Inline>
      <CardPicker
        visible={sheet === 'pick'}
        title={t('buylist.chooseFor', { slot })}
        showId={showId}
        onPick={({ id }, { variant, grade }) => save.run({ cardId: id, variant, grade })}
        onClose={close}
      />
      <AskSheet
        visible={sheet === 'clear'}
        title={t('buylist.clearTitle', named)}
        body={t('buylist.clearBody')}
        confirmLabel={t('buylist.clear')}
        onConfirm={() => clear({ params }).unwrap()}
        onClose={close}
      />
    </Panel>
  );
}
