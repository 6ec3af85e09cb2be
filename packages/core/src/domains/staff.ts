import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emptyReply, idField, idParams, textField, timeValue } from '../protocol/fields';
import { route } from '../protocol/route';
import { DAY } from '../rules/time';

export const STAFF_RULES = { maxAtTable: 5, inviteMs: DAY };

const personSchema = z.object({ id: idField, displayName: z.string() });

/** `present` while they are in the show at that table. */
export const staffMemberSchema = personSchema.extend({ present: z.boolean() });
export type StaffMember = z.infer<typeof staffMemberSchema>;

/** The people of one table at one show. Former staff stay named, for the answers and sales that were theirs. */
export const teamSchema = z.object({
  vendor: personSchema,
  staff: z.array(staffMemberSchema),
  formerStaff: z.array(personSchema),
});
export type Team = z.infer<typeof teamSchema>;

/** Which of the staff did it, for the table alone. It is absent where the vendor did. */
export const staffIdValue = idField.optional();

export const staffRoutes = {
  invite: route({
    method: 'POST',
    path: '/shows/:id/staff-invites',
    summary: "An invitation for one person to work the calling vendor's table",
    params: idParams,
    reply: z.object({ token: z.string(), url: z.string(), qrCode: z.string(), expiresAt: timeValue }),
  }),
  accept: route({
    method: 'POST',
    path: '/staff-invites/accept',
    summary: "Become that vendor's staff. Joining the show as a vendor then enters their table",
    body: z.object({ token: textField(200) }),
    reply: z.object({ showId: idField, showCode: z.string(), showName: z.string(), businessName: z.string() }),
  }),
  remove: route({
    method: 'DELETE',
    path: '/shows/:id/staff/:userId',
    summary: "Take someone off a table's staff. For their vendor, the show's organizer, or themselves",
    params: idParams.extend({ userId: idField }),
    reply: emptyReply,
  }),
};
export type StaffInvite = z.infer<typeof staffRoutes.invite.reply>;
export type AcceptedInvite = z.infer<typeof staffRoutes.accept.reply>;

export const staffRefusals = {
  DEAD_INVITE: [404, 'This invitation has been used or has expired. Ask the vendor for a new one'],
  OWN_INVITE: [409, 'This is your own invitation. Your staff open it on their own phone, with their own email'],
  STAFF_FULL: [
    409,
    `A table can have up to ${STAFF_RULES.maxAtTable} staff. The vendor can remove someone to make room`,
  ],
  AT_ANOTHER_TABLE: [409, 'You work another table at this show. Step down under My table first'],
  TABLE_CLOSED: [409, 'Your vendor has left the show. You can enter once they are back'],
  VENDOR_ONLY: [403, "Only the table's vendor can do that"],
} as const satisfies RefusalTable;
