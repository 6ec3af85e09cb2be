import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { SMTPServer } from 'smtp-server';

export interface MailServer {
  /** Host and port. */
  address: string;
  emails: string[];
  passwords: unknown[];
  close(): void;
}

/** An SMTP server on loopback, with no TLS. It has no mailbox for an address that starts with "nobody". */
export async function startMailServer({
  host = '127.0.0.1',
  maxClients = 100,
  msPerEmail = 0,
} = {}): Promise<MailServer> {
  const emails: string[] = [];
  const passwords: MailServer['passwords'] = [];
  const smtp = new SMTPServer({
    maxClients,
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      passwords.push(password);
      done(null, { user: username });
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody') ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, _session, done) {
      const [email] = await Promise.all([text(stream), sleep(msPerEmail)]);
      emails.push(email);
      done();
    },
  });
  // A client that exits resets its connections.
  smtp.on('error', () => undefined);
  await new Promise<void>((resolve) => smtp.listen(0, host, resolve));
  const { port } = smtp.server.address() as AddressInfo;
  return { address: `${host}:${port}`, emails, passwords, close: () => smtp.close() };
}
