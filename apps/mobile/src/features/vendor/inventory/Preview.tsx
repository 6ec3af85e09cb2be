import type { ImportPreview } from '@card-show/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, List, Panel, Stack, Text } from '../../../components/ui';
import { PreviewActions } from './PreviewActions';
import { PreviewSummary } from './PreviewSummary';
import { StockRow } from './StockRow';
import { Unrecognised } from './Unrecognised';
import { counted } from './words';

/** What a file holds, before anything is replaced. Errors can run to a thousand, so they are the list, and come last. */
export function Preview({ fileName, preview }: { fileName: string; preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('inventory');
  const { errors, errorCount, sample } = preview;
  return (
    <List
      data={errors}
      keyExtractor={({ line }) => String(line)}
      renderItem={({ item }) => (
        <Panel gap="xs" testID="import-error">
          <Text size="detail" tone="bad" medium>
            {t('preview.line', { line: item.line })}
          </Text>
          <Text size="detail">{item.message}</Text>
        </Panel>
      )}
      ListHeaderComponent={
        <Stack gap="md">
          <PreviewSummary fileName={fileName} preview={preview} />
          <PreviewActions fileName={fileName} preview={preview} />
          {preview.unrecognised.length > 0 && (
            <Unrecognised rows={preview.unrecognised} count={preview.rowCount - preview.recognised} />
          )}
          {sample.length > 0 && (
            <Panel title={t('preview.sample')}>
              {sample.map((row) => (
                <Fragment key={row.id}>
                  <Divider />
                  <StockRow item={row} />
                </Fragment>
              ))}
            </Panel>
          )}
          {errorCount > 0 && (
            <Text role="heading" aria-level={2} size="heading">
              {t('preview.skipped', counted(errorCount))}
            </Text>
          )}
        </Stack>
      }
      ListFooterComponent={
        errorCount > errors.length ? (
          <Text tone="soft">{t('preview.moreErrors', counted(errorCount - errors.length))}</Text>
        ) : null
      }
    />
  );
}
