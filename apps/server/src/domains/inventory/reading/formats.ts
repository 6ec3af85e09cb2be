import { headingKey, type Columns, type Header } from '../../../lib/sheets/header';
import { SheetProblem } from '../../../lib/sheets/problem';
import type { SheetRow } from '../../../lib/sheets/rows';
import { tidyEbayRows } from './ebay';

/** Headings of home-made sheets and collection apps. None under `price` is a cost or a market figure. */
const SYNONYMS = {
  name: [
    ...['name', 'card name', 'product name', 'english name', 'player', 'player name', 'subject', 'card', 'item name'],
    ...['title', 'item', 'product', 'figure', 'character', 'series', 'description'],
  ],
  set: [
    'set name',
    'set',
    'expansion',
    'exp name',
    'card set',
    'console name',
    'platform',
    'console',
    'series',
    'product',
  ],
  brand: ['brand', 'manufacturer'],
  insert: ['insert', 'insert set'],
  setCode: ['set code', 'edition code', 'set id', 'exp'],
  number: [
    ...['number', 'card number', 'collector number', 'card no', 'collector no', 'no', 'num', 'nr'],
    ...['issue', 'issue number', 'issue nr', 'box number', 'pop number', 'set number'],
  ],
  year: ['year'],
  variant: ['variant', 'printing', 'finish', 'variance', 'variation', 'variety', 'parallel', 'variant description'],
  edition: ['edition'],
  foil: ['foil', 'is foil', 'holo', 'extras'],
  reverse: ['reverse holo', 'reverse'],
  firstEdition: ['1st edition', 'first edition', '1st ed'],
  rarity: ['rarity'],
  condition: ['condition', 'card condition', 'cond'],
  language: ['language', 'lang'],
  game: ['product line', 'game', 'tcg', 'category', 'sport'],
  gradeCompany: [
    'grade company',
    'grading company',
    'grader',
    'graded by',
    'grade issuer',
    'grading service',
    'company',
  ],
  grade: ['grade', 'card grade', 'grading'],
  slabbed: ['slabbed', 'is slabbed', 'slab', 'graded', 'is graded'],
  signed: ['signed', 'is signed', 'autographed', 'autograph', 'auto'],
  /** A seller's remark beside the name. */
  title: [],
  /** The whole card as one line, for rows whose other cells leave something out. */
  label: [],
  qty: [
    'qty',
    'quantity',
    'total quantity',
    'count',
    'amount',
    'copies',
    'stock',
    'in stock',
    'on hand',
    'qty on hand',
    'qty available',
    'available',
  ],
  addedQty: [],
  price: [
    ...[
      'asking price',
      'ask',
      'asking',
      'my price',
      'sticker price',
      'sale price',
      'price sale',
      'sell price',
      'selling price',
    ],
    ...['list price', 'listing price', 'price', 'price each', 'unit price'],
  ],
  cert: [
    'cert',
    'cert number',
    'cert no',
    'certification number',
    'certificate number',
    'certification',
    'graded cert number',
    'slab serial number',
  ],
  location: ['location', 'storage location', 'storage', 'bin', 'binder', 'binder name', 'folder name', 'box', 'case'],
  sku: ['sku', 'custom label sku', 'custom label', 'stock number'],
  list: [],
  atShow: [],
  priceRule: [],
  filePrice: [],
  priceTyped: [],
  plain: [],
  status: ['collection status', 'sold status', 'binder type', 'status'],
  excluded: ['watchlist', 'proxy'],
  sold: ['sold'],
  soldOn: ['sold date', 'date sold', 'sale date', 'sold on', 'sold at', 'sold to'],
  soldFor: ['sold for price', 'sold price', 'sold for', 'price sold'],
  notes: ['notes', 'note', 'my notes', 'comments', 'comment', 'remarks'],
  // These four are eBay's.
  listingNumber: [],
  listingVariation: [],
  listingFormat: [],
  buyNowPrice: [],
  // These two only order the preview.
  estimate: [],
  cost: [],
} satisfies Columns<string>;

export type Field = keyof typeof SYNONYMS;

export interface Format {
  name: string;
  /** Headings that together mark this format. */
  marks: string[];
  /** Where it differs from the synonyms. An empty list means that no column holds the field. */
  columns?: Partial<Columns<Field>>;
  /** It names every foil, special version and foreign language, so a row with none is an ordinary English card. */
  explicit?: true;
  figuresInCents?: true;
  game?: string;
  languages?: Record<string, string>;
  /** Rewrites what is peculiar to its rows as any sheet would have it. */
  tidy?(rows: SheetRow<Field>[]): SheetRow<Field>[];
  /** It is not a stock list that can be matched. */
  refusal?: string;
}

const magicApp = (name: string, marks: string[], columns?: Format['columns']): Format => ({
  name,
  marks,
  columns: { price: [], ...columns },
  explicit: true,
  game: 'Magic',
});

const eachRow =
  (change: (cells: SheetRow<Field>['cells']) => SheetRow<Field>['cells']): Format['tidy'] =>
  (rows) =>
    rows.map(({ line, cells }) => ({ line, cells: Object.assign(cells, change(cells)) }));

