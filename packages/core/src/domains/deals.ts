import * as z from 'zod';

import type { CommandTable, RefusalTable } from '../protocol/command';
import { emptyReply, idField } from '../protocol/fields';

export const dealCommands = {
  'ping:accept': { payload: z.object({ pingId: idField, vendorId: idField }), reply: emptyReply },
} satisfies CommandTable;

export const dealRefusals = {
  NO_HAVE_ANSWER: [409, 'That vendor no longer has this card'],
} as const satisfies RefusalTable;
