import { accountRefusals } from '../domains/accounts';
import { attendanceRefusals } from '../domains/attendance';
import { binderRefusals } from '../domains/binders';
import { buylistRefusals } from '../domains/buylists';
import { catalogRefusals } from '../domains/catalog';
import { contentRefusals } from '../domains/content';
import { dealRefusals } from '../domains/deals';
import { floorRefusals } from '../domains/floor';
import { imageRefusals } from '../domains/images';
import { inventoryRefusals } from '../domains/inventory';
import { messageRefusals } from '../domains/messages';
import { offerRefusals } from '../domains/offers';
import { pingRefusals } from '../domains/pings';
import { raffleRefusals } from '../domains/raffles';
import { rosterRefusals } from '../domains/roster';
import { showRefusals } from '../domains/shows';
import { staffRefusals } from '../domains/staff';
import { uploadRefusals } from '../domains/uploads';
import { walkRefusals } from '../domains/walks';
import { wantRefusals } from '../domains/wants';
import type { RefusalTable } from './command';

export const refusals = {
  INVALID_INPUT: [400, 'Check what you entered'],
  UNAUTHENTICATED: [401, 'Sign in to continue'],
  FORBIDDEN: [403, "You don't have access to that"],
  NOT_FOUND: [404, "We couldn't find that"],
  UNKNOWN_COMMAND: [404, 'The server does not know that command'],
  TOO_LARGE: [413, 'That is too large to send'],
  RATE_LIMITED: [429, 'Too many tries. Wait a moment and try again'],
  SERVER_ERROR: [500, 'Something went wrong on our side. Try again'],
  UNAVAILABLE: [503, 'The server is restarting. Try again in a moment'],
  ...accountRefusals,
  ...attendanceRefusals,
  ...binderRefusals,
  ...buylistRefusals,
  ...catalogRefusals,
  ...contentRefusals,
  ...dealRefusals,
  ...floorRefusals,
  ...imageRefusals,
  ...inventoryRefusals,
  ...messageRefusals,
  ...offerRefusals,
  ...pingRefusals,
  ...raffleRefusals,
  ...rosterRefusals,
  ...showRefusals,
  ...staffRefusals,
  ...uploadRefusals,
  ...walkRefusals,
  ...wantRefusals,
} as const satisfies RefusalTable;

export type RefusalCode = keyof typeof refusals;

/** The body of every HTTP error, and the rest of an `ok: false` acknowledgement. */
export interface RefusalBody {
  code: RefusalCode;
  message: string;
  /** Messages by field name, for forms. */
  fields?: Record<string, string>;
  /** What a client needs to offer a way out, such as a workbook's other sheets. */
  details?: object;
}
