import { MINUTE, totalPrice, type Ask, type PingResponse } from '@card-show/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { askedCard, AskLine } from '../../../components/cards';
import { Beside, Icon, Inline, Panel, Tag, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { cardDetails, joinFacts } from '../../../lib/cardLabel';
import { priceLabel, shareLabel, tableLabel } from '../../../lib/pingLabel';
import { useNow } from '../../../lib/useNow';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { ReputationLabel } from '../reputation/ReputationLabel';
import { VendorLink } from '../reputation/VendorLink';
import { claimTags, listAgeLabel, wishTags, type OfferTag } from './offerTags';
import { OfferTile } from './OfferTile';

/** An offer with its vendor, whether it answers a ping or a want. */
export type VendorOffer = Omit<PingResponse, 'pingId' | 'answer' | 'rev'>;

interface Props {
  offer: VendorOffer;
  ask: Ask;
  /** Beside the table. */
  action?: ReactNode;
  children?: ReactNode;
}

/** An offer as its collector sees it. */
export function OfferCard({ offer, ask, action, children }: Props): ReactElement {
  const { t } = useTranslation(['pings', 'offers']);
  const currency = useAppSelector(selectCurrency);
  const { price, qty = 1, note, listedAt } = offer;
  const total = qty > 1 && price !== null && t('ask.total', { price: priceLabel(totalPrice(price, qty), currency) });
  const share = joinFacts(shareLabel(qty, ask.qty), total);
  const asking =
    price === null ? (
      <Text size="detail" tone="soft" style={styles.noPrice}>
        {offer.auto ? t('offers:facts.askAtTable') : priceLabel(price, currency)}
      </Text>
    ) : (
      <Text size="title">{priceLabel(price, currency, qty)}</Text>
    );

  return (
    <Panel testID="answer" gap="sm">
      <Beside top aside={asking}>
        <VendorLink vendorId={offer.vendorId} name={offer.businessName}>
          <ReputationLabel reputation={offer.reputation} />
        </VendorLink>
      </Beside>
      <OfferedCopy offer={offer} ask={ask}>
        {!!listedAt && <ListAge listedAt={listedAt} />}
      </OfferedCopy>
      {!!share && <Text medium>{share}</Text>}
      {!!note && <Text size="detail">{t('quote', { note })}</Text>}
      <OfferTags tags={[...wishTags(offer, ask), ...claimTags(offer, 'collector')]} />
      <Inline spread wrap>
        <Inline gap="xs" style={styles.table}>
          <Icon name="location" tone="accent" />
          <Text medium>{tableLabel(offer.table)}</Text>
        </Inline>
        {action}
      </Inline>
      {children}
    </Panel>
  );
}

function OfferedCopy(props: { offer: VendorOffer; ask: Ask; children: ReactNode }): ReactElement | null {
  const { t } = useTranslation('offers');
  const { ask, children } = props;
  const { copy, photoId } = props.offer;
  if (!copy && !photoId) return null;
  const printing =
    copy &&
    joinFacts(
      copy.name !== ask.card.name && copy.name,
      cardDetails(copy),
      copy.cert && t('facts.cert', { cert: copy.cert }),
    );
  return (
    <Inline gap="md">
      <OfferTile card={askedCard(ask, copy)} variant={copy?.variant} photoId={photoId} />
      <View style={styles.words}>
        {copy && <AskLine ask={copy} />}
        {!!printing && (
          <Text size="detail" tone="soft">
            {printing}
          </Text>
        )}
        {children}
      </View>
    </Inline>
  );
}

function ListAge({ listedAt }: { listedAt: string }): ReactElement {
  return (
    <Text size="fine" tone="soft">
      {listAgeLabel(listedAt, useNow(10 * MINUTE))}
    </Text>
  );
}

export function OfferTags({ tags }: { tags: OfferTag[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
  noPrice: { maxWidth: 110, textAlign: 'right' },
  words: { flex: 1, minWidth: 0, gap: 2 },
});
