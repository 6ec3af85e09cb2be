import Papa from 'papaparse';

export interface SheetRecord {
  line: number;
  cells: string[];
  /** A quote mark on this line is never closed, so its cells cannot be trusted. */
  broken: boolean;
}

const isBlank = (cells: string[]): boolean => cells.every((cell) => cell.trim() === '');

/** Visits the records that hold anything, each with the line on which it starts. */
export function eachRecord(text: string, delimiter: string, visit: (record: SheetRecord) => void): void {
  // Fast mode would split the whole text at once, which a file of millions of short lines makes costly.
  const options = { delimiter, newline: '\n', fastMode: false } as const;
  let line = 1;
  let start = 0;
  Papa.parse<string[]>(text, {
    ...options,
    step: ({ data, errors, meta }) => {
      const lines = text.slice(start, meta.cursor).replace(/\n$/, '').split('\n');
      if (errors.length === 0) {
        if (!isBlank(data)) visit({ line, cells: data, broken: false });
      } else {
        // One stray quote swallows the lines after it. Read alone, those are usually sound.
        lines.forEach((alone, offset) => {
          if (!alone) return;
          const reread = Papa.parse<string[]>(alone, options);
          const cells = reread.data[0] ?? [];
          if (!isBlank(cells)) visit({ line: line + offset, cells, broken: reread.errors.length > 0 });
        });
      }
      line += lines.length;
      start = meta.cursor;
    },
  });
}
