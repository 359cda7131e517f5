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

const groupMarkOf = (locale) =>
  new Intl.NumberFormat(locale).format(1_000_000).match(/\D/)?.[0];

// Arabic-Indic and Persian digits, whose last hex digit is their value.
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

function bareAmount(typed, currency) {
  const sign = `(?:[A-Z]{0,2}\\p{Sc}|${currency})`;
  return typed
    .normalize('NFKC')
    .replace(EASTERN_DIGIT, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .trim()
    .replace(new RegExp(`^${sign} ?| ?${sign}$`, 'iu'), '');
}

const AMOUNT =
  /^(\d*|[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Reads a price as people type it: `{ value }` in cents, or `{ error }`. */
export function parsePrice(typed, { currency, locale }) {
  const amount = bareAmount(typed, currency);
  if (amount === '') return { error: 'Enter a price.' };

  const [matched, whole, groupMark, decimalMark, fraction = ''] =
    AMOUNT.exec(amount) ?? [];
  if (!matched || (groupMark && groupMark === decimalMark)) {
    return { error: 'Enter a price such as 12.50.' };
  }
  const digits = whole.replace(/\D/g, '');
  const mayBeDecimal = /^\d+[.,]\d{3}$/.test(amount);
  if (mayBeDecimal && groupMark !== groupMarkOf(locale)) {
    return {
      error: `Do you mean ${digits} or ${amount.slice(0, -1)}? Type it that way.`,
    };
  }

  const value = Number(digits) * 100 + Number(fraction.padEnd(2, '0'));
  if (value < 1) return { error: 'The price must be more than zero.' };
  if (value > LIMITS.priceMax) {
    return {
      error: `The price can be at most ${formatMoney(LIMITS.priceMax, { currency, locale })}.`,
    };
  }
  return { value };
}

/** The text that `parsePrice` reads back as these cents, in any locale. */
export const priceAsTyped = (cents) =>
  (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
