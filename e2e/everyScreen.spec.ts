import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { test, expect } from './support';
import { busyShow } from './support/busyShow';

import { TOURS } from './support/tours';
import { Visit } from './support/visit';

test.describe.configure({ mode: 'parallel' });

const source = (path: string) => readFileSync(join(import.meta.dirname, '../apps/mobile/src', path), 'utf8');

test('the tours visit every screen that the navigators have', () => {
  const navigators = source('navigation/Navigation.tsx') + source('navigation/Tabs.tsx');
  const screens = [...navigators.matchAll(/\.Screen\s+name="(\w+)"/g)].map(([, name]) => name);
  const visited = new Set(Object.values(TOURS).flatMap(({ stops }) => Object.keys(stops)));
  expect([...visited, 'Tabs'].sort()).toEqual(screens.sort());
});

for (const [who, { person, stops }] of Object.entries(TOURS)) {
  test(`every screen of ${who} is accessible, and whole when narrow or in large text`, async ({ server, openApp }) => {
    test.slow();
    const hall = await busyShow(server);
    const app = await openApp(await person(hall, server), { path: 'settings' });
    for (const [screen, visit] of Object.entries(stops)) {
      await test.step(screen, () => visit(new Visit(app, `${who} ${screen}`), hall));
    }
  });
}
