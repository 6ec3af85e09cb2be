import { problemAsValue, type RefusedSheet } from '../../../lib/sheets/problem';
import { chooseSheet, type SheetFile } from '../../../lib/sheets/sheetFile';

/** A sheet of wants looks just like one of cards owned, so among several the collector must choose. */
export const decodeList = (file: SheetFile, asked: string | undefined): { text: string } | RefusedSheet =>
  problemAsValue(() => {
    const { text, sheets } = chooseSheet(file, asked, () => true);
    if (asked || sheets.length < 2) return { text };
    return {
      problem: 'This workbook has several sheets. Choose the one with your list',
      details: { sheets, sheet: null },
    };
  });
