import type { ReviewStatus, SponsorKind } from '@card-show/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import { instant } from '../../db/columns';
import { images } from '../images/schema';
import { shows } from '../shows/schema';

/** What anything that an admin decides has. */
const reviewColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  status: text().$type<ReviewStatus>().notNull(),
  createdAt: instant().notNull(),
});

const applicant = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const submissions = pgTable(
  'submissions',
  {
    ...reviewColumns(),
    userId: applicant(),
    name: text().notNull(),
    venue: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    timeZone: text().notNull(),
    contact: text().notNull(),
    showId: uuid().references(() => shows.id),
  },
  (table) => [index().on(table.userId)],
);
export type SubmissionRow = typeof submissions.$inferSelect;

export const accessRequests = pgTable('access_requests', {
  ...reviewColumns(),
  userId: applicant().unique('access_requests_one_each'),
  note: text().notNull(),
});
export type AccessRequestRow = typeof accessRequests.$inferSelect;

export const sponsors = pgTable('sponsors', {
  id: uuid().primaryKey().defaultRandom(),
  kind: text().$type<SponsorKind>().notNull(),
  title: text().notNull(),
  text: text().notNull(),
  imageId: uuid().references(() => images.id),
  link: text().notNull(),
  activeFrom: instant().notNull(),
  activeTo: instant().notNull(),
});
