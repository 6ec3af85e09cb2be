import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_DIR = '/usr/lib/postgresql';

export interface Postgres {
  url: string;
  /** Stops without a checkpoint, as a crash would, and starts again. */
  crashAndRestart(): void;
  remove(): void;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a throwaway PostgreSQL on loopback, from Debian's package or else from the PATH. */
export async function startPostgres(): Promise<Postgres> {
  const binDir = existsSync(DEBIAN_DIR) ? join(DEBIAN_DIR, readdirSync(DEBIAN_DIR).sort().at(-1) ?? '', 'bin') : '';
  const folder = mkdtempSync(join(tmpdir(), 'card-show-postgres-'));
  // PostgreSQL refuses to run as root.
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(join(binDir, program), ['-D', join(folder, 'data'), ...args], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const port = await freePort();
  const start = [
    '-l',
    join(folder, 'log'),
    '-o',
    `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=200`,
  ];
  run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  run('pg_ctl', ...start, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => run('pg_ctl', ...start, '-m', 'immediate', 'restart'),
    remove() {
      run('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}
