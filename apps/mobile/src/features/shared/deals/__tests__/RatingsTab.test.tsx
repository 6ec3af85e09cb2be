import { dealRoutes, type Deal } from '@card-show/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatDayAndTime } from '../../../../lib/format';
import { problemOfKind } from '../../../../lib/problem';
import { MemoryServer } from '../../../../testing/memoryServer';
import { renderPart } from '../../../../testing/render';
import { asVendor, sampleMe } from '../../../../testing/samples';
import { RatingsTab } from '../RatingsTab';
import { sampleDeal, sampleLine } from './sampleDeal';

/** Lists the deal once, and then never answers again, as on a weak signal. */
async function openWith(deal: Deal) {
  const server = new MemoryServer().onRoute(dealRoutes.list, () => ({ items: [deal], next: null }));
  await renderPart(<RatingsTab />, { server, me: sampleMe({ attendance: asVendor }) });
  await screen.findByText('Riley');
  return server.onRoute(dealRoutes.list, () => Promise.reject(problemOfKind('timeout')));
}

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a sale shows from its own reply, though the list cannot be fetched again', async () => {
  const server = await openWith(sampleDeal({ lines: [sampleLine({ onTheWay: true })] }));
  expect(screen.getByText('On the way')).toBeOnTheScreen();
  expect(screen.getByLabelText('Regular, 4.8 stars from 12 ratings')).toBeOnTheScreen();
  server.onRoute(dealRoutes.setSoldById, () => sampleDeal({ sale: { stockLowered: false, price: 40 } }));

  await press('Mark sold: Charizard');
  expect(await screen.findByText('Sold for $40')).toBeOnTheScreen();
  expect(screen.queryByText('On the way')).toBeNull();
});

test('a rating that fails keeps the sheet open with the reason, and the next tap saves it', async () => {
  const deal = sampleDeal();
  const server = await openWith(deal);
  server.onRoute(dealRoutes.rateById, () => Promise.reject(problemOfKind('timeout')));
  await press('Rate Riley');
  await press('4 stars');
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();

  server.onRoute(dealRoutes.rateById, ({ body }) => ({ ...deal, given: { ...deal.given, ...body } }));
  await press('4 stars');
  expect(await screen.findByRole('button', { name: 'Change rating of Riley' })).toBeOnTheScreen();
  expect(screen.queryByText('Great')).toBeNull();
});

test("a deal's time is on the device's clock, as the inbox's are", async () => {
  const deal = sampleDeal();
  await openWith({ ...deal, show: { ...deal.show, timeZone: 'Pacific/Chatham' } });
  expect(screen.getByText(formatDayAndTime(deal.createdAt), { exact: false })).toBeOnTheScreen();
});
