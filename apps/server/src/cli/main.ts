#!/usr/bin/env node
import { Command } from 'commander';

import { version } from '../../../../package.json';
import { SetupError } from '../lib/refusal';
import { readSettings, storageSettings } from './settings';

// Each command loads only what it needs.
const servers = () => import('./run');

const SETTINGS_HELP = `
Settings, from the environment:
  PORT          3000 unless set
  DATA_DIR      the embedded database: ./card-show-data, or ./.data in local mode
  DATABASE_URL  PostgreSQL, in place of the embedded database
  CATALOG_DIR   a folder of catalogue packs
  LOG_LEVEL     error, warn, info or silent
For serve only:
  SMTP_URL, MAIL_FROM, ADMIN_EMAIL, PUBLIC_URL   all four are required
  HOST          0.0.0.0 unless set
  TRUST_PROXY   the addresses of your proxy: loopback unless set`;

async function copyDatabase(direction: 'backUp' | 'restore', file: string): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = readSettings(storageSettings);
  if (DATABASE_URL) throw new SetupError('DATABASE_URL is set. Use pg_dump and pg_restore for PostgreSQL.');
  await (await import('../db/backup'))[direction](DATA_DIR, file);
  console.log(direction === 'backUp' ? `Saved ${DATA_DIR} to ${file}.` : `Restored ${file} to ${DATA_DIR}.`);
}

const program = new Command('card-show')
  .description('The server and web app of Card Show Trading.')
  .version(version)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError();

program
  .command('serve')
  .description('run a real server, which emails sign-in codes')
  .action(async () => (await servers()).serve());
program
  .command('demo')
  .description('run local mode with a demo show and simulated vendors')
  .option('--lan', 'open a throwaway copy of the demo to phones on this network')
  .action(async (options: { lan?: boolean }) => (await servers()).runDemo(options));
program
  .command('local')
  .description('run local mode alone: any email signs in with 000000')
  .action(async () => (await servers()).runLocal());
program
  .command('pack <source> <folder>')
  .description('merge a file or a folder from TCGCSV, Scryfall, a publisher or TCGplayer into catalogue packs')
  .action(async (source: string, folder: string) => (await import('./pack')).pack(source, folder));
program
  .command('backup <file>')
  .description('save the embedded database, pictures included; the server may be running')
  .action((file: string) => copyDatabase('backUp', file));
program
  .command('restore <file>')
  .description('unpack a backup into a new DATA_DIR')
  .action((file: string) => copyDatabase('restore', file));

try {
  await program.parseAsync();
} catch (error) {
  // What the operating system refuses is the operator's to mend as well. Only a bug gets a stack trace.
  const isOperators = error instanceof SetupError || (error instanceof Error && 'syscall' in error);
  console.error(isOperators ? error.message : error);
  process.exit(1);
}
