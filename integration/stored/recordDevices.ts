import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { pingRoutes, showRoutes, walkRoutes } from '@card-show/core';

import { createSocketConnection } from '../../apps/mobile/src/services/network/socketConnection';
import { createTransport } from '../../apps/mobile/src/services/network/transport';
import { TOKEN_KEY } from '../../apps/mobile/src/services/storage/keys';
import { arrivalAlerted, arrivalsWanted, fencesChosen } from '../../apps/mobile/src/store/arrivals';
import { selectOnline } from '../../apps/mobile/src/store/connection';
import { startStore } from '../../apps/mobile/src/store/createStore';
import { wantsApi } from '../../apps/mobile/src/store/endpoints/wants';
import { sellItem, undoWalkUpSale } from '../../apps/mobile/src/store/inventory/sales';
import { selectStock } from '../../apps/mobile/src/store/inventory/selectors';
import { planDownloaded } from '../../apps/mobile/src/store/keptPlan';
import { draftPutAside } from '../../apps/mobile/src/store/messageDrafts';
import { persistedSlices } from '../../apps/mobile/src/store/persistence';
import { acceptOffer } from '../../apps/mobile/src/store/pings/acceptances';
import { wishDrafted } from '../../apps/mobile/src/store/pings/drafts';
import { scopeChosen } from '../../apps/mobile/src/store/pings/preferences';
import { selectSentPings } from '../../apps/mobile/src/store/pings/sentSelectors';
import { ANY_COPY, sendRuledOut, sendStarted } from '../../apps/mobile/src/store/pings/unconfirmed';
import { sayWhetherSold } from '../../apps/mobile/src/store/pings/visits';
import { cardOpened, searchMade } from '../../apps/mobile/src/store/searchHistory';
import { selectMe } from '../../apps/mobile/src/store/session/slice';
import type { RootState } from '../../apps/mobile/src/store/types';
import { moveOn, setOff } from '../../apps/mobile/src/store/walk/commands';
import { stopsAhead } from '../../apps/mobile/src/store/walk/plan';
import { NO_WALK } from '../../apps/mobile/src/store/walk/slice';
import { changeWants } from '../../apps/mobile/src/store/wants/commands';
import { bareDevice, memoryStorage } from '../../apps/mobile/src/testing/testStore';
import type { Person } from '../../apps/server/src/testing';
import { Wire } from '../../apps/server/src/testing/wire';
import type { World } from '../world';
import { openOffline } from './device';
import type { Release } from './release';

/** The app's own store, signed in and connected. */
async function openDevice({ url, token }: Person) {
  const disk = memoryStorage(new Map([[TOKEN_KEY, token]]));
  const wire = await new Wire(url).open();
  const { store, persistor, restored } = startStore({
    ...bareDevice(disk),
    connection: createSocketConnection(wire.url),
    transport: createTransport(wire.url),
  });

  async function until(isReady: (state: RootState) => unknown) {
    for (let tries = 0; !isReady(store.getState()); tries += 1) {
      if (tries > 200) throw new Error(`The app never came to ${isReady}`);
      await sleep(100);
    }
  }

  await restored;
  await until(selectOnline);
  return {
    ...store,
    until,
    async loseSignal() {
      wire.cut();
      await until((state) => !selectOnline(state));
    },
    async close() {
      await persistor.flush();
      await wire.close();
      return Object.fromEntries(disk.items);
    },
  };
}

/** Half way along a route, with no signal. */
async function recordCollector({ people: { collector }, card, showId, pingId, vendorId, planId, file }: World) {
  const { dispatch, until, loseSignal, close } = await openDevice(collector);
  const { shows } = await collector.call(showRoutes.list);
  dispatch(arrivalsWanted(true));
  dispatch(fencesChosen(shows));
  dispatch(arrivalAlerted({ showId, at: shows[0]!.startsAt }));
  dispatch(planDownloaded({ imageId: planId, dataUrl: `data:image/png;base64,${file.toString('base64')}` }));
  dispatch(searchMade({ text: 'charizard', category: 'pokemon' }));
  dispatch(cardOpened(card));
  await until((state) => selectSentPings(state).length > 0);

  const { wants } = await dispatch(wantsApi.endpoints.wants.initiate()).unwrap();
  const hall = { wants, ...(await collector.call(walkRoutes.offers, { params: { id: showId } })) };
  const stops = stopsAhead(NO_WALK, hall);
  dispatch(setOff(stops, randomUUID()));
  await until(({ walk }) => walk.current?.offers);

  await loseSignal();
  dispatch(moveOn(hall, stops[0]!.lines, randomUUID()));
  dispatch(changeWants.queue({ ids: [wants[0]!.id], condition: 'Near Mint' }));
  dispatch(acceptOffer.queue({ pingId, vendorId }));
  const unsent = { ...ANY_COPY, card, showId, id: randomUUID() };
  dispatch(sendStarted(unsent));
  dispatch(sendRuledOut(unsent.id));
  dispatch(wishDrafted({ ...ANY_COPY, card, note: 'Well centred' }));
  return close();
}

/** With sales that the server has yet to hear of. */
async function recordVendor({ people: { vendor, collector }, showId, cardId, pingId, dealId, saleId, itemId }: World) {
  const { dispatch, getState, until, loseSignal, close } = await openDevice(vendor);
  dispatch(scopeChosen('matches'));
  await until((state) => selectStock(state)?.[0]?.items.length && state.autoAnswer.settings);
  await collector.call(pingRoutes.viewCard, { params: { id: showId }, body: { cardId } });
  await until(({ incoming, searchNotices }) => pingId in incoming.pings && searchNotices.notices.length > 0);

  await loseSignal();
  dispatch(sellItem(selectStock(getState())![0]!.items[0]!, { id: randomUUID(), qty: 1, price: 300 }));
  dispatch(undoWalkUpSale.queue({ id: saleId, itemId }));
  dispatch(sayWhetherSold.queue({ dealId, about: 'Charizard', sold: true, price: 4000 }));
  return close();
}

async function recordOrganizer({ people, showId }: World) {
  const { dispatch, until, close } = await openDevice(people.organizer);
  await until(selectMe);
  dispatch(draftPutAside({ showId, audience: 'everyone', recipient: null, body: 'Trade night starts at' }));
  return close();
}

/** The stored slices that every one of these devices opens as a new install would. */
async function unusedSlices(devices: Release['devices']): Promise<string[]> {
  const [fresh, ...used] = (await Promise.all([{}, ...Object.values(devices)].map(openOffline))) as any[];
  return Object.entries(persistedSlices).flatMap(([name, { except = [] }]) => {
    const kept = (state: any) => Object.entries(state[name]).filter(([field]) => !except.includes(field));
    return used.every((state) => isDeepStrictEqual(kept(state), kept(fresh))) ? name : [];
  });
}

/** What the app leaves on each person's device. Between them they use every stored slice and offline command. */
export async function recordDevices(world: World): Promise<Release['devices']> {
  const devices = {
    vendor: await recordVendor(world),
    collector: await recordCollector(world),
    organizer: await recordOrganizer(world),
  };
  const unused = await unusedSlices(devices);
  if (unused.length > 0) throw new Error(`Give these slices a value in recordDevices.ts: ${unused.join(', ')}`);
  return devices;
}