/** eBay's Category, Location and Description are not a card's game, place and name. */
const ebayFile = (name: string, marks: string[]): Format => ({
  name,
  marks,
  columns: {
    name: ['C:Player/Athlete', 'C:Card Name'],
    label: ['title'],
    set: ['C:Set'],
    insert: ['C:Insert Set'],
    number: ['C:Card Number'],
    year: ['C:Season', 'C:Year Manufactured'],
    variant: ['C:Parallel/Variety', 'C:Finish'],
    rarity: ['C:Rarity'],
    language: ['C:Language'],
    game: ['C:Sport', 'C:Game'],
    signed: ['C:Autographed'],
    notes: ['C:Features'],
    edition: ['C:Original/Licensed Reprint'],
    slabbed: ['condition', 'condition id', 'C:Graded'],
    condition: ['CD:Card Condition - (ID: 40001)', 'CD:40001', 'C:Card Condition'],
    gradeCompany: ['CD:Professional Grader - (ID: 27501)', 'CD:27501', 'C:Professional Grader'],
    grade: ['CD:Grade - (ID: 27502)', 'CD:27502', 'C:Grade'],
    cert: ['CDA:Certification Number - (ID: 27503)', 'CDA:27503', 'C:Certification Number'],
    qty: ['available quantity', 'quantity'],
    price: ['current price', 'start price', 'price'],
    location: [],
    listingNumber: ['item number'],
    listingVariation: ['variation details', 'relationship details'],
    listingFormat: ['format'],
    buyNowPrice: ['auction buy it now price', 'buy it now price'],
  },
  tidy: tidyEbayRows,
});

/** The first format whose marks are all in the header is the file's. */
const FORMATS: Format[] = [
  {
    name: 'TCGplayer pull sheet',
    marks: ['product line', 'main photo url', 'set release date'],
    refusal:
      'This is a TCGplayer pull sheet, which lists cards that you have already sold. Export your inventory from the Pricing tab instead',
  },
  ebayFile('eBay listing report', ['item number', 'title', 'available quantity']),
  ebayFile('eBay upload file', ['title', 'start price']),
  ebayFile('eBay upload file', ['title', 'condition id', 'format']),
  {
    name: 'PSA collection',
    marks: ['cert number', 'grade issuer', 'subject'],
    columns: { label: ['item'], signed: ['autograph grade'] },
    tidy: eachRow(({ signed }) => ({ signed: signed && 'Auto' })),
  },
  {
    name: 'PSA order',
    marks: ['cert number', 'description', 'after service'],
    tidy: eachRow(() => ({ gradeCompany: 'PSA' })),
  },
  {
    name: 'CollX',
    marks: ['collx id'],
    columns: { rarity: ['flags'] },
    tidy: eachRow(({ rarity = '', set = '' }) => ({
      signed: /\bAU\b/.test(rarity) && !/auto|sign/i.test(set) ? 'Auto' : '',
    })),
  },
  {
    name: 'Card Ladder',
    marks: ['card', 'investment', 'current value'],
    columns: { name: ['player', 'subject'], label: ['card'] },
  },
  {
    name: 'TCGplayer export',
    marks: ['product name', 'add to quantity'],
    columns: {
      name: ['product name'],
      title: ['title'],
      qty: ['total quantity', 'quantity'],
      addedQty: ['add to quantity'],
      price: ['tcg marketplace price', 'my store price'],
    },
    explicit: true,
  },
  { name: 'TCGplayer app export', marks: ['name', 'simple name'], columns: { price: [] }, explicit: true },
  { name: 'Collectr', marks: ['product name', 'variance'], columns: { price: ['price override'] }, explicit: true },
  magicApp('ManaBox', ['manabox id']),
  magicApp('Moxfield', ['tradelist count', 'edition', 'collector number'], { setCode: ['edition'], edition: [] }),
  magicApp('Helvault', ['extras', 'set code', 'collector number']),
  magicApp('TopDecked', ['price sale', 'acquired price'], { price: ['price sale'] }),
  { name: 'Dragon Shield', marks: ['folder name', 'trade quantity'], columns: { price: [] } },
  {
    name: 'Deckbox',
    marks: ['tradelist count', 'edition'],
    columns: { set: ['edition'], edition: [], price: ['my price'] },
  },
  {
    name: 'PriceCharting',
    marks: ['product-name', 'console-name', 'include-string'],
    columns: { grade: ['include-string'], condition: ['condition-string'], price: [] },
    figuresInCents: true,
    explicit: true,
  },
  {
    name: 'Cardmarket',
    marks: ['idArticle', 'english name'],
    languages: { 1: 'en', 2: 'fr', 3: 'de', 4: 'es', 5: 'it', 6: 'cn', 7: 'jp', 8: 'pt', 9: 'ru', 10: 'ko', 11: 'tw' },
  },
  {
    name: 'Card Show export',
    marks: ['name', 'list', 'at_show', 'file_price'],
    columns: {
      list: ['list'],
      atShow: ['at_show'],
      priceRule: ['price_rule'],
      filePrice: ['file_price'],
      priceTyped: ['price_typed'],
      plain: ['variant_complete'],
    },
  },
  { name: 'Card Show template', marks: ['name', 'set', 'number', 'variant', 'grade_company', 'grade', 'qty', 'price'] },
  // Beside a year and a brand, a card's type is its product: Chrome, or Paper.
  { name: 'Spreadsheet', marks: ['year', 'brand'], columns: { set: [...SYNONYMS.set, 'base type', 'card type'] } },
];

const HOME_MADE: Format = { name: 'Spreadsheet', marks: [] };

export const KNOWN_HEADINGS = [
  ...Object.values(SYNONYMS).flat(),
  ...FORMATS.flatMap(({ marks, columns }) => [...marks, ...Object.values(columns ?? {}).flat()]),
];

export function formatOf({ keys }: Header): Format & { columns: Columns<Field> } {
  const format = FORMATS.find(({ marks }) => marks.every((mark) => keys.includes(headingKey(mark)))) ?? HOME_MADE;
  if (format.refusal) throw new SheetProblem(format.refusal);
  return { ...format, columns: { ...SYNONYMS, ...format.columns } };
}
