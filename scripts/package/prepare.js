// npm runs `prepare` for a pack, for an install from git, and for every install in a checkout. Only the first two need a build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

import { markInstalled } from '../install-stamp.js';

const { npm_command: command, INIT_CWD: startedIn = '.' } = process.env;
const isInCheckout = (realpathSync(startedIn) + sep).startsWith(realpathSync('.') + sep);

if (command === 'pack' || command === 'publish' || !isInCheckout) {
  // The outer command's options, such as --dry-run or --global, are not meant for the install that the build needs.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_config_(dry_run|global|json)$/.test(name)),
  );
  execSync('npm run -s setup && npm run -s build:package', { env, stdio: ['ignore', process.stderr, process.stderr] });
} else {
  markInstalled();
}
