import { accountRoutes } from '@card-show/core';

import { MemoryServer } from '../../../testing/memoryServer';
import { startTestStore } from '../../../testing/testStore';
import { sendSignOuts } from '../signOuts';
import { selectSessionStatus } from '../slice';
import { signOut } from '../thunks';

test('a sign-out without a connection reaches the server later, once, even after a restart', async () => {
  const first = await startTestStore();
  first.server.setOnline(false);
  await first.store.dispatch(signOut());
  expect(await first.store.dispatch(sendSignOuts())).toBe(false);

  const server = new MemoryServer().onRoute(accountRoutes.signOut, () => ({}));
  const { store } = await startTestStore({ me: null, disk: first.disk, server });
  expect(selectSessionStatus(store.getState())).toBe('signedOut');
  expect([await store.dispatch(sendSignOuts()), await store.dispatch(sendSignOuts())]).toEqual([true, true]);
  expect(server.calls).toEqual([{ route: accountRoutes.signOut, token: 'token' }]);
});
