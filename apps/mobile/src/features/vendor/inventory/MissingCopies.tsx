import type { StockItem } from '@card-show/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, Inline, Panel, Stack, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { useConfirmCopiesMutation, useMissingCopiesQuery } from '../../../store/endpoints/missingCopies';
import { priced, type HeldList } from '../../../store/inventory/selectors';
import { editItem } from '../../../store/inventory/thunks';
import { space, tones } from '../../../theme';
import { StockRow } from './StockRow';

const SHOWN_AT_ONCE = 3;

/** Asks the vendor about the copies that somebody came for and did not find. */
export function MissingCopies({ lists }: { lists: HeldList[] }): ReactElement | null {
  const { t } = useTranslation('deals', { keyPrefix: 'missing' });
  const dispatch = useAppDispatch();
  const itemIds = useMissingCopiesQuery().data?.itemIds;
  const missing = useMemo(() => {
    const ids = new Set(itemIds);
    return ids.size === 0
      ? []
      : lists.flatMap((list) =>
          list.items.filter(({ id, qty }) => qty > 0 && ids.has(id)).map((item) => priced(item, list)),
        );
  }, [itemIds, lists]);
  const [confirmCopies] = useConfirmCopiesMutation();
  const confirm = useTask((items: StockItem[]) =>
    confirmCopies({ body: { itemIds: items.map(({ id }) => id) } }).unwrap(),
  );
  const [gone, setGone] = useState<StockItem>();
  const look = { grow: true, size: 'small', disabled: !useOnline() || confirm.busy } as const;
  if (missing.length === 0) return null;

  return (
    <Panel
      testID="missing-copies"
      title={t('title', { count: missing.length })}
      style={{ marginBottom: space.md, borderColor: tones.caution.mark }}
    >
      <Text size="detail" tone="soft">
        {t('hint')}
      </Text>
      {missing.slice(0, SHOWN_AT_ONCE).map((item) => (
        <Stack key={item.id} gap="sm">
          <StockRow item={item} />
          <Inline>
            <Button
              {...look}
              kind="secondary"
              label={t('gone')}
              spoken={t('goneSpoken', item)}
              onPress={() => setGone(item)}
            />
            <Button
              {...look}
              kind="tinted"
              label={t('here')}
              spoken={t('hereSpoken', item)}
              onPress={() => confirm.run([item])}
            />
          </Inline>
        </Stack>
      ))}
      {missing.length > 1 && (
        <Button {...look} grow={false} kind="quiet" label={t('allHere')} onPress={() => confirm.run(missing)} />
      )}
      {gone && (
        <AskSheet
          visible
          title={t('remove', gone)}
          body={t('removeBody', gone)}
          confirmLabel={t('removeConfirm')}
          onConfirm={() => dispatch(editItem(gone.id, { qty: 0 }))}
          onClose={() => setGone(undefined)}
        />
      )}
    </Panel>
  );
}
