import { isLiveStatus } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Inline, Panel, Stack, Tag, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { joinFacts } from '../../../lib/cardLabel';
import { formatClock, formatMoney } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';
import { tableLabel } from '../../../lib/pingLabel';
import { selectHasNews } from '../../../store/pings/collectorAlerts';
import { fittingOffers } from '../../../store/pings/order';
import { isConfirmed, selectCurrency, type MyPing } from '../../../store/pings/sentSelectors';
import { Countdown } from '../../shared/pings/Countdown';
import { describeStatus } from '../../shared/pings/describeStatus';
import { WishLines } from '../../shared/pings/WishLines';

export function MyPingRow({ ping }: { ping: MyPing }): ReactElement {
  const { t } = useTranslation('pings');
  const currency = useAppSelector(selectCurrency);
  const { headline, tone } = describeStatus(ping);
  const hasNews = useAppSelector((state) => selectHasNews(state, ping.id));
  const sent = isConfirmed(ping) ? ping : undefined;
  const chosen = sent?.responses.find(({ accepted }) => accepted);
  const offer = chosen ?? (sent && fittingOffers(sent)[0]);
  const price = offer?.price != null && formatMoney(offer.price, currency);
  const table = (offer ?? sent?.responses[0])?.table;
  const from = joinFacts(price && (chosen ? price : t('mine.from', { price })), table && tableLabel(table));
  return (
    <Panel testID="my-ping" onPress={() => goTo({ screen: 'PingStatus', params: { pingId: ping.id } })}>
      <Inline>
        <Stack grow>
          <WishLines wish={{ ...ping, note: null }} />
        </Stack>
        <Icon name="chevron-forward" tone="soft" />
      </Inline>
      <Inline spread wrap>
        <Tag tone={tone} label={joinFacts(headline, from)} />
        {hasNews && <Tag tone="accent" icon="notifications" label={t('mine.news')} />}
        {sent && (
          <Text size="detail" tone="soft" style={{ fontVariant: ['tabular-nums'] }}>
            {isLiveStatus(sent.status) ? <Countdown until={sent.expiresAt} worded /> : formatClock(sent.createdAt)}
          </Text>
        )}
      </Inline>
    </Panel>
  );
}
