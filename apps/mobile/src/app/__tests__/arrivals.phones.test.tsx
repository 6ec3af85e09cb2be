import { phone } from '../../testing/phone';

import { DAY, HOUR, showRoutes, toIso, type Show } from '@card-show/core';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { GeofencingEventType } from 'expo-location';
import { Platform } from 'react-native';

import { ArrivalAlertsRow } from '../../features/account/device/ArrivalAlertsRow';
import { synced } from '../../store/actions';
import { arrivalsWanted, selectArrivals } from '../../store/arrivals';
import { locateEnded } from '../../store/device';
import { forgetSession } from '../../store/session/thunks';
import { MemoryServer } from '../../testing/memoryServer';
import { renderPart } from '../../testing/render';
import { asCollector, sampleMe, sampleShow } from '../../testing/samples';
import { startTestStore, type TestStoreOptions } from '../../testing/testStore';
import { launch } from '../launch';

const listing = (shows: Show[]) => new MemoryServer().onRoute(showRoutes.list, () => ({ shows }) as never);

async function watching(shows: Show[], options: TestStoreOptions = {}) {
  const app = await startTestStore({ server: listing(shows), start: launch, ...options });
  app.store.dispatch(arrivalsWanted(true));
  await waitFor(() => expect(phone.fences).not.toBeNull());
  return app;
}

const cross = (eventType: GeofencingEventType, identifier = sampleShow.id) =>
  phone.tasks.get(phone.fenceTask)!({ data: { eventType, region: { identifier } }, error: null });
const { Enter, Exit } = GeofencingEventType;

test('the switch explains first, and then the fences are watched', async () => {
  await renderPart(<ArrivalAlertsRow />, { server: listing([sampleShow]), start: launch });
  await userEvent.press(screen.getByText('Tell me when I reach a show'));
  expect(screen.getByText('Use your location in the background?')).toBeOnTheScreen();
  expect(phone.fences).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() => expect(phone.fences).toMatchObject([{ identifier: sampleShow.id, radius: 200 }]));
});

test("the nearest shows are watched, up to the platform's limit, and no position is stored or sent", async () => {
  const shows = Array.from({ length: 120 }, (_, km) => ({ ...sampleShow, id: `${km}`, lat: 40 + km / 111 })).reverse();
  const over = { ...sampleShow, id: 'over', lat: 40, endsAt: toIso(Date.now() - DAY) };
  const { store, server, disk, persistor } = await watching([over, ...shows]);
  store.dispatch(locateEnded({ status: 'found', position: { lat: 39.987654, lng: sampleShow.lng } }));

  const nearest = Array.from({ length: Platform.OS === 'ios' ? 20 : 100 }, (_, km) => `${km}`).sort();
  await waitFor(() => expect(phone.fences?.map(({ identifier }) => identifier)).toEqual(nearest));
  await persistor.flush();
  expect(JSON.stringify([...disk.items, server.calls, server.commands])).not.toContain('39.987654');
});

test('entering a fence raises a Join notification once, even when it starts the app offline', async () => {
  const { disk, persistor } = await watching([sampleShow]);
  await persistor.flush();
  const server = new MemoryServer();
  server.setOnline(false);
  await startTestStore({ disk, server, start: launch });

  await cross(Enter);
  expect([...phone.tray.values()]).toMatchObject([
    {
      content: {
        title: "You're at Harbor City Card Show",
        data: { destination: { screen: 'Join', params: { code: 'HARB42' } } },
      },
    },
  ]);
  await cross(Exit);
  await cross(Enter);
  expect(phone.tray.size).toBe(0);
});

test('someone who is early is told when the doors open, unless they walk away', async () => {
  const startsAt = toIso(Date.now() + HOUR);
  const nextWeek = {
    ...sampleShow,
    id: 'next week',
    startsAt: toIso(Date.now() + 7 * DAY),
    endsAt: toIso(Date.now() + 8 * DAY),
  };
  await watching([{ ...sampleShow, startsAt }, nextWeek]);
  await cross(Enter);
  await cross(Enter, nextWeek.id);
  expect([...phone.tray.values()]).toMatchObject([{ trigger: { type: 'date', date: new Date(startsAt) } }]);
  await cross(Exit);
  expect(phone.tray.size).toBe(0);
});

test('nothing is raised for a show already joined, or when the task fails', async () => {
  await watching([sampleShow], { me: sampleMe({ attendance: asCollector }) });
  await cross(Enter);
  await phone.tasks.get(phone.fenceTask)!({ data: null, error: { message: 'Location is off' } });
  expect(phone.tray.size).toBe(0);
});

test('watching stops when the permission is taken away', async () => {
  const { store } = await watching([sampleShow]);
  phone.backgroundLocationAllowed = false;
  store.dispatch(synced());
  await waitFor(() => expect(phone.fences).toBeNull());
  expect(selectArrivals(store.getState()).wanted).toBe(false);
});

test('watching stops at sign-out', async () => {
  const { store } = await watching([sampleShow]);
  await store.dispatch(forgetSession());
  await waitFor(() => expect(phone.fences).toBeNull());
});
