import type { ImportPreview } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Inline, Notice, Panel, Stack, Text, useTextScale } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { formatCount } from '../../../lib/format';
import { previewAgain } from '../../../store/inventory/importing';
import { colors, radii, space } from '../../../theme';
import { SheetChooser } from '../../shared/files/SheetChooser';
import { ChooseColumnsButton, PriceWarning } from './ColumnChooser';

const FIGURE_WIDTH = 104;
const NAMED_COLUMNS = 6;

export function PreviewSummary({ fileName, preview }: { fileName: string; preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('inventory');
  const { format, rowCount, outOfStock, recognised, errorCount, priced, layout, unusedColumns } = preview;
  const dispatch = useAppDispatch();
  const priceColumn = layout.hasHeader ? layout.columns.find(({ use }) => use === 'price') : undefined;
  const unused = unusedColumns.slice(0, NAMED_COLUMNS);
  if (unusedColumns.length > NAMED_COLUMNS) unused.push(t('preview.others'));
  const figures = { inStock: rowCount, outOfStock, recognised, errors: errorCount };
  const flexBasis = FIGURE_WIDTH * useTextScale();
  return (
    <Panel>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} size="heading">
          {fileName}
        </Text>
        <Text size="detail" tone="soft">
          {t(layout.chosen ? 'preview.readAsChosen' : 'preview.readAs', { format })}
        </Text>
      </Stack>
      <SheetChooser choice={layout} onChoose={(sheet) => dispatch(previewAgain({ sheet }))} />
      <Inline wrap>
        {(Object.keys(figures) as (keyof typeof figures)[]).map((name) => (
          <View key={name} accessible style={[styles.figure, { flexBasis }]} testID={`preview-${name}`}>
            <Text size="heading" tone={name === 'errors' && errorCount > 0 ? 'bad' : 'plain'}>
              {formatCount(figures[name])}
            </Text>
            <Text size="detail" tone="soft">
              {t(`preview.${name}`, { count: figures[name] })}
            </Text>
          </View>
        ))}
      </Inline>
      {rowCount === 0 && <Notice message={t('preview.nothing')} />}
      {rowCount > 0 && priced === 0 && <Hint text={t('preview.noPrices')} />}
      {priced > 0 && priceColumn && !priceColumn.figure && <Hint text={t('preview.pricesFrom', priceColumn)} />}
      <PriceWarning column={priceColumn} />
      {unused.length > 0 && <Hint text={t('preview.unused', { names: unused.join(', ') })} />}
      <ChooseColumnsButton kind="secondary" size="small" layout={layout} />
    </Panel>
  );
}

const Hint = ({ text }: { text: string }): ReactElement => (
  <Text size="detail" tone="soft">
    {text}
  </Text>
);

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    minWidth: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    padding: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
});
