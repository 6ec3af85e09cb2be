import type { Placement, PlanPoint, Table } from '@card-show/core';
import { useState } from 'react';

import { showFailure } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { usePlaceTablesMutation, useRemoveTablesMutation } from '../../../store/endpoints/floor';
import { isPlaced } from '../../shared/floorPlan/geometry';
import { SELECT, tapWith, type Tool } from './tool';

/** How to take one placement back. */
interface Step {
  createdIds: string[];
  formerPlaces: Placement[];
  tool: Tool;
}

export interface TableEditor {
  tool: Tool;
  setTool: (tool: Tool) => void;
  tap: (point: PlanPoint) => void;
  /** Set while a placement that would move tables waits for a yes. */
  overwrite: { tables: Table[]; confirm: () => Promise<void>; cancel: () => void } | undefined;
  undo: { possible: boolean; busy: boolean; run: () => unknown };
}

const restarted = (tool: Tool): Tool => (tool.kind === 'row' ? { ...tool, from: undefined } : tool);

export function useTableEditor(showId: string, tables: Table[]): TableEditor {
  const params = { id: showId };
  const [place, { isLoading: placing }] = usePlaceTablesMutation();
  const [remove] = useRemoveTablesMutation();
  const [tool, setTool] = useState<Tool>(SELECT);
  const [steps, setSteps] = useState<Step[]>([]);
  const [overwrite, setOverwrite] = useState<TableEditor['overwrite']>();

  function tap(point: PlanPoint): void {
    const { placements, next } = tapWith(tool, point);
    if (placements.length === 0) return setTool(next);
    const labels = new Set(placements.map(({ label }) => label.toLowerCase()));
    const existing = tables.filter(({ label }) => labels.has(label.toLowerCase()));

    async function save(): Promise<void> {
      // Before the reply, so that the next tap need not wait for it.
      setTool(next);
      try {
        const saved = await place({ params, body: { tables: placements } }).unwrap();
        const createdIds = saved.tables.filter(({ created }) => created).map(({ id }) => id);
        const formerPlaces = existing.map((table) => ({
          label: table.label,
          at: isPlaced(table) ? { x: table.x, y: table.y } : null,
        }));
        setSteps((earlier) => [
          ...earlier,
          { createdIds, formerPlaces, tool: tool.kind === 'move' ? SELECT : restarted(tool) },
        ]);
      } catch (thrown) {
        setTool(restarted(tool));
        throw thrown;
      }
    }

    const displaced = tool.kind === 'move' ? [] : existing.filter(isPlaced);
    if (displaced.length === 0) return void save().catch(showFailure);
    setTool(restarted(tool));
    setOverwrite({ tables: displaced, confirm: save, cancel: () => setOverwrite(undefined) });
  }

  const undo = useTask(async () => {
    const step = steps.at(-1);
    if (!step) return;
    if (step.createdIds.length > 0) await remove({ params, body: { tableIds: step.createdIds } }).unwrap();
    if (step.formerPlaces.length > 0) await place({ params, body: { tables: step.formerPlaces } }).unwrap();
    setSteps((all) => all.filter((other) => other !== step));
    setTool(step.tool);
  });

  function changeTool(chosen: Tool): void {
    // Once tables can be renamed or assigned, undoing their placement would lose that work too.
    if (chosen.kind !== tool.kind || chosen.kind === 'select') setSteps([]);
    setTool(chosen);
  }

  const possible = steps.at(-1)?.tool.kind === tool.kind;
  return { tool, setTool: changeTool, tap, overwrite, undo: { run: undo.run, busy: undo.busy || placing, possible } };
}
