import type { AttendeeRaffle } from '@card-show/core';

export type TicketStatus = 'open' | 'won' | 'entered' | 'drawn';

export const TICKET_TONES = { open: 'accent', won: 'good', entered: 'good', drawn: 'neutral' } as const;

/** What a raffle is to one person. */
export function ticketStatus({ status, entered, winnerId }: AttendeeRaffle, userId: string): TicketStatus {
  if (status === 'drawn') return winnerId === userId ? 'won' : 'drawn';
  return entered ? 'entered' : 'open';
}

/** Open raffles come first. Entering one does not move it, so the next Enter never slides under the thumb. */
export function byUrgency(raffles: AttendeeRaffle[], userId: string): AttendeeRaffle[] {
  const rank = ({ status, winnerId }: AttendeeRaffle): number => (status === 'open' ? 0 : winnerId === userId ? 1 : 2);
  return [...raffles].sort((a, b) => rank(a) - rank(b));
}
