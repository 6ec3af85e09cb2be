import * as z from 'zod';

import { codeField, emailField, idField } from '../protocol/fields';
import { route } from '../protocol/route';
import { MINUTE } from '../rules/time';

export const CODE_LIFETIME_MS = 10 * MINUTE;

export const requestCodeSchema = z.object({ email: emailField });

/** The email's whole link may be pasted in place of its code. */
const signInCodeField = z
  .string()
  .overwrite((typed) => /[?&]code=(\w+)/.exec(typed)?.[1] ?? typed)
  .pipe(codeField('Enter the code'));
export const verifyCodeSchema = z.object({ email: emailField, code: signInCodeField });
export type SignInCode = z.infer<typeof verifyCodeSchema>;

/** Within the app. Opening it spends nothing, so a mail scanner's visit does no harm. */
export const signInLinkPath = ({ email, code }: SignInCode): string =>
  `sign-in?email=${encodeURIComponent(email)}&code=${code}`;

const codeRequestSchema = z.object({
  /** Present while the email still waits for the mail server. */
  waitingId: idField.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

const codeRequestStatusSchema = z.object({
  status: z.enum(['waiting', 'sent', 'failed']),
  reason: z.string().nullish(),
});
export type CodeRequestStatus = z.infer<typeof codeRequestStatusSchema>;

export const signInRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Send a one-time code',
    public: true,
    body: requestCodeSchema,
    reply: codeRequestSchema,
  }),
  codeRequest: route({
    method: 'GET',
    path: '/auth/code-requests/:id',
    summary: 'Whether an email that had to wait has been sent',
    public: true,
    params: z.object({ id: idField }),
    reply: codeRequestStatusSchema,
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a one-time code for a session token',
    public: true,
    body: verifyCodeSchema,
    reply: z.object({ token: z.string() }),
  }),
};
