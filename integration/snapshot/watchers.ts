import { readdirSync } from 'node:fs';

import type { CommandName } from '@card-show/core';
import { afterAll, beforeAll, onTestFailed, test, vi } from 'vitest';

import { LIMITS } from '../../apps/server/src/lib/limits';
import { ApiClient, startTestServer, type TestServer } from '../../apps/server/src/testing';
import type { Who } from '../access/rules';
import { routesByName } from '../routes';
import { buildWorld, type World } from '../world';
import { WatchingPhone } from './phone';
import { STORY, type Scene, type Step } from './story';

const ENDPOINTS = new URL('../../apps/mobile/src/store/endpoints/', import.meta.url).pathname;
const STEP_TIMEOUT_MS = 30_000;

/** Gives the calling test file a world, and a phone for each of these people. */
export function setUpWatchers(watchers: Who[]) {
  let server: TestServer;
  let world: World;
  const phones: WatchingPhone[] = [];
  const replies: Scene['replies'] = {};

  const clientOf = (who: Who) => (who === 'signedOut' ? new ApiClient(server.url) : world.people[who]);
  const copies = () => phones.flatMap((phone) => phone.copies);

  async function eventsHandled() {
    await server.server.flushBroadcasts();
    await Promise.all(phones.map((phone) => phone.caughtUp()));
  }

  beforeAll(async () => {
    for (const file of readdirSync(ENDPOINTS)) if (file.endsWith('.ts')) await import(ENDPOINTS + file);
    // Each step reads every screen twice, far faster than a person could.
    vi.spyOn(LIMITS, 'perAccountPerMinute', 'get').mockReturnValue(1_000_000 as never);
    // In the future, so that no ping expires by the phones' own clock.
    server = await startTestServer({ frozenAt: '2100-06-05T15:00:00.000Z' });
    world = await buildWorld(server);
    phones.push(...watchers.map((who) => new WatchingPhone(who, clientOf(who))));
    await Promise.all(phones.map((phone) => phone.open(world)));
    await eventsHandled();
  });

  afterAll(async () => {
    await Promise.all(phones.map((phone) => phone.close()));
    await server.close();
    vi.restoreAllMocks();
  });

  return {
    phones,
    kept: () => Object.fromEntries(copies().map(({ name, kept }) => [name, kept()])),
    fresh: async () =>
      Object.fromEntries(await Promise.all(copies().map(async ({ name, fresh }) => [name, await fresh()]))),

    /** Resolves once the phones have handled the step's events. */
    async take({ name, who, input }: Step) {
      // So that no two steps happen in the same instant.
      await server.advance(1);
      const given = await input({ ...world, replies, now: server.ctx.now() });
      const [client, route] = [clientOf(who), routesByName.get(name)];
      if (name === 'wait') await server.advance(given);
      else replies[name] = await (route ? client.call(route, given) : client.send(name as CommandName, given));
      await eventsHandled();
    },

    testEachStep(check: (step: Step) => Promise<void>) {
      test.each(STORY.map((step) => [step.who, step.name, step] as const))(
        '%#: %s, %s',
        async (who, _name, step) => {
          // So that only the step at fault fails.
          onTestFailed(async () => void (await Promise.all(phones.map((phone) => phone.fetchEverything()))));
          if (step.endsSession) await phones.find((phone) => phone.who === who)?.close();
          await check(step);
        },
        STEP_TIMEOUT_MS,
      );
    },
  };
}

/** Each value that differs, by its path. */
export function differences(kept: any, fresh: any, path = ''): object {
  if (!(kept instanceof Object && fresh instanceof Object)) return kept === fresh ? {} : { [path]: { kept, fresh } };
  const keys = Object.keys({ ...kept, ...fresh });
  return Object.assign({}, ...keys.map((key) => differences(kept[key], fresh[key], `${path}/${key}`)));
}
