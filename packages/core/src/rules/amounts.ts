const CURRENCY = /(?:US|CA?|AU?|NZ)?\p{Sc}|\b(?:usd|eur|gbp|cad|aud|chf|jpy|kr|obo|each|ea|firm)\b|[\s'’円]/giu;
const DOT_DECIMAL = /^(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d*)?$/;
const COMMA_DECIMAL = /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?$/;

/** The amounts that a text could mean. "1,250" and "1.250" each have two. */
export function amountReadings(text: string): { dot?: number; comma?: number } {
  const digits = text
    .normalize('NFKC')
    .replace(CURRENCY, '')
    .replace(/(?<=\d[.,])-$/, '');
  if (!/\d/.test(digits)) return {};
  return {
    dot: DOT_DECIMAL.test(digits) ? Number(digits.replaceAll(',', '')) : undefined,
    comma: COMMA_DECIMAL.test(digits) ? Number(digits.replaceAll('.', '').replace(',', '.')) : undefined,
  };
}
