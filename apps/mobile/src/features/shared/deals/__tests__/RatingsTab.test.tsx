import { dealRoutes, type Deal, type Rating } from '@card-show/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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
  expect(screen.getByLabelText('Regular, 4.8 stars from 12 people')).toBeOnTheScreen();
  expect(screen.getByText('Been to 3 shows · Friendly (4)')).toBeOnTheScreen();
  server.onRoute(dealRoutes.setSoldById, () => sampleDeal({ over: true, sale: { stockLowered: false, price: 40 } }));

  await press('Mark sold: Charizard');
  expect(await screen.findByText('Sold for $40')).toBeOnTheScreen();
  expect(screen.queryByText('On the way')).toBeNull();
});

const passed = { over: true, outcome: { kind: 'passed', by: 'vendor', price: null } } as const;

const rated = (deal: Deal, { stars, reasons }: Rating) => ({
  ...deal,
  given: { ...deal.given, stars },
  givenReasons: reasons,
});

test('stars are asked for after the outcome. One that fails to save says why, and the next tap saves it', async () => {
  const deal = sampleDeal(passed);
  const server = await openWith(sampleDeal());
  server
    .onRoute(dealRoutes.setOutcome, () => deal)
    .onRoute(dealRoutes.rateById, () => Promise.reject(problemOfKind('timeout')));
  expect(screen.queryByRole('button', { name: 'Rate Riley' })).toBeNull();
  await press('Say how it went with Riley');
  expect(screen.queryByText('Great')).toBeNull();
  await press('Looked and passed');
  await press('4 stars, Good');
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  expect(screen.queryByText('Came quickly')).toBeNull();

  server.onRoute(dealRoutes.rateById, ({ body }) => rated(deal, body));
  await press('4 stars, Good');
  await press('Done');
  expect(await screen.findByRole('button', { name: 'Change rating of Riley' })).toBeOnTheScreen();
  expect(screen.queryByText('Great')).toBeNull();
});

test('reasons that are tapped while a save is on its way are all kept', async () => {
  const deal = sampleDeal(passed);
  const server = await openWith(deal);
  const saved: Rating[] = [];
  let letThrough = () => {};
  const signal = new Promise<void>((resolve) => (letThrough = resolve));
  server.onRoute(dealRoutes.rateById, ({ body }) => signal.then(() => (saved.push(body), rated(deal, body))));
  await press('Rate Riley');
  await press('5 stars, Great');
  for (const name of ['Friendly', 'Came quickly'])
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));
  await act(async () => letThrough());
  await waitFor(() => expect(saved.at(-1)).toEqual({ stars: 5, reasons: ['cameQuickly', 'friendly'] }));
});

test("a deal's time is on the device's clock, as the inbox's are", async () => {
  const deal = sampleDeal();
  await openWith({ ...deal, show: { ...deal.show, timeZone: 'Pacific/Chatham' } });
  expect(screen.getByText(formatDayAndTime(deal.createdAt), { exact: false })).toBeOnTheScreen();
});
