import type { RefusalTable } from '../protocol/command';

export const contentRefusals = {} as const satisfies RefusalTable;
