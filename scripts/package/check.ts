// Packs the project, installs the package outside the checkout, and runs the ping loop on its demo.
// With `--git`, it installs from the checkout's git URL instead.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { rosterRoutes, type PingResponse } from '@card-show/core';

import { Cast, LISTENING, Program } from '../../apps/server/src/testing';
import { REPO_DIR } from '../expo';

const folder = mkdtempSync(join(tmpdir(), 'card-show-package-'));
const npm = (cwd: string, ...args: string[]): string =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

const source = process.argv.includes('--git')
  ? `git+${pathToFileURL(REPO_DIR).href}`
  : join(folder, npm(REPO_DIR, 'pack', '--silent', '--pack-destination', folder));
writeFileSync(join(folder, 'package.json'), '{}');
npm(folder, 'install', source);

const command = join(folder, 'node_modules/.bin/card-show');
const demo = new Program([command, 'demo'], { PORT: '0' }, folder);
const [url, code] = await Promise.all([demo.printed(LISTENING), demo.printed(/Show code +(\w{6})/)]);

const script = /src="([^"]+\.js)"/.exec(await (await fetch(url)).text())?.[1];
assert.equal((await fetch(url + script)).status, 200, 'the web app is served');

const cast = new Cast(url);
const collector = await cast.person();
const { showId: id } = await collector.send('show:join', { code, role: 'collector' });
const show = { id, code, organizer: await cast.organizer() };
const answered = new Promise<PingResponse>((resolve) => collector.socket?.once('ping:response', resolve));
await collector.ping(id, (await cast.card(collector, show)).id);
const { pingId, vendorId, answer, table } = await answered;
assert.equal(answer, 'have');
assert.match(table?.label ?? '', /^[A-Z]\d+$/);
await collector.send('ping:accept', { pingId, vendorId });
// Reading a roster starts the one worker thread that the loop does not.
await show.organizer.call(rosterRoutes.preview, { params: { id }, file: 'email,business\na@example.com,A' });

cast.disconnectAll();
assert.equal(await demo.stop(), 0, demo.output);
const backup = new Program([command, 'backup', 'demo.tar.gz'], { DATA_DIR: '.data' }, folder);
assert.equal(await backup.exited, 0, backup.output);
rmSync(folder, { recursive: true });
console.log('The installed package runs the ping loop.');
