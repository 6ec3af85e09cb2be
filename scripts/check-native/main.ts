// Checks as much of the phone builds as can be checked without Xcode or the Android SDK. Nothing is compiled.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from '../expo';
import { checkAndroid } from './android';
import { checkHermesApis } from './hermes';
import { checkIos } from './ios';
import { generateProjects } from './projects';
import { checkSwiftSyntax } from './swift';

const HERMES_MAGIC = 'c61fbc03c103191f';
/** Hermes ships no compiler for Linux on Arm. */
const BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function checkBundles(folder: string): void {
  const platforms = ['ios', 'android'];
  const flags = [...platforms.flatMap((platform) => ['--platform', platform]), ...(BYTECODE ? [] : ['--no-bytecode'])];
  runExpo(['export', ...flags, '--output-dir', folder]);
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of platforms) {
    const bundle = readFileSync(join(folder, fileMetadata[platform].bundle));
    if (BYTECODE) assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `The ${platform} bundle is not bytecode`);
  }
}

function checkProjects(folder: string, firebase: boolean): void {
  const project = generateProjects(folder, firebase);
  checkIos(project);
  checkAndroid(project);
}

const scratch = mkdtempSync(join(tmpdir(), 'card-show-native-'));

const checks: Record<string, () => unknown> = {
  "The watch app's Swift parses": checkSwiftSyntax,
  'The source uses no API that Hermes lacks': checkHermesApis,
  'Native projects without Firebase': () => checkProjects(join(scratch, 'plain'), false),
  'Native projects with Firebase': () => checkProjects(join(scratch, 'firebase'), true),
  [`iOS and Android bundles, as ${BYTECODE ? 'Hermes bytecode' : 'JavaScript'}`]: () =>
    checkBundles(join(scratch, 'bundles')),
};

/** `npm run check:native -- projects` runs only the checks with that word in their name. */
const [word = ''] = process.argv.slice(2);
const chosen = Object.entries(checks).filter(([name]) => name.includes(word));
assert.ok(chosen.length > 0, `No check has "${word}" in its name`);

for (const [name, check] of chosen) {
  try {
    await check();
    console.log(`ok      ${name}`);
  } catch (error) {
    console.error(`FAILED  ${name}\n${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
rmSync(scratch, { recursive: true, force: true });
