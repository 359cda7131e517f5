import { LIMITS } from './limits.js';

/** A whole percentage of an amount in cents, rounded half up. */
export const percentOf = (cents, percent) =>
  Math.floor((cents * percent + 50) / 100);

const formats = new Map();

/** `exact` keeps the zero cents that a price tag drops. */
export function formatMoney(cents, { currency, locale, exact = false }) {
  const digits = exact || cents % 100 !== 0 ? 2 : 0;
  const key = `${locale} ${currency} ${digits}`;
  if (!formats.has(key)) {
    formats.set(
      key,
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
    );
  }
  return formats.get(key).format(cents / 100);
}

const DIGIT = /\p{Nd}/u;

// Unicode keeps each script's digits in a run from 0 to 9, and some runs follow each other.
function valueOfDigit(digit) {
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - before - 1)))
    before += 1;
  return before % 10;
}

/** The text with ASCII digits, marks and spaces, and no direction marks. "²" and "½" stay what they are. */
const plain = (text) =>
  text
    .replace(/\P{No}+/gu, (run) => run.normalize('NFKC'))
    .replace(/\p{Nd}/gu, valueOfDigit)
    .replace(/\p{Cf}/gu, '')
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ')
    .trim();

const groupMarkOf = (locale) =>
  plain(new Intl.NumberFormat(locale).format(1_000_000)).match(/\D/)?.[0];

// Hermes has no `formatToParts` for numbers on iOS.
const symbolOf = ({ currency, locale }, currencyDisplay) =>
  plain(
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay,
    }).format(0),
  ).replace(/ ?\d(.*\d)? ?/, '');

const escaped = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

const signs = new Map();

/** Matches the currency before or after an amount: its code, a local symbol, or any sign like "$". */
function signOf({ currency, locale }) {
  const key = `${locale} ${currency}`;
  if (!signs.has(key)) {
    const symbols = ['symbol', 'narrowSymbol']
      .map((display) => symbolOf({ currency, locale }, display))
      .flatMap((symbol) => [symbol, symbol.replace(/\.$/, '')]);
    const sign = `(?:${[currency, '[A-Z]{0,2}\\p{Sc}', ...symbols.map(escaped)].join('|')})`;
    // A point right before the digits is a decimal mark, unless it is part of the symbol.
    signs.set(key, new RegExp(`^${sign}(?:\\.? )?| ?${sign}\\.?$`, 'iu'));
  }
  return signs.get(key);
}

// "12,-", "12:-" and "12/-" are ways to write a price with no cents.
const NO_CENTS = /(\d)[.,:/][-–—]{1,2}$/;

const AMOUNT =
  /^(\d*|[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Reads a price as people type it: `{ value }` in cents, or `{ error }`. Another kind of amount has its own `noun` and `most`. */
export function parsePrice(
  typed,
  { currency, locale, noun = 'price', most = LIMITS.priceMax },
) {
  const bare = plain(typed).replace(signOf({ currency, locale }), '');
  const amount = bare.replace(NO_CENTS, '$1');
  if (amount === '') return { error: `Enter a ${noun}.` };

  const [matched, whole, groupMark, decimalMark, fraction = ''] =
    AMOUNT.exec(amount) ?? [];
  if (
    !matched ||
    (decimalMark && (decimalMark === groupMark || amount !== bare))
  ) {
    return { error: `Enter a ${noun} such as 12.50.` };
  }
  const digits = whole.replace(/\D/g, '');
  const mayBeDecimal = /^\d+[.,]\d{3}$/.test(bare);
  if (mayBeDecimal && groupMark !== groupMarkOf(locale)) {
    return {
      error: `Do you mean ${digits} or ${amount.slice(0, -1)}? Type it that way.`,
    };
  }

  const value = Number(digits) * 100 + Number(fraction.padEnd(2, '0'));
  if (value < 1) return { error: `The ${noun} must be more than zero.` };
  if (value > most) {
    return {
      error: `The ${noun} can be at most ${formatMoney(most, { currency, locale })}.`,
    };
  }
  return { value };
}

/** The text that `parsePrice` reads back as these cents, in any locale. */
export const priceAsTyped = (cents) =>
  (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
