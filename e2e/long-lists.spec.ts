import { PING_RULES } from '@card-show/core';

import { expect, test } from './support';

test('a list under another screen draws no more rows', async ({ server, openApp }) => {
  const show = await server.show();
  const collector = await server.collector(show);
  const card = await server.card(collector, show);
  for (let sent = 0; sent < PING_RULES.maxPerWindow; sent += 1) {
    await collector.send('ping:close', { pingId: (await collector.ping(show.id, card.id)).id });
  }
  const app = await openApp(collector, { path: 'pings' });
  const rows = app.getByTestId('my-ping');
  await rows.nth(2).click();
  await expect(rows.first()).toBeHidden();
  await expect(app.getByRole('heading', { level: 1 })).toBeVisible();
  // The list hears of its new size in one frame, and would draw in the next.
  await app.evaluate(
    'new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(drawn))))',
  );
  expect(await rows.count()).toBeLessThan(PING_RULES.maxPerWindow);

  await app.getByRole('button', { name: 'Back' }).click();
  await expect(rows.nth(2)).toBeInViewport();
});
