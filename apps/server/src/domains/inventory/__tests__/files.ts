const file =
  (header: string) =>
  (...rows: string[]) =>
    [header, ...rows].join('\n');

export const template = file('name,set,number,variant,grade_company,grade,qty,price');

export const tcgplayerFile = file(
  'TCGplayer Id,Product Line,Set Name,Product Name,Title,Number,Rarity,Condition,TCG Market Price,TCG Direct Low,TCG Low Price With Shipping,TCG Low Price,Total Quantity,Add to Quantity,TCG Marketplace Price,Photo URL',
);

/** One TCGplayer row, from "game|set|name|number|rarity|condition|title". */
export function tcgplayerRow(row: string, { qty = '1', added = '0', price = '2.5000' } = {}) {
  const [game, set, name, number = '', rarity = '', condition = 'Near Mint', title = ''] = row.split('|');
  const cells = [
    '1',
    game,
    set,
    name,
    title,
    number,
    rarity,
    condition,
    '9.99',
    '',
    '8.0000',
    '7.0000',
    qty,
    added,
    price,
    '',
  ];
  return cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(',');
}

export const tcgplayer = (...rows: string[]) => tcgplayerFile(...rows.map((row) => tcgplayerRow(row)));

export const collectr = file(
  'Portfolio Name,Category,Set,Product Name,Card Number,Rarity,Variance,Grade,Card Condition,Average Cost Paid,Quantity,Market Price (As of 2026-01-31),Price Override,Watchlist,Date Added,Notes',
);
