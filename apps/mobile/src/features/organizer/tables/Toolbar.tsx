import type { Layout } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Inline, Stack, Text, TextField } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { space } from '../../../theme';
import { isPlaced } from '../../shared/floorPlan/geometry';
import { SELECT, suggestedLabel, toolErrors, toolHint } from './tool';
import type { TableEditor } from './useTableEditor';

interface Props {
  layout: Layout;
  editor: TableEditor;
  onShare: () => void;
  /** On a narrow screen, where the plan and the list take turns. */
  switchView?: { to: 'plan' | 'list'; onPress: () => void };
}

const USUAL_ROW = '10';
const small = { kind: 'secondary', size: 'small' } as const;

/** It scrolls on a small screen or with large text, rather than take the plan's room. */
export function Toolbar(props: Props): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.frame}>
      <Tools {...props} />
    </ScrollView>
  );
}

function Tools({ layout, editor, onShare, switchView }: Props): ReactElement {
  const { t } = useTranslation(['floor', 'common']);
  const { tool, setTool, undo } = editor;
  const { tables, vendors } = layout;
  const undoButton = undo.possible && (
    <Button {...small} icon="arrow-undo" label={t('editor.undo')} busy={undo.busy} onPress={undo.run} />
  );

  if (tool.kind === 'select') {
    const label = suggestedLabel(tables);
    const unplaced = tables.filter((table) => !isPlaced(table)).length;
    const withoutTable = vendors.filter((vendor) => vendor.tables.length === 0).length;
    return (
      <Stack gap="sm" style={styles.bar}>
        <Inline wrap>
          <Button
            size="small"
            style={styles.tool}
            label={t('editor.addRow')}
            onPress={() => setTool({ kind: 'row', label, count: USUAL_ROW })}
          />
          <Button
            {...small}
            style={styles.tool}
            label={t('editor.addTable')}
            onPress={() => setTool({ kind: 'table', label })}
          />
          <Button {...small} style={styles.tool} label={t('link.share')} onPress={onShare} />
        </Inline>
        <Inline style={styles.top}>
          <Stack gap="xs" grow>
            <Text size="detail" medium>
              {joinFacts(
                t('editor.summary', { count: tables.length }),
                unplaced > 0 && t('editor.unplacedCount', { count: unplaced }),
                withoutTable > 0 && t('editor.withoutTableCount', { count: withoutTable }),
              )}
            </Text>
            {!undo.possible && (
              <Text size="detail" tone="soft">
                {toolHint(tool, tables)}
              </Text>
            )}
          </Stack>
          {undoButton}
          {switchView && (
            <Button
              kind="quiet"
              size="small"
              icon={switchView.to === 'list' ? 'list' : 'map-outline'}
              label={t(`editor.views.${switchView.to}`)}
              onPress={switchView.onPress}
            />
          )}
        </Inline>
      </Stack>
    );
  }

  const errors = toolErrors(tool);
  return (
    <Stack gap="sm" style={styles.bar}>
      {tool.kind !== 'move' && (
        <Inline style={styles.top}>
          <TextField
            grow
            label={t(tool.kind === 'row' ? 'editor.firstLabel' : 'editor.label')}
            value={tool.label}
            error={errors.label}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={(label) => setTool({ ...tool, label })}
          />
          {tool.kind === 'row' && (
            <TextField
              grow
              label={t('editor.count')}
              value={tool.count}
              error={errors.count}
              inputMode="numeric"
              onChangeText={(count) => setTool({ ...tool, count })}
            />
          )}
        </Inline>
      )}
      <Inline>
        <Stack grow>
          <Text role="status" aria-live="polite" size="detail" tone="accent" medium>
            {toolHint(tool, tables)}
          </Text>
        </Stack>
        {undoButton}
        <Button
          {...small}
          label={t(tool.kind === 'move' ? 'common:cancel' : 'common:done')}
          onPress={() => setTool(SELECT)}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, maxHeight: '45%' },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  tool: { flexGrow: 1, maxWidth: 240, paddingHorizontal: space.sm },
  top: { alignItems: 'flex-start' },
});
