import type * as z from 'zod';

import { attendanceCommands, type AttendanceEvents } from '../domains/attendance';
import { dealCommands, type DealEvents } from '../domains/deals';
import type { InventoryEvents } from '../domains/inventory';
import type { MessageEvents } from '../domains/messages';
import { pingCommands, type PingEvents } from '../domains/pings';
import { raffleCommands, type RaffleEvents } from '../domains/raffles';
import type { XpEvents } from '../domains/xp';
import type { CatchUpEvents } from './catchUp';
import type { ChangeEvents } from './changes';
import type { RefusalBody } from './refusals';

export const commands = { ...attendanceCommands, ...pingCommands, ...dealCommands, ...raffleCommands };

export type CommandName = keyof typeof commands;
export type CommandInput<N extends CommandName> = z.input<(typeof commands)[N]['payload']>;
export type CommandPayload<N extends CommandName> = z.output<(typeof commands)[N]['payload']>;
export type CommandReply<N extends CommandName> = z.output<(typeof commands)[N]['reply']>;
export type Acknowledgement<N extends CommandName> = ({ ok: true } & CommandReply<N>) | ({ ok: false } & RefusalBody);

/** Every server event, by name, with its payload. */
export interface ServerEvents
  extends
    AttendanceEvents,
    InventoryEvents,
    PingEvents,
    DealEvents,
    XpEvents,
    RaffleEvents,
    MessageEvents,
    CatchUpEvents,
    ChangeEvents {}
export type ServerEventName = keyof ServerEvents;
