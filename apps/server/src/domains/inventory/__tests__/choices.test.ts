import { accountRoutes, inventoryRoutes as routes, rosterRoutes, type UploadQuery } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../../../testing';
import { workbookOf } from '../../../testing/workbook';
import { matchVendor } from '../matching';
import { findColumnChoices, findPicks } from '../queries/choices';
import { confirm, exportOf, importFile, itemsOf } from './calls';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const upload = (who: Person, file: string | Buffer, query?: UploadQuery) => who.call(routes.upload, { file, query });
const charizard = () => server.ctx.catalog.printings('charizard', 'pokemon').find(({ set }) => set === 'Base Set')!;
const badgeQty = async (who: Person, terms = {}) =>
  (await matchVendor(server.ctx, who.id, [{ card: charizard(), ...terms }]))[0]?.qty;

describe('a workbook', () => {
  const workbook = workbookOf({
    Notes: [['Prices are firm']],
    Sold: [
      ['Name', 'Qty'],
      ['Mew', 9],
    ],
    Case: [
      ['Name', 'Set', 'Number', 'Qty', 'Price', 'Slabbed', 'Grader'],
      ['Charizard', 'Base\nSet', 4, 2, 0.1 + 0.2, true, 'PSA'],
      [],
      ['Pikachu', 'Jungle', new Date('2027-04-02'), 1],
    ],
  });

  it('is read from the sheet that looks like stock, or the one chosen', async () => {
    const vendor = await server.person();
    expect(await upload(vendor, workbook)).toMatchObject({
      layout: { sheet: 'Case', sheets: ['Notes', 'Sold', 'Case'] },
      recognised: 1,
      sample: [{ set: 'Base Set', number: '4', qty: 2, price: 0.3 }],
      errors: [{ line: 4, message: expect.stringContaining('turned into a date') }],
    });
    expect(await upload(vendor, workbook, { sheet: 'Sold' })).toMatchObject({ totalQty: 9 });
  });

  it('keeps a slab with no grade, which is neither raw nor any one grade, also through an export', async () => {
    const vendor = await server.person();
    await importFile(vendor, workbook);
    await importFile(vendor, await exportOf(vendor));
    expect(await itemsOf(vendor)).toMatchObject([{ grade: null, condition: 'PSA slab, grade not stated' }]);
    const asks = [{}, { grade: { company: 'PSA', value: 9 } }, { minGrade: 1 }, { rawOrGraded: true }];
    expect(await Promise.all(asks.map((terms) => badgeQty(vendor, terms)))).toEqual([
      undefined,
      undefined,
      undefined,
      2,
    ]);
  });

  it('lists a roster', async () => {
    const { id, organizer } = await server.show();
    const file = workbookOf({
      Budget: [['Hall', 900]],
      Saturday: [
        ['Business', 'Email', 'Table'],
        ['Ada Cards', 'ada@example.com', 12],
      ],
      Sunday: [
        ['Business', 'Email'],
        ['Bo Cards', 'bo@example.com'],
      ],
    });
    const preview = (sheet?: string) =>
      organizer.call(rosterRoutes.preview, { params: { id }, query: { sheet }, file });
    expect(await preview()).toMatchObject({ sheet: 'Saturday', vendors: [{ email: 'ada@example.com', table: '12' }] });
    expect(await preview('Sunday')).toMatchObject({ vendors: [{ businessName: 'Bo Cards' }] });
  });

  it.each([
    ['unpacks to 101 MB', () => workbookOf({ Stock: ' '.repeat(101_000_000) }), 'unpacks to far more'],
    [
      'repeats one long text',
      () => workbookOf({ Stock: Array(2_000).fill(['x'.repeat(30_000)]) }),
      'unpacks to far more',
    ],
    [
      'would fill the memory',
      () => workbookOf({ Stock: '<row r="99999"><c r="XFD99999"><v>1</v></c></row>' }),
      'unpacks to far more',
    ],
    ['is cut short', () => workbook.subarray(0, 700), 'damaged'],
    ['has a password', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'password'],
    ['is empty', () => workbookOf({ Stock: [] }), 'empty'],
  ])('is refused if it %s', async (_, file, cause) => {
    await expect(upload(await server.person(), file())).rejects.toMatchObject({
      code: 'UNREADABLE_FILE',
      message: expect.stringContaining(cause),
    });
  });
});

