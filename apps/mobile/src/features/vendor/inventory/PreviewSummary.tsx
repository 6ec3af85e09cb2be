import type { ImportPreview } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Inline, Notice, Panel, Stack, Text, useTextScale } from '../../../components/ui';
import { formatCount } from '../../../lib/format';
import { colors, radii, space } from '../../../theme';
import { counted } from './words';

const FIGURE_WIDTH = 104;

export function PreviewSummary({ fileName, preview }: { fileName: string; preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('inventory');
  const { format, rowCount, outOfStock, recognised, errorCount, priced } = preview;
  const figures = { inStock: rowCount, outOfStock, recognised, errors: errorCount };
  const flexBasis = FIGURE_WIDTH * useTextScale();
  return (
    <Panel>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} size="heading">
          {fileName}
        </Text>
        <Text size="detail" tone="soft">
          {t('preview.readAs', { format })}
        </Text>
      </Stack>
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
      {recognised < rowCount && <Hint text={t('preview.unrecognised', counted(rowCount - recognised))} />}
      {rowCount > 0 && priced === 0 && <Hint text={t('preview.noPrices')} />}
      {preview.unusedColumns.length > 0 && (
        <Hint text={t('preview.unused', { names: preview.unusedColumns.join(', ') })} />
      )}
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
