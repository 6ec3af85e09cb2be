import { askedCopy, askedTerms, type AskedCopy, type AskTerms, type FoundCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, Sheet, Stack } from '../../../components/ui';
import { DescribeCard } from './DescribeCard';
import { PrintingRow } from './PrintingRow';
import { CategoryRow, QueryField } from './SearchControls';
import { AboveRows, BelowRows, NoRows, SearchHint } from './SearchStates';
import { useCardSearch } from './useCardSearch';
import { useDescription } from './useDescription';

interface ChooserProps {
  /** Without one, only the catalogue is searched. */
  showId: string | undefined;
  /** The words that are searched for at first. */
  words?: string;
  /** The caller closes the sheet. */
  onPick: (card: FoundCard, asked: AskedCopy) => unknown;
}

/** A sheet that finds one card, or has it described. It keeps no history and notifies nobody. */
export function CardPicker({
  showId,
  onPick,
  ...sheet
}: ChooserProps & { visible: boolean; title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet {...sheet}>
      <CardChooser showId={showId} onPick={onPick} />
    </Sheet>
  );
}

interface AskChooserProps extends Pick<ChooserProps, 'showId'> {
  /** What to search for at first. */
  words?: string;
  /** In place of `onPick`, where any printing or a grade or better will do. */
  onAsk: (card: FoundCard, asked: AskTerms) => unknown;
}

/** A CardPicker's content, for a sheet that goes on to another step. */
export function CardChooser({ showId, ...props }: ChooserProps | AskChooserProps): ReactElement {
  const { t } = useTranslation('search');
  const asking = 'onAsk' in props;
  const search = useCardSearch(showId, props.words);
  const pick = (card: FoundCard, words = search.text): unknown =>
    asking ? props.onAsk(card, askedTerms(words, card)) : props.onPick(card, askedCopy(words, card));
  const pickAny = asking ? (card: FoundCard) => props.onAsk(card, askedTerms(search.text, card, true)) : undefined;
  const description = useDescription(showId, search, pick);
  // A steady height, so that the field stays put as results come and go.
  const minHeight = useWindowDimensions().height * 0.75;
  const parts = { search, onDescribe: description.open };

  if (description.isOpen) {
    return (
      <>
        <DescribeCard {...description} />
        <Button kind="quiet" label={t('describe.back')} onPress={description.close} />
      </>
    );
  }
  return (
    <Stack gap="sm" style={{ minHeight }}>
      <QueryField search={search} autoFocus />
      <CategoryRow search={search} />
      {search.status === 'idle' ? (
        <SearchHint search={search} />
      ) : search.rows.length === 0 ? (
        <NoRows {...parts} />
      ) : (
        <View>
          <AboveRows {...parts} />
          {search.rows.map((row) => (
            <PrintingRow
              key={row.card.id}
              row={row}
              withCategory={!search.category}
              onPick={pick}
              onPickAny={pickAny}
            />
          ))}
          <BelowRows {...parts} />
        </View>
      )}
    </Stack>
  );
}
