import * as z from 'zod';

import type { CommandTable, RefusalTable } from '../protocol/command';
import { emptyReply, idField } from '../protocol/fields';

export const raffleCommands = {
  'raffle:enter': { payload: z.object({ raffleId: idField }), reply: emptyReply },
} satisfies CommandTable;

export interface RaffleEvents {
  'raffle:drawn': { raffleId: string; winnerId: string };
}

export const raffleRefusals = {
  NO_ENTRIES: [409, 'No entries yet'],
} as const satisfies RefusalTable;
