import { SECOND } from '@card-show/core';

import { packSources } from '../domains/inventory';
import { SetupError } from '../lib/refusal';

const EXAMPLES = 3;

export async function pack(source: string, folder: string): Promise<void> {
  let shownAt = 0;
  const { merged, skipped, refused } = await packSources(source, folder, (step, percent) => {
    if (percent !== undefined && performance.now() - shownAt < 2 * SECOND) return;
    shownAt = performance.now();
    console.log(percent === undefined ? step : `${step}: ${percent}%`);
  });

  console.log();
  for (const { category, cards, sealed, known, variants } of merged) {
    console.log(
      `${category}: added ${cards} printings and ${sealed} sealed products. ${known} were there already, and gained ${variants} variants.`,
    );
  }
  for (const [reason, examples] of Object.entries(skipped)) {
    console.log(`Skipped ${examples.length}: ${reason}`);
    for (const example of examples.slice(0, EXAMPLES)) console.log(`  ${example}`);
    if (examples.length > EXAMPLES) console.log(`  and ${examples.length - EXAMPLES} more`);
  }
  for (const { file, problem } of refused) console.error(`Skipped ${file}: ${problem}.`);

  if (merged.length > 0) console.log(`Start or restart the server with CATALOG_DIR=${folder} to use the packs.`);
  else if (refused.length > 0) throw new SetupError('No pack was changed.');
  else console.log(`No pack was changed: ${source} lists no cards.`);
}
