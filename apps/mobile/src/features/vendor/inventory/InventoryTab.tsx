import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, QueryView, Scroll, Text } from '../../../components/ui';
import { useIsStaff, useOnline } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { inventoryWanted } from '../../../store/inventory/slices';
import { selectStock } from '../../../store/inventory/selectors';
import { selectImportStep } from '../../../store/inventory/importing';
import { AddCardButton } from './AddCard';
import { ChooseFileButton, TemplateButton } from './FileButtons';
import { ImportProgress } from './ImportProgress';
import { Preview } from './Preview';
import { StockList } from './StockList';

export function InventoryTab(): ReactElement {
  const dispatch = useAppDispatch();
  const importing = useAppSelector(selectImportStep);
  const stock = useAppSelector(selectStock);
  const problem = useAppSelector((state) => state.inventory.problem);
  useEffect(() => void dispatch(inventoryWanted()), [dispatch]);

  if (importing?.step === 'preview')
    return <Preview fileName={importing.upload.fileName} preview={importing.preview} />;
  if (importing) return <ImportProgress state={importing} />;
  return (
    <QueryView padded query={{ currentData: stock, error: problem, refetch: () => dispatch(inventoryWanted()) }}>
      {(held) => (held.length > 0 ? <StockList lists={held} /> : <NoInventory />)}
    </QueryView>
  );
}

function NoInventory(): ReactElement {
  const { t } = useTranslation(['inventory', 'staff']);
  const online = useOnline();
  if (useIsStaff()) return <EmptyView icon="albums-outline" title={t('staff:noStock')} hint={t('staff:noStockHint')} />;
  return (
    <Scroll>
      <EmptyView icon="albums-outline" title={t('empty')} hint={t('emptyHint')}>
        <ChooseFileButton label={t('choose')} />
        <AddCardButton kind="secondary" />
        {!online && (
          <Text size="detail" tone="soft" centered>
            {t('needsConnection')}
          </Text>
        )}
        <TemplateButton />
      </EmptyView>
    </Scroll>
  );
}
