import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { Language, Parser, type Node } from 'web-tree-sitter';

import { APP_DIR } from '../expo';

const WATCH_DIR = join(APP_DIR, 'targets/watch');
const GRAMMAR = createRequire(import.meta.url).resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm');

const faultyLines = (node: Node | null): number[] =>
  !node ? [] : node.isError || node.isMissing ? [node.startPosition.row + 1] : node.children.flatMap(faultyLines);

/** Syntax only: types and names are not checked. */
export async function checkSwiftSyntax(): Promise<void> {
  await Parser.init();
  const parser = new Parser().setLanguage(await Language.load(GRAMMAR));
  const faultsIn = (source: string): number[] => faultyLines(parser.parse(source)?.rootNode ?? null);
  assert.notDeepEqual(faultsIn('struct Broken { let = }'), [], 'The parser accepts broken Swift');

  const files = readdirSync(WATCH_DIR).filter((name) => name.endsWith('.swift'));
  assert.notDeepEqual(files, [], 'The watch target has no Swift');
  const faults = files.flatMap((name) =>
    faultsIn(readFileSync(join(WATCH_DIR, name), 'utf8')).map((line) => `${name}:${line}`),
  );
  assert.deepEqual(faults, []);
}
