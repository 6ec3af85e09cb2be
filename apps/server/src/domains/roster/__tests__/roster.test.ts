import { accountRoutes, MAX_ROSTER_ROWS, ROSTER_LIMITS, rosterRoutes } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, VENUE, type TestServer, type TestShow } from '../../../testing';
import { ask, decide, entryParams, knock, list, roster } from './door';

let hall: TestServer;
beforeAll(async () => void (hall = await startTestServer()));
afterAll(() => hall.close());

const ana = { email: 'ana@example.com', businessName: "Ana's Slabs" };
const bo = { email: 'bo@example.com', businessName: 'Bo Breaks' };
const tablesOf = async (show: TestShow) => (await roster(show)).map(({ tables }) => tables.map(({ label }) => label));
const edit = async (show: TestShow, who: { email: string }, body: typeof ana & { tables?: string }) =>
  show.organizer.call(rosterRoutes.edit, { params: await entryParams(show, who), body });
const remove = async (show: TestShow, who: { email: string }) =>
  show.organizer.call(rosterRoutes.remove, { params: await entryParams(show, who) });
const preview = (show: TestShow, file: string | Uint8Array) =>
  show.organizer.call(rosterRoutes.preview, { params: { id: show.id }, file });

describe('listing', () => {
  test('merges by email, adds or replaces tables, and lets vendors share one', async () => {
    const show = await hall.show();
    await list(show, [
      { ...ana, table: 'B10' },
      { ...ana, email: ' ANA@example.com', table: 'B9' },
      { ...bo, table: 'b10' },
    ]);
    await list(show, [{ ...bo, table: 'C1' }]);
    expect(await tablesOf(show)).toEqual([
      ['B9', 'B10'],
      ['B10', 'C1'],
    ]);
    await list(show, [{ ...ana, table: 'D4' }, bo], true);
    expect(await tablesOf(show)).toEqual([['D4'], ['B10', 'C1']]);
  });

  test('keeps an approval, and opens the listed way in to someone who is waiting', async () => {
    const show = await hall.show();
    const [approved, waiting] = [await hall.person(), await hall.person()];
    for (const person of [approved, waiting]) await ask(show, person);
    await decide(show, approved, 'approved');
    await list(show, [
      { ...ana, email: approved.email },
      { ...bo, email: waiting.email },
    ]);
    expect((await roster(show)).map(({ status }) => status)).toEqual(['listed', 'approved']);
    expect(await knock(show, waiting, { position: VENUE })).toBe('enters');
  });

  test('puts requests first, in the order that they came', async () => {
    const show = await hall.show();
    await list(show, [ana]);
    for (const name of ['Zed Cards', 'Moe Cards']) {
      await ask(show, await hall.person(), name);
      await hall.advance(1000);
    }
    expect((await roster(show)).map(({ businessName }) => businessName)).toEqual([
      'Zed Cards',
      'Moe Cards',
      ana.businessName,
    ]);
  });

  test('takes a full roster, and refuses one more', async () => {
    const show = await hall.show();
    const rows = Array.from({ length: MAX_ROSTER_ROWS }, (_, at) => ({
      email: `v${at}@example.com`,
      businessName: `V${at}`,
      table: `T${at}`,
    }));
    await list(show, rows);
    await expect(list(show, [ana])).rejects.toMatchObject({ code: 'ROSTER_FULL' });
    expect(await roster(show)).toHaveLength(MAX_ROSTER_ROWS);
  });
});

