import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { REPO_DIR } from '../expo';

const SOURCES = ['apps/mobile/src', 'packages/core/src'];
const NOT_ON_PHONES = /__tests__|testing|\.web\./;

/** These compile and pass in Jest and the browser, then throw on a phone. */
const MISSING =
  /\.(toSorted|groupBy|isWellFormed|toWellFormed|formatRange)\(|\bIntl\.(RelativeTimeFormat|ListFormat|PluralRules|DisplayNames|Segmenter|DurationFormat|Locale|supportedValuesOf)\b|\bcrypto\.\w+[(.]|\bArray\.fromAsync\b/g;

export function checkHermesApis(): void {
  const uses = SOURCES.flatMap((folder) =>
    readdirSync(join(REPO_DIR, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file) && !NOT_ON_PHONES.test(file))
      .flatMap((file) => {
        const found = readFileSync(join(REPO_DIR, folder, file), 'utf8').match(MISSING) ?? [];
        return found.map((use) => `${folder}/${file}: ${use}`);
      }),
  );
  assert.deepEqual(uses, []);
}
