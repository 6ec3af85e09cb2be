import { SECOND } from '@card-show/core';
import { createTransport } from 'nodemailer';

import { emailedCodes } from '../domains/auth';
import { appointAdmin } from '../workflows/changeRoles';
import { buildServer, type CardShowServer, type ServerOptions } from './server';

export interface RealOptions extends Omit<ServerOptions, 'mode' | 'codes'> {
  smtpUrl: string;
  mailFrom: string;
  adminEmail: string;
}

/** Real mode: codes go out by email, and the only account made in advance is the admin's. */
export async function buildRealServer({
  smtpUrl,
  mailFrom,
  adminEmail,
  ...options
}: RealOptions): Promise<CardShowServer> {
  // The app gives up on a sign-in after 15 seconds, so a silent mail server has to fail sooner.
  const patience = { connectionTimeout: 5 * SECOND, greetingTimeout: 5 * SECOND, socketTimeout: 10 * SECOND };
  const mailer = createTransport({ url: smtpUrl, ...patience }, { from: mailFrom });
  const server = await buildServer({ ...options, mode: 'real', codes: emailedCodes((mail) => mailer.sendMail(mail)) });
  server.ctx.onClose(() => mailer.close());
  await appointAdmin(server.ctx, adminEmail);
  return server;
}
