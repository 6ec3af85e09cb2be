import type { Layout } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AskSheet, QueryView } from '../../../components/ui';
import { useLayoutQuery } from '../../../store/endpoints/floor';
import { FloorPlan, type PlanTap } from '../../shared/floorPlan/FloorPlan';
import { marksOn, placedTables } from '../../shared/floorPlan/marks';
import type { Mark } from '../../shared/floorPlan/Pins';
import { LinkSheet } from './LinkSheet';
import { TableList } from './TableList';
import { TableSheet } from './TableSheet';
import { SELECT, type Tool } from './tool';
import { Toolbar } from './Toolbar';
import { useTableEditor } from './useTableEditor';

const SIDE_BY_SIDE_FROM = 900;

export function TablesTab({ showId }: { showId: string }): ReactElement {
  const query = useLayoutQuery({ params: { id: showId } });
  return (
    <QueryView query={query} padded>
      {(layout) => <Editor showId={showId} layout={layout} />}
    </QueryView>
  );
}

function useToolMarks(tool: Tool, layout: Layout): Mark[] | undefined {
  const { t } = useTranslation('floor');
  const look = { icon: 'pin', tone: 'accent' } as const;
  if (tool.kind === 'move')
    return marksOn(placedTables(layout, [tool.label]), look, (label) => t('plan.chosen', { label }));
  if (tool.kind !== 'row' || !tool.from) return undefined;
  return marksOn([{ id: 'start', label: tool.label, ...tool.from }], look, (label) => t('plan.rowStart', { label }));
}

function Editor({ showId, layout }: { showId: string; layout: Layout }): ReactElement {
  const { t } = useTranslation('floor');
  const editor = useTableEditor(showId, layout.tables);
  const { tool, setTool, overwrite } = editor;
  const marks = useToolMarks(tool, layout);
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const paddingBottom = useSafeAreaInsets().bottom;
  const [listing, setListing] = useState(false);
  const [sharing, setSharing] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const open = layout.tables.find(({ id }) => id === openId);
  const selecting = tool.kind === 'select';
  const listOnly = !wide && listing && selecting;

  function openTable(id: string | undefined): void {
    setTool(SELECT);
    setOpenId(id);
  }

  function onTap({ point, table }: PlanTap): void {
    Keyboard.dismiss();
    if (selecting) openTable(table?.id);
    else if (point) editor.tap(point);
  }

  const list = <TableList layout={layout} onOpen={openTable} />;
  const switchView = { to: listing ? 'plan' : 'list', onPress: () => setListing(!listing) } as const;
  const displaced = { count: overwrite?.tables.length ?? 0, label: overwrite?.tables[0]?.label ?? '' };

  return (
    <View style={styles.columns}>
      <View style={[styles.main, !listOnly && { paddingBottom }]}>
        <Toolbar
          layout={layout}
          editor={editor}
          onShare={() => setSharing(true)}
          switchView={wide ? undefined : switchView}
        />
        {listOnly ? list : <FloorPlan hasLane floor={layout} marks={marks} onTap={onTap} quickTaps={!selecting} />}
      </View>
      {wide && <View style={styles.side}>{list}</View>}

      {open && (
        <TableSheet
          showId={showId}
          table={open}
          vendors={layout.vendors}
          onClose={() => setOpenId(undefined)}
          onMove={() => {
            setOpenId(undefined);
            setTool({ kind: 'move', label: open.label });
          }}
        />
      )}
      {sharing && <LinkSheet showId={showId} onClose={() => setSharing(false)} />}
      {overwrite && (
        <AskSheet
          visible
          kind="primary"
          title={t('editor.overwriteTitle', displaced)}
          body={t('editor.overwriteBody', { label: displaced.label })}
          confirmLabel={t('editor.overwrite')}
          onConfirm={overwrite.confirm}
          onClose={overwrite.cancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, minWidth: 0 },
  side: { width: 320 },
});
