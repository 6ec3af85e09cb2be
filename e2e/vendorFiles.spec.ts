import { itemsOf } from '../apps/server/src/domains/inventory/__tests__/calls';
import { workbookOf } from '../apps/server/src/testing/workbook';
import { expect, expectAccessible, test } from './support';

test("a vendor chooses a workbook's sheet and columns, and picks a card that was not recognised", async ({
  server,
  openApp,
}) => {
  const vendor = await server.person();
  const app = await openApp(vendor, { path: 'inventory' });
  const button = (name: string | RegExp) => app.getByRole('button', { name });
  const buffer = workbookOf({
    Ideas: [['Buy more sleeves']],
    Showcase: [
      ['What', 'From', 'Comps'],
      ['Odd Promo', 'Mine', 2],
      ['Charizard', 'The first one', 310],
    ],
  });
  const [chooser] = await Promise.all([app.waitForEvent('filechooser'), button('Choose a file').click()]);
  await chooser.setFiles({ name: 'stock.xlsx', mimeType: 'application/octet-stream', buffer });
  await app.getByRole('radio', { name: 'Showcase' }).click();
  await expect(app.getByRole('radio', { name: 'Showcase' })).toBeChecked();

  await button('Choose columns').click();
  for (const [heading, use] of [
    [/^What/, 'Name or title'],
    [/^From/, 'Set'],
    [/^Comps/, 'Asking price'],
  ] as const) {
    await button(heading).click();
    await app.getByRole('radio', { name: use, exact: true }).click();
  }
  await expect(app.getByText('"Comps" looks like a market estimate')).toBeVisible();
  await expectAccessible(app);
  await button('Use these columns').click();

  await expect(app.getByTestId('unrecognised')).toHaveText(['Charizard', 'Odd Promo']);
  await button('Pick card: Charizard').click();
  await button(/Base Set/)
    .first()
    .click();
  await expect(app.getByTestId('preview-recognised')).toHaveText('1Recognised');
  await expectAccessible(app);
  await button('Import 2 items').click();
  await expect(app.getByText('2 items · 2 copies')).toBeVisible();
  expect(await itemsOf(vendor, 'charizard')).toMatchObject([{ set: 'Base Set', price: 310 }]);
});
