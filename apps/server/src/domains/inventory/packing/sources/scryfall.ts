import * as z from 'zod';

import { SheetProblem } from '../../../../lib/sheets/problem';
import { languageOf } from '../../rules/languages';
import { SKIPPED, type Entry, type Intake } from '../entry';
import { jsonObjects } from './jsonObjects';

const names = z.object({ name: z.string(), printed_name: z.string().nullish() });
const scryfallCard = names.extend({
  card_faces: z.array(names).nullish(),
  layout: z.string().nullish(),
  set: z.string(),
  set_name: z.string(),
  collector_number: z.string(),
  lang: z.string().default('en'),
  rarity: z.string().optional(),
  released_at: z.string().nullish(),
  digital: z.boolean().nullish(),
  finishes: z.array(z.string()).nullish(),
  // Older files have these in place of `finishes`.
  nonfoil: z.boolean().nullish(),
  foil: z.boolean().nullish(),
});

const FINISHES: Record<string, string> = { nonfoil: 'Normal', foil: 'Foil', etched: 'Etched Foil' };

function entryOf(card: z.output<typeof scryfallCard>): Entry {
  // A split card goes by both its halves, and any other by its front.
  const faces = card.card_faces?.length ? card.card_faces.slice(0, card.layout === 'split' ? undefined : 1) : [card];
  const english = faces.map(({ name }) => name).join(' // ');
  const name = card.lang === 'en' ? english : faces.map((face) => face.printed_name ?? face.name).join(' // ');
  const finishes = card.finishes ?? (['nonfoil', 'foil'] as const).filter((finish) => card[finish]);
  return {
    category: 'mtg',
    name,
    nameEn: name === english ? undefined : english,
    set: card.set_name,
    setCode: card.set.toUpperCase(),
    number: card.collector_number,
    rarity: card.rarity,
    language: languageOf(card.lang) ?? 'en',
    year: card.released_at?.slice(0, 4),
    variants: finishes.map((finish) => FINISHES[finish] ?? finish),
  };
}

/** A page of Scryfall's search results holds its cards under `data`. */
function objectsIn(text: string): ({ object?: unknown } | null)[] {
  try {
    const parsed = JSON.parse(text);
    return Array.isArray(parsed.data) ? parsed.data : [parsed];
  } catch {
    throw new SheetProblem('This JSON is damaged. Download it again');
  }
}

export async function readScryfall(chunks: AsyncIterable<Buffer>, intake: Intake): Promise<void> {
  let cards = 0;
  for await (const text of jsonObjects(chunks)) {
    for (const found of objectsIn(text)) {
      if (found?.object !== 'card') continue;
      cards += 1;
      const { data: card, error } = scryfallCard.safeParse(found);
      if (error) intake.skip(SKIPPED.unreadable, `card ${cards} has no valid ${error.issues[0]?.path.join('.')}`);
      else if (card.digital) intake.skip(SKIPPED.digital, card.name);
      else intake.add('Scryfall', entryOf(card));
    }
  }
  if (cards === 0) throw new SheetProblem("This JSON holds none of Scryfall's cards");
}
