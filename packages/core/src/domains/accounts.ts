import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emptyReply, idField, requiredText } from '../protocol/fields';
import { route } from '../protocol/route';
import { foldText } from '../rules/cardText';
import { attendanceSchema } from './attendance';
import { signInRoutes } from './signIn';
import { titleSchema } from './xp';

export const roleSchema = z.enum(['collector', 'vendor', 'organizer', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const profileSchema = z.object({ displayName: requiredText(40, 'Enter a name') });

export const NAME_TAG_LENGTH = 4;

/** "#3F9A": the start of the account's id, which tells an organizer which Alex this is. */
export const nameTag = (userId: string): string => `#${userId.slice(0, NAME_TAG_LENGTH).toUpperCase()}`;

export const taggedName = (name: string, userId: string): string => `${name} ${nameTag(userId)}`;

export const ALERT_WORD_RULES = { maxWords: 50, length: 40 } as const;

const TOO_MANY_WORDS = `You can have ${ALERT_WORD_RULES.maxWords} alert words. Remove some first`;
const alertWordsField = z
  .array(requiredText(ALERT_WORD_RULES.length, 'Enter a word').refine(foldText, 'A word needs a letter or a digit'))
  .max(ALERT_WORD_RULES.maxWords, TOO_MANY_WORDS)
  .optional();

export const alertWordsChangeSchema = z.object({ add: alertWordsField, remove: alertWordsField });
export type AlertWordsChange = z.infer<typeof alertWordsChangeSchema>;

export const meSchema = z.object({
  id: idField,
  email: z.string(),
  displayName: z.string(),
  /** True until the person replaces the random name that a new account starts with. */
  needsName: z.boolean(),
  roles: z.array(roleSchema),
  /** They are a co-organizer of some show, which takes no role. */
  coOrganizes: z.boolean().optional(),
  xp: z.number(),
  title: titleSchema,
  /** A ping that names one of these alerts a vendor, with or without stock. */
  alertWords: z.array(z.string()),
  attendance: attendanceSchema.nullable(),
});
export type Me = z.infer<typeof meSchema>;

export const hasOrganizerPortal = ({ roles, coOrganizes = false }: Me): boolean =>
  coOrganizes || roles.includes('organizer');

export const accountRoutes = {
  ...signInRoutes,
  signOut: route({ method: 'POST', path: '/auth/sign-out', summary: 'End this session', reply: emptyReply }),
  signOutEverywhere: route({
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    summary: 'End every session of this account',
    reply: emptyReply,
  }),
  me: route({ method: 'GET', path: '/me', summary: 'The signed-in person and the show they are at', reply: meSchema }),
  updateProfile: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the display name',
    body: profileSchema,
    reply: meSchema,
  }),
  changeAlertWords: route({
    method: 'PATCH',
    path: '/me/alert-words',
    summary: 'Add and remove the words that alert a vendor',
    body: alertWordsChangeSchema,
    reply: meSchema,
  }),
  deleteAccount: route({ method: 'DELETE', path: '/me', summary: 'Delete this account', reply: emptyReply }),
};

export const accountRefusals = {
  MAIL_BUSY: [503, 'Many people are signing in just now. Ask again in a minute'],
  MAIL_FAILED: [503, "Our mail isn't going out just now. Try again in a minute"],
  TOO_MANY_ALERT_WORDS: [409, TOO_MANY_WORDS],
  WRONG_CODE: [401, 'That code is wrong or has expired'],
} as const satisfies RefusalTable;
