import * as z from 'zod';

import type { CommandTable, RefusalTable } from '../protocol/command';
import { clientId, emptyReply, idField, idParams, requiredText } from '../protocol/fields';
import { route } from '../protocol/route';

export const MAX_RAFFLES = 100;

export const newRaffleSchema = z.object({ prize: requiredText(120, 'Enter the prize') });

const raffleSchema = z.object({
  id: idField,
  prize: z.string(),
  status: z.enum(['draft', 'open', 'drawn']),
  winnerId: idField.nullable(),
  winnerName: z.string().nullable(),
});
export type RaffleStatus = z.infer<typeof raffleSchema>['status'];

const attendeeRaffleSchema = raffleSchema.extend({ entered: z.boolean() });
export type AttendeeRaffle = z.infer<typeof attendeeRaffleSchema>;

const managedRaffleSchema = raffleSchema.extend({
  /** While it is open, only those that can win. */
  entries: z.number(),
  /** Entrants of an open raffle who are no longer at the show. */
  absent: z.number(),
});
export type ManagedRaffle = z.infer<typeof managedRaffleSchema>;

export const raffleRoutes = {
  list: route({
    method: 'GET',
    path: '/shows/:id/raffles',
    summary: 'Open and drawn raffles, for someone at the show, latest first',
    params: idParams,
    reply: z.object({ raffles: z.array(attendeeRaffleSchema) }),
  }),
  manage: route({
    method: 'GET',
    path: '/shows/:id/raffles/all',
    summary: 'Every raffle with its number of entries, for the organizer',
    params: idParams,
    reply: z.object({ raffles: z.array(managedRaffleSchema) }),
  }),
  create: route({
    method: 'POST',
    path: '/shows/:id/raffles',
    summary: 'Create a draft raffle',
    params: idParams,
    body: newRaffleSchema.safeExtend(clientId),
    reply: z.object({ id: idField }),
  }),
  open: route({
    method: 'POST',
    path: '/raffles/:id/open',
    summary: 'Open a raffle, and tell everyone at the show',
    params: idParams,
    reply: emptyReply,
  }),
  draw: route({
    method: 'POST',
    path: '/raffles/:id/draw',
    summary: 'Draw from the entrants who are still at the show. A repeat returns the same winner',
    params: idParams,
    reply: z.object({ winnerId: idField }),
  }),
  remove: route({
    method: 'DELETE',
    path: '/raffles/:id',
    summary: 'Delete a draft raffle, or cancel an open one and tell everyone at the show',
    params: idParams,
    reply: emptyReply,
  }),
};

export const raffleCommands = {
  'raffle:enter': { payload: z.object({ raffleId: idField }), reply: emptyReply },
} satisfies CommandTable;

export interface RaffleEvents {
  'raffle:drawn': { raffleId: string; winnerId: string };
}

export const raffleRefusals = {
  NO_ENTRIES: [409, 'No entries yet'],
  ALREADY_ENTERED: [409, "You've already entered this raffle"],
  RAFFLE_NOT_OPEN: [409, "This raffle isn't open"],
  RAFFLE_STARTED: [409, 'This raffle has already been drawn'],
  TOO_MANY_RAFFLES: [409, `A show can have at most ${MAX_RAFFLES} raffles`],
} as const satisfies RefusalTable;
