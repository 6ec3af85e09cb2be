import * as z from 'zod';

import { codeField, emailField, emptyReply } from '../protocol/fields';
import { route } from '../protocol/route';
import { MINUTE } from '../rules/time';

export const CODE_LIFETIME_MS = 10 * MINUTE;

export const requestCodeSchema = z.object({ email: emailField });
export const verifyCodeSchema = z.object({ email: emailField, code: codeField('Enter the code') });

export const signInRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Send a one-time code',
    public: true,
    body: requestCodeSchema,
    reply: emptyReply,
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
