import { SECOND } from '@card-show/core';
import { createTransport } from 'nodemailer';

import { MAIL_RULES, type SendMail } from '../domains/auth';

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

interface Mailer {
  send: SendMail;
  connections: number;
  close(): void;
}

/** The address's query takes Nodemailer's options, such as `maxConnections` and `rateLimit`. */
export function openMailer(smtpUrl: string, from: string): Mailer {
  const { hostname, password, searchParams } = new URL(smtpUrl);
  const connections = Number(searchParams.get('maxConnections')) || MAIL_RULES.connections;
  const transport = createTransport(
    {
      url: smtpUrl,
      pool: true,
      maxConnections: connections,
      requireTLS: password !== '' && !THIS_MACHINE.includes(hostname),
      connectionTimeout: 10 * SECOND,
      greetingTimeout: 10 * SECOND,
      socketTimeout: 15 * SECOND,
    },
    { from },
  );
  return { send: (mail) => transport.sendMail(mail), connections, close: () => transport.close() };
}
