import { messageRoutes, raffleRoutes } from '@card-show/core';
import { expect, onTestFinished, test } from 'vitest';

import { readInbox } from '../../domains/messages/inbox';
import { listRaffles } from '../../domains/raffles/read';
import { startTestServer } from '../../testing';
import { readXpStatus } from '../../domains/xp/status';

test('people who share a query each get their own reply', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const show = await server.show();
  const params = { id: show.id };
  const [entrant, vendor] = [await server.collector(show), await server.vendor(show)];
  const raffle = await show.organizer.call(raffleRoutes.create, { params, body: { prize: 'A booster box' } });
  await show.organizer.call(raffleRoutes.open, { params: raffle });
  await entrant.send('raffle:enter', { raffleId: raffle.id });
  await show.organizer.call(messageRoutes.send, { params, body: { audience: 'vendors', body: 'Pack up at five' } });
  await entrant.call(messageRoutes.markRead, { body: { from: 1, through: 1000 } });

  const { ctx } = server;
  const actors = [entrant, vendor].map(({ id, email }) => ({ id, email, roles: [], sessionId: '' }));
  const inboxes = await Promise.all(actors.map((actor) => readInbox(ctx, actor)));
  const raffles = await Promise.all(actors.map((actor) => listRaffles(ctx, actor, show.id)));
  const statuses = await Promise.all(actors.map((actor) => readXpStatus(ctx, actor)));

  expect(inboxes).toMatchObject([
    { unread: 0, messages: [{ kind: 'raffle', read: true }] },
    {
      unread: 2,
      messages: [
        { body: 'Pack up at five', read: false },
        { kind: 'raffle', read: false },
      ],
    },
  ]);
  expect(raffles).toMatchObject([[{ entered: true }], [{ entered: false }]]);
  expect(statuses).toMatchObject([{ xp: 10 }, { xp: 0 }]);
});
