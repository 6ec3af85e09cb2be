import { emailedCodes } from '../domains/auth';
import { appointAdmin } from '../workflows/changeRoles';
import { openMailer } from './mailer';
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
  const mailer = openMailer(smtpUrl, mailFrom);
  const codes = emailedCodes(mailer.send, { connections: mailer.connections });
  const server = await buildServer({ ...options, mode: 'real', codes });
  server.ctx.onClose(() => codes.close().then(mailer.close));
  await appointAdmin(server.ctx, adminEmail);
  return server;
}
