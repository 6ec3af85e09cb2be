import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import { pino } from 'pino';

import { openDatabase } from '../db/database';
import { assetPath } from '../lib/assets';

export interface Storage {
  dataDir: string;
  databaseUrl?: string;
  remove(): Promise<void>;
}

/** Creating an embedded database takes seconds, so each set of migrations does it once and tests copy the result. */
async function migratedTemplate(): Promise<string> {
  const migrations = assetPath('migrations');
  const hash = createHash('sha256');
  for (const file of readdirSync(migrations))
    if (file.endsWith('.sql')) hash.update(readFileSync(join(migrations, file)));
  hash.update(readFileSync(join(migrations, 'meta/_journal.json')));
  const template = join(tmpdir(), `card-show-template-${hash.digest('hex').slice(0, 16)}`);
  if (existsSync(template)) return template;

  const draft = mkdtempSync(`${template}-`);
  await (await openDatabase({ dataDir: draft, log: pino() })).close();
  try {
    renameSync(draft, template);
  } catch {
    // Another test file got there first.
    rmSync(draft, { recursive: true });
  }
  return template;
}

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: a new one on the PostgreSQL at `postgresUrl`, or else an embedded one in a temporary folder. */
export async function freshStorage(postgresUrl = process.env.TEST_DATABASE_URL): Promise<Storage> {
  const dataDir = mkdtempSync(join(tmpdir(), 'card-show-'));
  const removeFolder = async (): Promise<void> => rmSync(dataDir, { recursive: true, force: true });
  if (!postgresUrl) {
    cpSync(await migratedTemplate(), dataDir, { recursive: true });
    return { dataDir, remove: removeFolder };
  }

  const name = `card_show_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  const databaseUrl = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  return {
    dataDir,
    databaseUrl,
    remove: () => administer(postgresUrl, `drop database ${name} with (force)`).then(removeFolder),
  };
}
