import { SheetProblem } from '../../../../lib/sheets/problem';

const [QUOTE, BACKSLASH, OPEN_OBJECT, CLOSE_OBJECT, OPEN_LIST, CLOSE_LIST] = Buffer.from('"\\{}[]');
const MAX_OBJECT_MB = 16;

/** The text of each outermost object, in a JSON array of any layout or in JSON Lines. It holds one at a time. */
export async function* jsonObjects(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  let [objects, lists, inText, escaped] = [0, 0, false, false];
  let begun: Buffer = Buffer.alloc(0);

  function endedIn(chunk: Buffer): string[] {
    const texts: string[] = [];
    let start = 0;
    for (let at = 0; at < chunk.length; at++) {
      const byte = chunk[at];
      if (escaped) escaped = false;
      else if (byte === QUOTE) inText = !inText;
      else if (inText) escaped = byte === BACKSLASH;
      else if (byte === OPEN_LIST) lists++;
      else if (byte === CLOSE_LIST) lists--;
      else if (byte === OPEN_OBJECT && objects++ === 0) start = at;
      else if (byte === CLOSE_OBJECT && --objects === 0) {
        texts.push(Buffer.concat([begun, chunk.subarray(start, at + 1)]).toString());
        begun = Buffer.alloc(0);
      }
    }
    if (objects > 0) begun = Buffer.concat([begun, chunk.subarray(start)]);
    return texts;
  }

  for await (const chunk of chunks) {
    yield* endedIn(chunk);
    if (begun.length > MAX_OBJECT_MB * 2 ** 20)
      throw new SheetProblem(`This JSON holds an object of over ${MAX_OBJECT_MB} MB, so it is not Scryfall's cards`);
  }
  if (objects !== 0 || lists !== 0) throw new SheetProblem('This file is cut short. Download it again');
}
