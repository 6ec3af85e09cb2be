import { totalOf, type Deal, type StockItem } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLine, TickedCopies } from '../../../components/cards';
import {
  Beside,
  Button,
  List,
  NavyHeader,
  Notice,
  Page,
  Panel,
  Sheet,
  showToast,
  Text,
  TextField,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { formatMoney } from '../../../lib/format';
import { goBack } from '../../../lib/navigate';
import { priceLabel } from '../../../lib/pingLabel';
import { MAX_PRICE_LENGTH, priceText, readTypedPrice } from '../../../lib/typedPrice';
import { sayWhetherSold } from '../../../store/pings/visits';
import { space } from '../../../theme';
import { describeOffer } from '../../shared/deals/describeDeal';
import { OtherStock } from './OtherStock';
import { asSale, pulledCards, type PulledCard } from './pulledCards';

/** What to pull for one collector, in order of location. The vendor ticks what sold, and enters one price. */
export function PullList({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation(['walk', 'deals', 'offers']);
  const dispatch = useAppDispatch();
  const [ticks, setTicks] = useState<Record<string, number>>({});
  const [extras, setExtras] = useState<StockItem[]>([]);
  const [adding, setAdding] = useState(false);
  const [typed, setTyped] = useState<string>();
  const { currency } = deal.show;

  const cards = pulledCards(deal, extras, ticks);
  const sold = cards.filter(({ qty }) => qty > 0);
  const { total, unpriced } = totalOf(sold);
  // The price follows the ticks until the vendor types one.
  const text = typed ?? priceText(unpriced > 0 ? null : total);
  const { price, error } = readTypedPrice(text, currency);
  const count = sold.reduce((sum, { qty }) => sum + qty, 0);
  const headline = t('pull.headline', { cards: t('cards', { count }), name: deal.partner.name });

  function add(item: StockItem): void {
    setExtras([...extras.filter(({ id }) => id !== item.id), item]);
    setTicks({ ...ticks, [item.id]: ticks[item.id] || 1 });
    setAdding(false);
  }

  function sell(): void {
    dispatch(sayWhetherSold.queue({ dealId: deal.id, about: headline, sold: true, price, ...asSale(sold) }));
    showToast(t('deals:sale.done'), { tone: 'good', detail: t('offers:visit.afterSale') });
    goBack();
  }

  const footer = (
    <>
      <TextField
        selectTextOnFocus
        label={t('pull.price')}
        error={error}
        inputMode="decimal"
        maxLength={MAX_PRICE_LENGTH}
        value={text}
        onChangeText={setTyped}
      />
      <Button
        meaning="sell"
        label={price == null ? t('deals:sale.mark') : t('deals:sale.soldFor', { price: formatMoney(price, currency) })}
        disabled={price == null || sold.length === 0}
        onPress={sell}
      />
    </>
  );
  const repriced = describeOffer(deal);
  return (
    <Page
      scroll={false}
      header={
        <NavyHeader
          back
          compact
          kicker={t('pull.title')}
          headline={headline}
          subline={t('pull.hint')}
          action={
            <Button
              kind="navy"
              size="small"
              icon="add"
              label={t('pull.addShort')}
              spoken={t('pull.add')}
              onPress={() => setAdding(true)}
            />
          }
        />
      }
      footer={footer}
    >
      <List
        data={cards}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row card={item} currency={currency} onChange={(qty) => setTicks({ ...ticks, [item.id]: qty })} />
        )}
        ListHeaderComponent={repriced ? <Notice tone="caution" icon="swap-horizontal" message={repriced} /> : null}
      />
      <Sheet visible={adding} title={t('pull.add')} onClose={() => setAdding(false)}>
        <OtherStock onPick={add} />
      </Sheet>
    </Page>
  );
}

function Row({
  card,
  currency,
  onChange,
}: {
  card: PulledCard;
  currency: string;
  onChange: (qty: number) => void;
}): ReactElement {
  const { t } = useTranslation('walk');
  const { name, facts, location, price, expected, max, qty, ended } = card;
  const copies = qty || expected;
  return (
    <Panel testID="pulled" style={{ padding: space.md }}>
      <TickedCopies value={qty} expected={expected} max={max} onChange={onChange}>
        <CardLine {...card.tile}>
          {(ended || !!location) && (
            <Text size="detail" tone={ended ? 'caution' : 'accent'} medium>
              {ended ? t('pull.ended') : location}
            </Text>
          )}
          <Beside top aside={<Text size="detail">{priceLabel(price, currency, copies)}</Text>}>
            <Text medium>{copies > 1 ? `${copies} × ${name}` : name}</Text>
          </Beside>
          <Text size="detail" tone="soft">
            {facts}
          </Text>
        </CardLine>
      </TickedCopies>
    </Panel>
  );
}
