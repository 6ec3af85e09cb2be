import { phone } from '../../testing/phone';

import { cleanupAsync, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { createDeviceServices } from '../../services/deviceServices';
import { TOKEN_KEY } from '../../services/storage/keys';
import { selectOnline } from '../../store/connection';
import { selectMe } from '../../store/session/slice';
import { bareDevice, memoryStorage, startTestStore } from '../../testing/testStore';
import { launch } from '../launch';
import { Root } from '../Root';

let server: ChildProcess;
let stage: { url: string; collectorToken: string; vendorToken: string };
const connections: { close(): void }[] = [];

beforeAll(async () => {
  server = fork(join(__dirname, '../../../../server/src/testing/stage.ts'), { execArgv: ['--import', 'tsx'] });
  [stage] = await once(server, 'message');
});

afterAll(async () => {
  connections.forEach((connection) => connection.close());
  server.disconnect();
  await once(server, 'exit');
});

/** The app with its real transport and socket. */
async function launchPhone(token: string) {
  const disk = memoryStorage(new Map([[TOKEN_KEY, token]]));
  const { storage, locator } = bareDevice(disk);
  const services = { ...createDeviceServices(stage.url), storage, locator };
  connections.push(services.connection);
  const { store } = await startTestStore({ me: null, disk, services, start: launch });
  await waitFor(() => expect(selectOnline(store.getState()) && selectMe(store.getState())).toBeTruthy());
  return async () => {
    await cleanupAsync();
    render(<Root store={store} />);
  };
}

const press = async (name: string | RegExp) => userEvent.press((await screen.findAllByRole('button', { name }))[0]!);
const notified = (text: string) => waitFor(() => expect(JSON.stringify([...phone.tray.values()])).toContain(text));

test('a collector pings a card, the vendor who stocks it answers, and Navigate shows the table', async () => {
  const pickUpCollector = await launchPhone(stage.collectorToken);
  const pickUpVendor = await launchPhone(stage.vendorToken);

  await pickUpCollector();
  await press('Search');
  await userEvent.paste(await screen.findByLabelText('Search cards'), 'charizard base set 4');
  await press(/^Charizard.*Base Set · 4\/102/);
  await press('Send ping');
  expect(await screen.findByText('Waiting for answers')).toBeOnTheScreen();
  await notified('In your inventory (qty 2)');

  await pickUpVendor();
  await press(/^Vendor/);
  expect(await screen.findByText('In your inventory (qty 2)')).toBeOnTheScreen();
  await press('Have · $350: Charizard');
  await notified('Mint Corner');

  await pickUpCollector();
  await press(/My pings/);
  await press(/Charizard/);
  expect(await screen.findByText('1 vendor has it')).toBeOnTheScreen();
  await press('Navigate to Mint Corner');
  expect(await screen.findByRole('heading', { name: /B12/ })).toBeOnTheScreen();
  await notified('Robin is on the way');
});