describe('editing', () => {
  test('mends an email until its owner has used it', async () => {
    const show = await hall.show();
    const person = await hall.person();
    await list(show, [{ ...ana, table: 'A/1' }, bo]);
    await expect(edit(show, ana, bo)).rejects.toMatchObject({ fields: { email: 'That email is already on the list' } });

    await edit(show, ana, { ...ana, email: person.email });
    expect(await knock(show, person, { position: VENUE })).toBe('enters');
    expect(await tablesOf(show)).toEqual([['A/1'], []]);
    await expect(edit(show, person, ana)).rejects.toMatchObject({ fields: { email: expect.any(String) } });
  });

  test('renames and moves a vendor who is inside', async () => {
    const show = await hall.show();
    const vendor = await hall.vendor(show, { table: 'B12' });
    await edit(show, vendor, { email: vendor.email, businessName: 'Gem Mint', tables: 'C1 & C2' });
    expect((await vendor.call(accountRoutes.me)).attendance?.booth).toMatchObject({
      businessName: 'Gem Mint',
      tables: [{ label: 'C1' }, { label: 'C2' }],
    });
  });

  test.each(['D7/8', 'D7/D8', 'Q&A'])('keeps the table %s whole when another is added', async (table) => {
    const show = await hall.show();
    await list(show, [{ ...ana, table }]);
    await edit(show, ana, { ...ana, tables: `${table}, Z1` });
    expect(await tablesOf(show)).toEqual([[table, 'Z1']]);
  });

  test('gives no table to a denied vendor', async () => {
    const show = await hall.show();
    const vendor = await hall.vendor(show);
    await decide(show, vendor, 'denied');
    await expect(edit(show, vendor, { ...ana, email: vendor.email, tables: 'C1' })).rejects.toMatchObject({
      fields: { tables: expect.any(String) },
    });
  });

  test("cannot reach another show's entry", async () => {
    const [show, other] = [await hall.show(), await hall.show()];
    await list(other, [ana]);
    const params = { ...(await entryParams(other, ana)), id: show.id };
    await expect(show.organizer.call(rosterRoutes.remove, { params })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

test('removing forgets a vendor who never came, and shuts out one who did', async () => {
  const show = await hall.show();
  await list(show, [{ ...ana, table: 'A1' }]);
  const vendor = await hall.vendor(show, { table: 'B12' });
  await remove(show, ana);
  await remove(show, vendor);
  expect(await roster(show)).toMatchObject([{ email: vendor.email, status: 'denied', present: false, tables: [] }]);
  expect(await knock(show, vendor, { position: VENUE })).toBe('ENTRY_DENIED');
});

describe('a roster CSV', () => {
  async function imported(show: TestShow, ...lines: string[]) {
    const { vendors, warnings } = await preview(show, lines.join('\n'));
    await list(show, vendors, true);
    return { warnings: warnings.map(({ line, message }) => `${line}: ${message}`), tables: await tablesOf(show) };
  }

  test.each(['', 'N/A', 'TBD'])('with %j for a table says that the old one is given up, and frees it', async (cell) => {
    const show = await hall.show();
    await list(show, [
      { ...ana, table: 'B1' },
      { ...bo, table: cell },
    ]);
    expect(await imported(show, 'email,business', `${ana.email},Ana`)).toEqual({ warnings: [], tables: [['B1'], []] });
    expect(await imported(show, 'email,business,table', `${ana.email},Ana,${cell}`, `${bo.email},Bo,${cell}`)).toEqual({
      warnings: ['2: Ana has no table in this file, and gives up B1'],
      tables: [[], []],
    });
  });

  test('flags a table that will be shared, and not one that changes hands', async () => {
    const show = await hall.show();
    await list(show, [
      { ...ana, table: 'B1' },
      { ...bo, table: 'B2' },
    ]);
    const lines = [`${bo.email},Bo,b1`, 'cy@example.com,Cy,B2', 'di@example.com,Di,B2'];
    expect((await imported(show, 'email,business,table', ...lines)).warnings).toEqual([
      "2: Table b1 is already held by Ana's Slabs. Bo will share it",
      '4: Table B2 is already held by Cy. Di will share it',
    ]);
  });

  test('is previewed with errors by line, and changes nothing', async () => {
    const show = await hall.show();
    const denied = await hall.vendor(show);
    await decide(show, denied, 'denied');
    const csv = [
      'Harbor City vendors',
      'Booth #,Company,Contact name,E-mail',
      `"B1, B2",Ana's Slabs,Ana,Ana <ANA@example.com>`,
      'B3,,Cy,cy@example.com',
      'B4,Typo Cards,Di,di@example',
      ',Bo Breaks,Bo,mailto:bo@example.com',
      'B5,Other Shop,Bo,bo@example.com',
      `B6,Mint Corner,Vic,${denied.email}`,
    ].join('\r\n');
    expect(await preview(show, csv)).toEqual({
      sheet: null,
      sheets: [],
      vendors: [
        { ...ana, table: 'B1' },
        { ...ana, table: 'B2' },
        { ...bo, table: null },
      ],
      warnings: [],
      errors: [
        { line: 4, message: 'Business: Enter the business name' },
        { line: 5, message: 'Email: Enter a valid email address' },
        { line: 7, message: expect.stringContaining('Line 6 has bo@example.com') },
        { line: 8, message: expect.stringContaining('You denied') },
      ],
    });
    expect(await roster(show)).toHaveLength(1);
  });

  test.each([
    ['', 'empty'],
    ['email,table\na@example.com,B1', 'no "business" column'],
    ['email,business,table\n', 'no vendors'],
    ['PK\x03\x04', 'workbook'],
  ])('%j is refused with its cause', async (file, cause) => {
    await expect(preview(await hall.show(), file)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(cause),
    });
  });

  test('over the size limit is refused', async () => {
    await expect(preview(await hall.show(), 'x'.repeat(ROSTER_LIMITS.fileBytes + 1))).rejects.toMatchObject({
      code: 'TOO_LARGE',
    });
  });
});
