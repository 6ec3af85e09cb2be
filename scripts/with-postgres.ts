// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';

import { startPostgres } from '../apps/server/src/testing/postgres';

const [command = 'npm', ...args] = process.argv.slice(2);
const postgres = await startPostgres();
// Ctrl+C reaches the command too, and this process stays to remove the database.
process.on('SIGINT', () => {});
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
process.exitCode = spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1;
postgres.remove();
