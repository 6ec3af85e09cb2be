import type { Card, UnrecognisedRow } from '@card-show/core';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside, Button, Divider, Notice, Panel, Sheet, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { cardDetails, cardTitle, joinFacts } from '../../../lib/cardLabel';
import { pickCard } from '../../../store/inventory/importing';
import { CardChooser } from '../../shared/search/CardPicker';
import { copyFacts, counted, usePriceLabel } from './words';

const SHOWN = { first: 5, more: 20 };

/** The rows that the catalogue did not know, dearest first. The vendor can say which card each is. */
export function Unrecognised({ rows, count }: { rows: UnrecognisedRow[]; count: number }): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState(SHOWN.first);
  const [asked, setAsked] = useState<UnrecognisedRow>();
  const pick = useTask(
    async (id: string, card: Card) => {
      await dispatch(pickCard(id, card));
      setAsked(undefined);
    },
    { inline: true },
  );
  const unlisted = count - rows.reduce((sum, { picked, rowCount }) => sum + (picked ? 0 : rowCount), 0);

  return (
    <Panel title={count > 0 ? t('unrecognised.title', counted(count)) : t('unrecognised.allPicked')}>
      <Text size="detail" tone="soft">
        {t(count > 0 ? 'unrecognised.hint' : 'unrecognised.remembered')}
      </Text>
      {rows.slice(0, shown).map((row) => (
        <Fragment key={row.id}>
          <Divider />
          <Row row={row} onAsk={() => setAsked(row)} />
        </Fragment>
      ))}
      {shown < rows.length && (
        <Button kind="quiet" label={t('unrecognised.more')} onPress={() => setShown(shown + SHOWN.more)} />
      )}
      {shown >= rows.length && unlisted > 0 && (
        <Text size="detail" tone="soft">
          {t('unrecognised.cheaper', counted(unlisted))}
        </Text>
      )}
      <Sheet visible={!!asked} title={t('unrecognised.which')} onClose={() => setAsked(undefined)}>
        {asked && (
          <>
            <Text size="detail">{t('unrecognised.yours', { words: joinFacts(asked.name, copyFacts(asked)) })}</Text>
            <Notice message={pick.problem?.message} />
            <CardChooser showId={undefined} words={asked.name} onPick={(card) => pick.run(asked.id, card)} />
          </>
        )}
      </Sheet>
    </Panel>
  );
}

function Row({ row, onAsk }: { row: UnrecognisedRow; onAsk(): void }): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const priceLabel = usePriceLabel();
  const undo = useTask(() => dispatch(pickCard(row.id, null)));
  const { name, picked, price, worth } = row;
  const value = price === null ? !!worth && t('unrecognised.about', { price: priceLabel(worth) }) : priceLabel(price);
  const action = picked ? 'undo' : 'pick';
  const button = (
    <Button
      kind={picked ? 'quiet' : 'secondary'}
      size="small"
      label={t(`unrecognised.${action}`)}
      spoken={t(`unrecognised.${action}Spoken`, { name })}
      disabled={!online}
      busy={undo.busy}
      onPress={picked ? undo.run : onAsk}
    />
  );
  return (
    <Beside aside={row.canPick && button}>
      <Text medium testID="unrecognised">
        {name}
      </Text>
      <Text size="detail" tone="soft">
        {joinFacts(value || null, copyFacts(row), t('copies', counted(row.qty)))}
      </Text>
      {picked && (
        <Text size="detail" tone="good">
          {t('unrecognised.picked', { card: joinFacts(cardTitle(picked), cardDetails(picked)) })}
        </Text>
      )}
    </Beside>
  );
}
