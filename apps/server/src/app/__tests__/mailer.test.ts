import { expect, onTestFinished, test } from 'vitest';

import { startMailServer } from '../../testing/mailServer';
import { openMailer } from '../mailer';

const mail = { to: 'robin@example.com', subject: 'Hello', text: 'Hello' };

async function connect(options: Parameters<typeof startMailServer>[0], query = '') {
  const smtp = await startMailServer(options);
  const mailer = openMailer(`smtp://user:secret@${smtp.address}${query}`, 'codes@example.com');
  onTestFinished(() => (mailer.close(), smtp.close()));
  return { smtp, mailer };
}

test('a crowd’s emails share the connections that the mail server allows', async () => {
  const { smtp, mailer } = await connect({ maxClients: 3 }, '?maxConnections=3');
  await Promise.all(Array.from({ length: 20 }, () => mailer.send(mail)));
  expect(smtp.emails).toHaveLength(20);
  expect(smtp.passwords).toHaveLength(3);
});

// Only Linux has a second loopback address without being set up.
test.runIf(process.platform === 'linux')('the password does not go to another host without TLS', async () => {
  const { smtp, mailer } = await connect({ host: '127.0.0.2' });
  await expect(mailer.send(mail)).rejects.toMatchObject({ code: 'ETLS' });
  expect(smtp.passwords).toEqual([]);
});
