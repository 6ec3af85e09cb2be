import {
  labelAfter,
  layRow,
  nextRowLabel,
  tableLabelSchema,
  tableRowSchema,
  type Placement,
  type PlanPoint,
  type Table,
} from '@card-show/core';

import { i18n } from '../../../lib/i18n';
import { isPlaced } from '../../shared/floorPlan/geometry';

/** What a tap on the plan does. `label` and `count` are as typed. */
export type Tool =
  | { kind: 'select' }
  | { kind: 'move'; label: string }
  | { kind: 'table'; label: string }
  | { kind: 'row'; label: string; count: string; from?: PlanPoint };

export const SELECT: Tool = { kind: 'select' };

/** The first table that still needs a place, or else the label after the last one. */
export function suggestedLabel(tables: Table[]): string {
  const last = tables.at(-1);
  if (!last) return 'A1';
  return tables.find((table) => !isPlaced(table))?.label ?? labelAfter(last.label) ?? '';
}

export function toolErrors(tool: Tool): { label?: string; count?: string } {
  if (tool.kind === 'select') return {};
  const { error } = (tool.kind === 'row' ? tableRowSchema : tableLabelSchema).safeParse(tool);
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]).reverse() ?? []);
}

const isReady = (tool: Tool): boolean => Object.keys(toolErrors(tool)).length === 0;

/** What a tap places, and the tool after it: ready for the next table or row, so that a hall takes no more typing. */
export function tapWith(tool: Tool, at: PlanPoint): { placements: Placement[]; next: Tool } {
  if (tool.kind === 'select' || !isReady(tool)) return { placements: [], next: tool };
  const label = tool.label.trim();
  if (tool.kind === 'move') return { placements: [{ label, at }], next: SELECT };
  if (tool.kind === 'table') return { placements: [{ label, at }], next: { ...tool, label: labelAfter(label) ?? '' } };
  if (!tool.from) return { placements: [], next: { ...tool, from: at } };
  const count = Number(tool.count);
  return {
    placements: layRow(label, count, tool.from, straightened(tool.from, at)),
    next: { ...tool, label: nextRowLabel(label, count), from: undefined },
  };
}

/** Rows mostly run along the hall's walls, and a thumb is a little off. */
function straightened(from: PlanPoint, to: PlanPoint): PlanPoint {
  const slant = 0.05;
  const [across, down] = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
  return { x: across < down * slant ? from.x : to.x, y: down < across * slant ? from.y : to.y };
}

export function toolHint(tool: Tool, tables: Table[]): string {
  if (tool.kind === 'select')
    return i18n.t(tables.some(isPlaced) ? 'floor:editor.selectHint' : 'floor:editor.startHint');
  if (!isReady(tool)) return i18n.t('floor:editor.labelHint');
  const label = tool.label.trim();
  if (tool.kind !== 'row' || !tool.from) return i18n.t('floor:editor.placeHint', { label });
  return i18n.t('floor:editor.rowEndHint', { label: labelAfter(label, Number(tool.count) - 1) ?? label });
}
