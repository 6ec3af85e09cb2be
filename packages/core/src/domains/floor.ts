import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { idField } from '../protocol/fields';

export const tableRefSchema = z.object({ id: idField, label: z.string() });
export type TableRef = z.infer<typeof tableRefSchema>;

export const floorRefusals = {} as const satisfies RefusalTable;