describe('choosing columns', () => {
  const german = (row: string) => `Mein Bestand\nKarte;Reihe;Anzahl;Preis\n${row}`;

  it("shows unknown columns over samples, and remembers the vendor's choice for that header", async () => {
    const [vendor, other] = [await server.person(), await server.person()];
    const file = german('Charizard;Base Set;2;4,50');
    const refused = await fetch(`${vendor.url}/inventory/imports`, {
      method: 'POST',
      headers: { authorization: `Bearer ${vendor.token}` },
      body: file,
    });
    expect((await refused.json()).details.columns[0]).toEqual({
      heading: 'Karte',
      use: 'unused',
      samples: ['Charizard'],
    });

    expect(await upload(vendor, file, { columns: 'name,set,qty,price' })).toMatchObject({
      recognised: 1,
      sample: [{ qty: 2, price: 4.5 }],
    });
    expect(await upload(vendor, german('Mew;Promo;7;1'))).toMatchObject({ totalQty: 7, layout: { chosen: true } });
    await expect(upload(other, file)).rejects.toThrow('no name column');
    await expect(upload(vendor, file, { columns: 'name,name' })).rejects.toMatchObject({ code: 'INVALID_INPUT' });

    await vendor.call(accountRoutes.deleteAccount);
    expect((await findColumnChoices(server.ctx.db, vendor.id)).size).toBe(0);
  });

  it('makes a market estimate the price only when told to', async () => {
    const [vendor, file] = [await server.person(), 'Product Name,Add to Quantity,TCG Market Price\nMew,3,8'];
    expect(await upload(vendor, file)).toMatchObject({
      priced: 0,
      layout: { columns: [{ use: 'name' }, { use: 'builtIn' }, { use: 'unused', figure: 'estimate' }] },
    });
    expect((await upload(vendor, file, { columns: 'name,builtIn,price' })).sample).toMatchObject([
      { qty: 3, price: 8 },
    ]);
  });

  it('reads a file with no header, or with one heading twice', async () => {
    const vendor = await server.person();
    expect(await upload(vendor, 'Mew,Holo,2\nEevee,,3', { columns: 'name,variant,qty', header: 'none' })).toMatchObject(
      { totalQty: 5 },
    );
    expect((await upload(vendor, 'Name,Name\nAda,Mew', { columns: 'unused,name' })).sample).toMatchObject([
      { name: 'Mew' },
    ]);
  });
});

describe('unrecognised rows', () => {
  const file = [
    'name,set,condition,price,market value',
    'Bulk,Mine,,1,999',
    'Big Lizard,Old,NM,,300',
    'Charizard (proxy),Base Set,,5,',
    'Charizard,Base Set,,400,',
    'Big Lizard,Old,LP,,200',
  ].join('\n');
  const pick = (who: Person, id: string, cardId: string | null) =>
    who.call(routes.pickCard, { params: { id }, body: { cardId } });

  it('are listed dearest first, each wording once', async () => {
    expect((await upload(await server.person(), file)).unrecognised).toMatchObject([
      { name: 'Big Lizard', rowCount: 2, price: null, worth: 300, canPick: true },
      { name: 'Charizard (proxy)', canPick: false },
      { name: 'Bulk' },
    ]);
  });

  it("become the picked card in this import and the vendor's later ones, until that is undone", async () => {
    const vendor = await server.person();
    const {
      id,
      unrecognised: [lizard, proxy],
    } = await upload(vendor, file);
    for (const row of [lizard, proxy]) await pick(vendor, row.id, charizard().id);
    await expect(pick(vendor, lizard.id, 'no such card')).rejects.toMatchObject({ code: 'UNKNOWN_CARD' });
    await confirm(vendor, id);
    expect(await badgeQty(vendor)).toBe(3);

    const exported = await exportOf(vendor);
    await importFile(vendor, 'name\nMew');
    const again = await upload(vendor, exported);
    expect([again.recognised, again.unrecognised.at(-1)?.picked?.id]).toEqual([3, charizard().id]);
    await confirm(vendor, again.id);
    expect(await badgeQty(vendor)).toBe(3);
    expect((await upload(await server.person(), file)).recognised).toBe(1);

    await pick(vendor, lizard.id, null);
    await importFile(vendor, file);
    expect(await badgeQty(vendor)).toBe(1);
    await vendor.call(accountRoutes.deleteAccount);
    expect((await findPicks(server.ctx.db, vendor.id)).size).toBe(0);
  });

  it('include lots and doubtful titles, which stay in stock', async () => {
    const titles = ['', ' (lot of 3)', ' you pick', ' and friends'].map((words) => `Charizard Base Set 4/102${words}`);
    expect(
      await upload(await server.person(), ['Title', ...titles, 'Charizard 4/102 (lot of 3)'].join('\n')),
    ).toMatchObject({ rowCount: 5, recognised: 1 });
  });
});

it('reads a small file before the large ones that wait, and tells those their place', async () => {
  const [late, ...early] = await Promise.all(Array.from({ length: 9 }, () => server.person()));
  await Promise.all(early.map((vendor) => vendor.connect()));
  const large = ['name,set', ...Array.from({ length: 6_000 }, (_, at) => `Card ${at},Own`)].join('\n');
  const finished: Person[] = [];
  const crowd = early.map((vendor) => upload(vendor, large, { uploadId: 'mine' }).then(() => finished.push(vendor)));
  await Promise.race(crowd);
  await upload(late, 'name\nMew');
  expect(finished.length).toBeLessThan(early.length);

  await Promise.all(crowd);
  const heard = await finished.at(-1)!.events('import:waiting');
  expect(heard.slice(-3)).toEqual([2, 1, 0].map((ahead) => ({ uploadId: 'mine', ahead })));
});
