import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { QUICK_START_FLAGS } from './quickStart';
import type { Storage } from './storage';

const { TEST_BUNDLE } = process.env;

/** `card-show`: the bundle that Vitest has built for this run, or else the source. */
export const CARD_SHOW = TEST_BUNDLE
  ? [process.execPath, ...QUICK_START_FLAGS, TEST_BUNDLE]
  : [process.execPath, '--import', 'tsx', fileURLToPath(new URL('../cli/main.ts', import.meta.url))];

const SETTINGS = /^(PORT|HOST|DATA_DIR|DATABASE_URL|CATALOG_DIR|SMTP_URL|MAIL_FROM|ADMIN_EMAIL|PUBLIC_URL)$/;

/** A program in a process of its own, which gets none of the server settings of this one. */
export class Program {
  readonly child: ChildProcess;
  /** Everything printed so far, errors included. */
  output = '';
  /** The exit code, or null after a signal. */
  readonly exited: Promise<number | null>;

  constructor([command = '', ...args]: string[], env: Record<string, string | undefined> = {}, cwd?: string) {
    const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !SETTINGS.test(name)));
    this.child = spawn(command, args, { env: { ...inherited, ...env }, cwd, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [this.child.stdout, this.child.stderr]) stream?.on('data', (text) => (this.output += text));
    const kill = (): void => void this.child.kill('SIGKILL');
    process.once('exit', kill);
    this.exited = once(this.child, 'close').then(([code]) => (process.off('exit', kill), code as number | null));
  }

  /** Waits until the output has this pattern, and returns its first group. */
  printed(pattern: RegExp): Promise<string> {
    return new Promise((resolve, reject) => {
      const check = (): void => {
        const found = pattern.exec(this.output);
        if (!found) return;
        this.child.stdout?.off('data', check);
        resolve(found[1] ?? found[0]);
      };
      this.child.stdout?.on('data', check);
      check();
      void this.exited.then(() => reject(new Error(`Exited before printing ${pattern}:\n${this.output}`)));
    });
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exited;
  }
}

export const LISTENING = /(http:\/\/127\.0\.0\.1:\d+)\D/;

export type ServerProcess = Program & { url: string };

/** The real command in local mode, on a free port unless `PORT` is given. */
export async function startServerProcess(
  { dataDir, databaseUrl }: Storage,
  env: Record<string, string | undefined> = {},
  command = CARD_SHOW,
): Promise<ServerProcess> {
  const program = new Program([...command, 'local'], {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    ...env,
  });
  return Object.assign(program, { url: await program.printed(LISTENING) });
}
