import type { Opening, Show, ShowRole } from '@card-show/core';
import { isNull, not } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../../db/columns';
import { images } from '../images/schema';

export const shows = pgTable(
  'shows',
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique(),
    organizerId: uuid()
      .notNull()
      .references(() => users.id),
    coOrganizerIds: uuid().array().notNull().default([]),
    name: text().notNull(),
    venue: text().notNull(),
    address: text().notNull().default(''),
    details: text().notNull().default(''),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    hours: jsonb().$type<Opening[]>().notNull().default([]),
    timeZone: text().notNull(),
    currency: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull(),
    status: text().$type<Show['status']>().notNull(),
    endedAt: instant(),
    /** What an ended show goes back to when it is reopened. */
    statusBeforeEnd: text().$type<Show['status']>(),
    passwordlessFrom: instant(),
    passwordlessTo: instant(),
    vendorPasscodeHash: text(),
    floorPlanId: uuid().references(() => images.id),
  },
  (table) => [
    index().on(table.status, table.endsAt),
    index().on(table.organizerId),
    index().using('gin', table.coOrganizerIds),
  ],
);
export type ShowRow = typeof shows.$inferSelect;
export type NewShow = Omit<typeof shows.$inferInsert, 'code'>;

/** Staff have a role of their own here, so that nothing takes them for vendors with a table and stock. */
export type AttendanceRole = ShowRole | 'staff';

export const attendances = pgTable(
  'attendances',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    role: text().$type<AttendanceRole>().notNull(),
    /** For staff, their vendor, whose own attendance is open whenever theirs is. */
    staffOf: uuid().references(() => users.id),
    joinedAt: instant().notNull(),
    leftAt: instant(),
    /** A vendor has stepped away from the table. */
    away: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('attendances_open').on(table.userId, table.role).where(isNull(table.leftAt)),
    index('attendances_open_by_show').on(table.showId, table.role, table.userId).where(isNull(table.leftAt)),
    index().on(table.userId, table.showId),
    index().on(table.showId, table.role, table.userId),
  ],
);

/** Who is on which vendor's staff at a show, whether or not they are in it just now. */
export const tableStaff = pgTable(
  'table_staff',
  {
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    vendorId: uuid()
      .notNull()
      .references(() => users.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    removed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.showId, table.vendorId, table.userId] }),
    uniqueIndex('table_staff_current').on(table.userId, table.showId).where(not(table.removed)),
    index().on(table.vendorId),
    index().on(table.userId),
  ],
);
export type StaffPlace = Omit<typeof tableStaff.$inferSelect, 'removed'>;

/** People whom the organizer took out, and who may not come back in either role. */
export const removals = pgTable(
  'removals',
  {
    showId: uuid()
      .notNull()
      .references(() => shows.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** What the removal goes by, so that it outlasts the account. Null if that was deleted already. */
    email: text(),
  },
  (table) => [primaryKey({ columns: [table.showId, table.userId] })],
);
