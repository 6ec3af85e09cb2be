import { accountRoutes, rosterRoutes, showMapRoutes, wares, type RosterRow } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, VENUE, type TestServer } from '../../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function openDesk() {
  const show = await server.show();
  const { organizer } = show;
  const params = { id: show.id };
  const add = async (vendors: RosterRow[], replaceTables?: boolean) =>
    (await organizer.call(rosterRoutes.add, { params, body: { vendors, replaceTables } })).vendors;
  const preview = (file: string) => organizer.call(rosterRoutes.preview, { params, file });
  const importFile = async (file: string) => add((await preview(file)).vendors, true);
  const roster = async () => (await organizer.call(rosterRoutes.read, { params })).vendors;
  return { show, organizer, params, add, preview, importFile, roster };
}

test('the directory and the map have every listed and approved vendor, and say who answers', async () => {
  const { show, params, add } = await openDesk();
  const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
  await add([
    { businessName: 'Attic Finds', table: 'A1', sells: ['vintage'] },
    { email: 'late@example.com', businessName: 'Late Cards' },
  ]);
  await collector.call(rosterRoutes.request, { params, body: { businessName: 'Pending Cards' } });
  await vendor.call(rosterRoutes.saySells, { params, body: { sells: ['slabs', 'mtg', 'slabs'] } });

  expect((await collector.call(showMapRoutes.directory, { params })).vendors).toEqual([
    { businessName: 'Attic Finds', tables: ['A1'], sells: ['vintage'], answering: false },
    { businessName: 'Late Cards', tables: [], sells: [], answering: false },
    { businessName: 'Mint Corner', tables: [], sells: ['mtg', 'slabs'], answering: true },
  ]);
  expect((await collector.call(showMapRoutes.read, { params })).vendors).toMatchObject([
    { absent: true },
    { absent: true },
    { id: vendor.id },
  ]);
  expect((await vendor.call(accountRoutes.me)).attendance?.booth?.sells).toEqual(['mtg', 'slabs']);
});

describe('a vendor with no email', () => {
  const FILE = 'Business,Email,Table,Phone\nAttic Finds,,A1,555 0101\nattic finds,N/A,A2,\n';
  const attic = { businessName: 'Attic Finds', phone: '555 0101', tables: [{ label: 'A1' }, { label: 'A2' }] };

  test('is listed once, whichever of the files with and without the email is imported, and however often', async () => {
    const { importFile, add } = await openDesk();
    const first = await importFile(FILE);
    expect(first).toMatchObject([{ ...attic, email: null }]);
    expect(await importFile(FILE)).toEqual(first);
    expect(await add([{ businessName: 'ATTIC FINDS', table: 'A1' }])).toEqual(first);
    const withEmail = [{ ...first[0], email: 'al@example.com' }];
    expect(await importFile('Business,Email\nAttic Finds,al@example.com\n')).toEqual(withEmail);
    expect(await importFile(FILE)).toEqual(withEmail);
  });

  test('is not taken for either of two namesakes', async () => {
    const { importFile, add } = await openDesk();
    await add(['a', 'b'].map((name) => ({ email: `${name}@example.com`, businessName: 'Attic Finds' })));
    await importFile(FILE);
    expect((await importFile(FILE)).map(({ tables }) => tables.length)).toEqual([0, 0, 2]);
  });

  test.each(['edit', 'edit after a request', 'import after a request', 'approval'])(
    'gets an email by %s, and enters at the same tables',
    async (way) => {
      const { show, organizer, params, importFile, roster } = await openDesk();
      const [listing] = await importFile(FILE);
      const dealer = await server.person();
      const body = { email: dealer.email, businessName: 'Attic Finds' };
      if (way !== 'edit')
        await dealer.call(rosterRoutes.request, { params, body: way === 'approval' ? body : { businessName: 'Al' } });
      if (way.startsWith('edit'))
        await organizer.call(rosterRoutes.edit, { params: { ...params, entryId: listing!.id }, body });
      else if (way === 'approval')
        await organizer.call(rosterRoutes.decide, {
          params: { ...params, entryId: (await roster())[0]!.id },
          body: { status: 'approved' },
        });
      else await importFile(`Business,Email\nAttic Finds,${dealer.email}\n`);

      await dealer.send('show:join', { code: show.code, role: 'vendor', position: VENUE });
      expect(await roster()).toMatchObject([{ ...attic, email: dealer.email, present: true, waiting: false }]);
    },
  );

  test('is not listed again by an old file once they are denied', async () => {
    const { organizer, params, add, preview } = await openDesk();
    const [entry] = await add([{ email: 'al@example.com', businessName: 'Attic Finds' }]);
    await organizer.call(rosterRoutes.decide, {
      params: { ...params, entryId: entry!.id },
      body: { status: 'denied' },
    });
    expect(await preview(FILE)).toMatchObject({ vendors: [], errors: [{ line: 2 }, { line: 3 }] });
  });
});

test('a file says what tables sell in its own words, and a blank cell loses nothing', async () => {
  const { preview, importFile } = await openDesk();
  const header = 'Dealer,Email,Categories,Tags,Comments,Status\n';
  const file = `${header}Attic,,"Vintage Pokémon, Magic & baseball",$1 boxes / graded / fudge,"Paid, cash\nNeeds power",approved\nTotal,,,,,\n-----\n`;
  expect(await preview(file)).toMatchObject({
    errors: [{ line: 4 }, { line: 5 }],
    warnings: [{ line: 2, message: 'No category or tag fits "fudge"' }],
  });
  const listed = await importFile(file);
  expect(listed).toMatchObject([
    {
      sells: ['pokemon', 'mtg', 'sports', 'vintage', 'slabs', 'dollar-boxes'],
      notes: 'Paid, cash Needs power',
      status: 'listed',
    },
  ]);
  expect(await importFile(`${header}Attic,,,,,\n`)).toEqual(listed);
});

test('Arrived is set by hand or by entering, and outlasts Leave', async () => {
  const { show, organizer, params, add, roster } = await openDesk();
  const [attic] = await add([{ businessName: 'Attic' }, { businessName: 'Late' }]);
  await organizer.call(rosterRoutes.markArrived, {
    params: { ...params, entryId: attic!.id },
    body: { arrived: true },
  });
  await (await server.vendor(show)).send('show:leave', { showId: show.id });
  expect((await roster()).map(({ arrived }) => arrived)).toEqual([true, false, true]);
});

test("the export keeps users' text as text, and imports whole into another show", async () => {
  const [from, to] = [await openDesk(), await openDesk()];
  const listed = await from.add([
    {
      businessName: '=SUM(A1)',
      table: '007',
      phone: '+1 555 0101',
      notes: '-5, said "Al"; then left',
      sells: [...wares],
    },
    ...['D7/D8', 'A & B', 'C1'].map((table) => ({
      email: 'bo@example.com',
      businessName: 'Café, ポケカ',
      table,
      phone: '0123456',
      approved: true,
    })),
    { businessName: '★★★' },
  ]);
  await (await server.person()).call(rosterRoutes.request, { params: from.params, body: { businessName: 'Pending' } });
  const csv = String(await from.organizer.call(rosterRoutes.export, { params: from.params }));
  expect(csv).not.toMatch(/(^|,)"?[=+\-@]/m);
  expect(await to.preview(csv)).toMatchObject({ errors: [], warnings: [] });
  const withoutIds = (vendors: object[]) =>
    JSON.stringify(vendors, (key, value) => (key === 'id' ? undefined : value), 1);
  expect(withoutIds(await to.importFile(csv))).toBe(withoutIds(listed));
});
