import * as z from 'zod';

import { idField, idParams, timeValue } from '../protocol/fields';
import { route } from '../protocol/route';
import { askSchema } from './asks';

export const REPORT_RULES = { cardsListed: 20, showsListed: 100 } as const;

/** A card that was pinged, and by how many people. */
const askedForSchema = askSchema.extend({ people: z.number() });
export type AskedFor = z.infer<typeof askedForSchema>;

const showReportSchema = z.object({
  /** Everyone who has joined in that role, even if they have left. */
  collectors: z.number(),
  vendors: z.number(),
  pings: z.number(),
  /** Pings that got a "have". */
  answered: z.number(),
  /** Without those that were taken back. */
  deals: z.number(),
  /** Deals that the vendor marked as sold, and sales to walk-ups. */
  sales: z.number(),
  walkUpSales: z.number(),
  /** Hours on the venue's clock, in order. Those with no ping are left out. */
  pingsByHour: z.array(z.object({ hour: timeValue, pings: z.number(), answered: z.number() })),
  mostAsked: z.array(askedForSchema),
  asOf: timeValue,
});
export type ShowReport = z.infer<typeof showReportSchema>;

const byChannel = z.object({ app: z.number(), walkUp: z.number() });
const dateField = z.iso.date('Give a date such as 2027-05-01');

const vendorDaySchema = z.object({
  /** At the venue. */
  date: dateField,
  /** The vendor's days at this show, in order. */
  dates: z.array(dateField),
  /** `unpriced` counts the cards that were sold with no price recorded. */
  takings: byChannel.extend({ total: z.number(), unpriced: z.number(), currency: z.string() }),
  cardsSold: byChannel,
  /** Pings that they answered either way, and those of them that got an offer. */
  pingsAnswered: z.number(),
  offers: z.number(),
  xp: z.number(),
});
export type VendorDay = z.infer<typeof vendorDaySchema>;

const lackedSchema = z.object({ cards: z.array(askedForSchema), asOf: timeValue });
export type Lacked = z.infer<typeof lackedSchema>;

const vendorShowSchema = z.object({ id: idField, name: z.string(), startsAt: timeValue, timeZone: z.string() });
export type VendorShow = z.infer<typeof vendorShowSchema>;

export const reportRoutes = {
  show: route({
    method: 'GET',
    path: '/shows/:id/report',
    summary: "A show's counts, pings by hour and most-asked cards, for its organizers, also after it ends",
    params: idParams,
    reply: showReportSchema,
  }),
  vendorShows: route({
    method: 'GET',
    path: '/me/vendor-shows',
    summary: 'The shows that the caller has entered as a vendor, latest first',
    reply: z.object({ shows: z.array(vendorShowSchema) }),
  }),
  day: route({
    method: 'GET',
    path: '/shows/:id/day',
    summary: "The calling vendor's takings, sales, answers and XP on one day of a show: by default, their latest",
    params: idParams,
    query: z.object({ date: dateField.optional() }),
    reply: vendorDaySchema,
  }),
  lacked: route({
    method: 'GET',
    path: '/shows/:id/lacked',
    summary: 'What collectors pinged at a show that the calling vendor lacked, most asked first',
    params: idParams,
    reply: lackedSchema,
  }),
  sales: route({
    method: 'GET',
    path: '/shows/:id/sales.csv',
    summary: "The calling vendor's sales at a show as CSV, also after it ends",
    params: idParams,
  }),
};
