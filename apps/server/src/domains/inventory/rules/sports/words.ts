import { foldText } from '@card-show/core';

import { memo } from '../memo';

const LEAGUES = { baseball: 'mlb', basketball: 'nba', football: 'nfl', hockey: 'nhl', soccer: 'mls' };
const SPORTS = new Map(
  Object.entries(LEAGUES).flatMap(([sport, league]) => [sport, league].map((word) => [word, sport])),
);

export const sportIn = (text: string): string | undefined =>
  foldText(text)
    .split(' ')
    .map((word) => SPORTS.get(word))
    .find(Boolean);

const PRINT_RUN = /#?\d*\/\d+|\bSN\d+\b|\b1 of 1\b/gi;

const SPELLINGS: [RegExp, string][] = [
  [/\bud\b|\bupperdeck\b/g, 'upper deck'],
  [/\bopc\b|\bo pee chee\b/g, 'opeechee'],
  [/\ba g\b/g, 'allen ginter'],
  [/\b(?:(?:collectors|limited) edition )?tiffany\b/g, 'tiffany'],
  [/\b(?:autograph(?:s|ed)?|autos|au|signed)\b/g, 'auto'],
  [/\b(x|super) fractor/g, '$1fractor'],
  [/\brwb\b/g, 'red white blue'],
  [/\byg\b/g, 'young guns'],
  [/\b(?:(?:low|high) (?:series|numbers?)|series (?:\d|one|two|three|i+)|rookie card)\b/g, ''],
  // Misprints in the public checklists that packs are made from.
  [/\bscpre\b/g, 'score'],
  [/\bbasee\b/g, 'base'],
];
const FILLERS = new Set('the and base set serie card edition parallel rc normal regular'.split(' '));

/** The words that tell one product, insert or parallel from another, each in one spelling. */
export const tellingWords = memo((text): string[] => {
  const folded = foldText(text.replace(PRINT_RUN, ' '));
  const words = SPELLINGS.reduce((all, [pattern, word]) => all.replace(pattern, word), folded).split(' ');
  return [...new Set(words.map((word) => word.replace(/(?<=[a-z]{3})s$/, '')))].filter(
    (word) => word && !FILLERS.has(word) && !SPORTS.has(word),
  );
});

const vocabulary = (words: string): ReadonlySet<string> => new Set(tellingWords(words));

/** A set with one of these is a sports product, whatever else it says. */
const BRANDS = `topps bowman panini donruss fleer score leaf upper pinnacle skybox o-pee-chee playoff pacific sage prizm
  optic mosaic select hoops contenders finest stadium flair immaculate flawless goudey parkhurst spx choice`;
export const BRAND_WORDS = vocabulary(BRANDS);

/** One of these more or less makes a sister product: Topps Chrome is not Topps. */
export const PRODUCT_WORDS = vocabulary(`${BRANDS} deck club chrome update traded draft picks heritage archives allen
  ginter gypsy queen gallery ultra sp authentic collectors national treasures chronicles absolute certified
  obsidian phoenix spectra illusions revolution origins instant now university sterling tribute inception cosmic
  opening micro big best tradition studio premier minors holiday premium impact sapphire`);

const COLOURS = 'red blue green gold silver black white orange purple pink yellow brown bronze aqua teal gray rose';
export const COLOUR_WORDS = vocabulary(COLOURS);

export const PARALLEL_WORDS = vocabulary(`${COLOURS} platinum sepia magenta cyan neon emerald ruby rainbow refractor
  xfractor superfractor holo foil foilboard wave raywave shimmer ice cracked mojo disco pulsar laser lazer hyper scope
  shock velocity speckle sparkle camo zebra tiger snakeskin atomic negative prism lava vinyl finite tiffany glossy auto
  medallion hologram`);

/** These say what a numbered card is anyway, so sellers put them in or leave them out. */
export const SUBSET_WORDS = vocabulary('rookie rated young guns');
