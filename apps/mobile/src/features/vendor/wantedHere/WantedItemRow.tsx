import type { WantedAnswer, WantedItem } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { askedCard, AskLine, CardLine } from '../../../components/cards';
import { Beside, Button, IconButton, Inline, Panel, Tag, Text } from '../../../components/ui';
import { useColleagueName, useOnline } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { askDetails, priceLabel } from '../../../lib/pingLabel';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { StockLines } from '../incoming/StockLines';

export type SendAnswer = (answer: WantedAnswer) => Promise<unknown>;

interface Props {
  item: WantedItem;
  send: SendAnswer;
  onOpen: () => void;
}

export function WantedItemRow(props: Props): ReactElement {
  const { t } = useTranslation('walk');
  const { item, onOpen } = props;
  const { card, match, answer, people } = item;
  const name = cardTitle(card);
  const have = !match && !answer && (
    <Button
      size="small"
      kind="tinted"
      label={t('wanted.have')}
      spoken={t('wanted.haveSpoken', { card: name })}
      onPress={onOpen}
    />
  );
  return (
    <Panel testID="wanted" gap="sm">
      <Beside aside={have}>
        <CardLine card={askedCard(item)} variant={item.variant}>
          <Text medium>{name}</Text>
          <Text size="detail" tone="soft">
            {askDetails(item)}
          </Text>
          <AskLine ask={item} />
          <Text size="detail" tone="accent" medium>
            {t('wanted.people', { count: people })}
          </Text>
        </CardLine>
      </Beside>
      {match && <StockLines card={card} match={match} asked={item} />}
      {/* The key keeps a spinner from following a recycled row to another card. */}
      {(match ?? answer) && <Actions key={item.key} {...props} />}
    </Panel>
  );
}

/** One tap offers the first copy at its price, or the vendor's earlier answer to those who have come since. */
function Actions({ item, send, onOpen }: Props): ReactElement {
  const { t } = useTranslation('walk');
  const online = useOnline();
  const currency = useAppSelector(selectCurrency);
  const { key, answer, unanswered } = item;
  const colleague = useColleagueName(answer);
  const row = item.match?.rows[0];
  const price = (answer ?? (row?.uncertain ? undefined : row))?.price ?? null;
  const priced = { price: priceLabel(price, currency, item.qty) };
  const earlier = answer && { itemId: answer.itemId, note: answer.note, condition: answer.copy?.condition };
  const { run, busy } = useTask(() => send({ key, answer: 'have', price, ...earlier }));
  const sending = { busy, disabled: !online, onPress: () => run() };

  if (!answer) {
    return (
      <Inline>
        <Button {...sending} grow label={price === null ? t('wanted.have') : t('wanted.haveAt', priced)} />
        <IconButton
          icon="ellipsis-horizontal"
          tone="soft"
          label={t('wanted.options', { card: cardTitle(item.card) })}
          onPress={onOpen}
        />
      </Inline>
    );
  }
  return (
    <>
      <Inline spread wrap>
        <Tag
          tone="good"
          icon="checkmark"
          label={joinFacts(price === null ? t('wanted.offered') : t('wanted.offeredAt', priced), colleague)}
        />
        <Button size="small" kind="quiet" label={t('wanted.change')} onPress={onOpen} />
      </Inline>
      {unanswered > 0 && <Button {...sending} kind="tinted" label={t('wanted.offerToMore', { count: unanswered })} />}
    </>
  );
}
