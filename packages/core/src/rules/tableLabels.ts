const SEPARATOR = /[,;&+|]|\sand\s/i;

/** What people write where a vendor has no table yet, without its spaces and punctuation. */
const NO_TABLE =
  /^(|na|tb[acd]|tobe(announced|assigned|confirmed|decided|determined)|none(yet)?|no(table)?|not(yet|assigned)|null|unassigned|unknown|pending|wait(ing)?list(ed)?)$/;

/** False for a blank, and for "N/A", "TBD", "–" and their like. */
export const namesTable = (text: string): boolean => !NO_TABLE.test(text.toLowerCase().replace(/[\s\p{P}]/gu, ''));

/** "B12/B13" and "12/13" are two tables each. "D7/8" and "A/1" are one. */
function splitAtSlashes(text: string): string[] {
  const parts = text.split('/').map((part) => part.trim());
  const areLabels = [/^\d+$/, /^\p{L}+[ -]?\d+$/u].some((shape) => parts.every((part) => shape.test(part)));
  return areLabels ? parts : [text];
}

/** Whether a label could be read as several. */
export const holdsSeparator = (label: string): boolean => SEPARATOR.test(label) || label.includes('/');

const QUOTED = /(?:^|,)\s*"([^"]+)"\s*(?=,|$)/g;

const betweenCommas = (text: string): string =>
  `,${text
    .split(',')
    .map((part) => part.trim())
    .join(',')},`;

/** The labels in "B12, B13" or "B12 & B13". The show's `existing` labels, and those in quotes, stay whole. */
export function splitTables(text: string, existing: readonly string[] = []): string[] {
  const quoted = Array.from(text.matchAll(QUOTED), ([, label = '']) => label.trim());
  let rest = betweenCommas(text.replace(QUOTED, ','));
  const whole = existing.filter((label) => rest.includes(betweenCommas(label)));
  for (const label of whole) rest = rest.replace(betweenCommas(label), ',');
  const others = rest.split(SEPARATOR).flatMap((part) => splitAtSlashes(part.trim()));
  return [...quoted, ...whole, ...others].filter(namesTable);
}

/** The text from which `splitTables` gets these labels back. */
export const joinTables = (labels: readonly string[]): string =>
  labels.map((label) => (splitTables(label).length > 1 ? `"${label}"` : label)).join(', ');
