import { isLiveStatus, type Deal } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Inline, Stack, Tag, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { useSetSoldMutation } from '../../../store/endpoints/deals';
import { selectSentPing } from '../../../store/pings/sentSelectors';
import { space } from '../../../theme';
import { GotItButton } from '../pings/GotItButton';
import { describeStock } from './describeDeal';
import { RateButton } from './RateButton';
import { useRatingWindow } from './useRatingWindow';

/** Sold and its undo for the vendor, "I got it" for the collector, and the way to the stars for both. */
export function DealActions({ deal, onRate }: { deal: Deal; onRate: (deal: Deal) => void }): ReactElement {
  const { t } = useTranslation('deals');
  const { pingId, role, sale } = deal;
  const offline = !useOnline();
  const { open, words } = useRatingWindow(deal);
  const pingLives = useAppSelector((state) => isLiveStatus(selectSentPing(state, pingId)?.status ?? 'closed'));
  const [setSold] = useSetSoldMutation();
  const selling = useTask((sold: boolean) => setSold({ params: { id: pingId }, body: { sold } }).unwrap());

  const names = { card: cardTitle(deal.card) };
  const canSell = role === 'vendor' && !sale;
  const quick = { kind: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <Stack gap="sm">
      {sale && (
        <Inline spread>
          <Stack grow>
            <Tag tone="good" icon="checkmark" label={joinFacts(t('sale.sold'), describeStock(deal))} />
          </Stack>
          <Button
            size="small"
            kind="quiet"
            label={t('sale.undo')}
            spoken={t('sale.undoSpoken', names)}
            busy={selling.busy}
            disabled={offline}
            onPress={() => selling.run(false)}
          />
        </Inline>
      )}
      {(canSell || pingLives || open) && (
        <Inline wrap>
          {canSell && (
            <Button
              {...quick}
              disabled={offline}
              label={t('sale.mark')}
              spoken={t('sale.markSpoken', names)}
              busy={selling.busy}
              onPress={() => selling.run(true)}
            />
          )}
          {pingLives && <GotItButton {...quick} pingId={pingId} />}
          {open && (
            <RateButton
              kind={deal.given.stars ? 'secondary' : 'primary'}
              style={styles.button}
              deal={deal}
              onRate={onRate}
            />
          )}
        </Inline>
      )}
      {!!words && (
        <Text size="fine" tone="soft">
          {words}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm } });
