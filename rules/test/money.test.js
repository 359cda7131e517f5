import fc from 'fast-check';
import { formatMoney, parsePrice, priceAsTyped } from '../src/money.js';
import { describeUnits, lenderShare, quote } from '../src/pricing.js';
import { DAY, HOUR, MINUTE } from '../src/time.js';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const US = { currency: 'USD', locale: 'en-US' };
const prices = fc.oneof(
  fc.integer({ min: 1, max: 50 }),
  fc.integer({ min: 1, max: 1_000_000 }),
);
const lasting = (length) => ({ start: 0, end: length });

describe('a typed price', () => {
  test.each([
    ['19.99', 1999],
    ['12,50', 1250],
    ['12.5', 1250],
    ['$12.50', 1250],
    [' 12.50 ', 1250],
    ['１２.５０', 1250],
    ['١٢٫٥٠', 1250],
    ['12.50 USD', 1250],
    ['1,200.50', 120050],
    ['1.200,50', 120050],
    ['1 200,50', 120050],
    ['1’200.50', 120050],
    ['1,200', 120000],
    ['.5', 50],
    ['12.', 1200],
    ['10000', 1_000_000],
    ['১২০', 12000],
    ['१२.५०', 1250],
    ['๑๒๐', 12000],
    ['١٬٢٠٠', 120000],
    ['12,-', 1200],
    ['12.–', 1200],
    ['1,200/-', 120000],
  ])('%s is %i cents', (typed, value) => {
    expect(parsePrice(typed, US)).toEqual({ value });
  });

  test.each([
    '0',
    '0.00',
    '-5',
    'abc',
    '1e3',
    '',
    '.',
    '1.2.3',
    '12,34,56',
    '0.125',
    '12 50',
    '1,200,50',
    '10000.01',
    '120 kr',
    '12-',
    '12,50,-',
    ',-',
    '5²',
    '1½',
  ])('%j gets a message', (typed) => {
    expect(parsePrice(typed, US)).toEqual({ error: expect.any(String) });
  });

  test.each([
    ['120 kr', 'SEK', 'sv-SE', 12000],
    ['120 kr', 'SEK', 'en-US', 12000],
    ['120:-', 'SEK', 'sv-SE', 12000],
    ['kr 1 200,-', 'NOK', 'nb-NO', 120000],
    ['Kr. 120', 'NOK', 'nb-NO', 12000],
    ['120 kr', 'DKK', 'da-DK', 12000],
    ['12,50 kr.', 'DKK', 'en-GB', 1250],
    ['12 zł', 'PLN', 'pl-PL', 1200],
    ['12zł', 'PLN', 'en-US', 1200],
    ['R 120', 'ZAR', 'en-ZA', 12000],
    ['R.50', 'ZAR', 'en-US', 50],
    ['1.200,- €', 'EUR', 'en-GB', 120000],
    ['১,২০০৳', 'BDT', 'bn-BD', 120000],
  ])(
    '%s in %s on a %s device is %i cents',
    (typed, currency, locale, value) => {
      expect(parsePrice(typed, { currency, locale })).toEqual({ value });
    },
  );

  test('the digits of every decimal numbering system are read', () => {
    const typed = Intl.supportedValuesOf('numberingSystem')
      .map((numberingSystem) =>
        [1023, 4567, 89].map(
          new Intl.NumberFormat('en', { numberingSystem, useGrouping: false })
            .format,
        ),
      )
      .filter((amounts) => /^\p{Nd}+$/u.test(amounts.join('')));
    expect(typed.length).toBeGreaterThan(60);
    for (const amounts of typed)
      expect(amounts.map((text) => parsePrice(text, US).value)).toEqual([
        102300, 456700, 8900,
      ]);
  });

  test('a mark before three digits is a group mark only where the device uses it so', () => {
    const german = { currency: 'EUR', locale: 'de-DE' };
    expect(parsePrice('1.200', german)).toEqual({ value: 120000 });
    expect(parsePrice('1,200', german).error).toMatch(/1200 or 1,20\?/);
    expect(parsePrice('1.200', US).error).toMatch(/1200 or 1\.20\?/);
  });

  test('whatever the app shows reads back as the same cents', () => {
    const styles = fc.record({
      currency: fc.constantFrom(
        ...'USD EUR GBP SEK DKK PLN ZAR CHF BDT AED CZK'.split(' '),
      ),
      locale: fc.constantFrom(
        ...'en-US en-GB de-DE de-CH en-IN pt-BR fr-FR sv-SE da-DK pl-PL en-ZA bn-BD mr-IN ar-EG fa-IR he-IL'.split(
          ' ',
        ),
      ),
    });
    fc.assert(
      fc.property(prices, styles, (value, style) => {
        for (const text of [formatMoney(value, style), priceAsTyped(value)])
          expect(parsePrice(text, style)).toEqual({ value });
      }),
    );
  });
});

describe('pricing', () => {
  test('three days at 2000', () => {
    expect(quote({ price: 2000, priceUnit: 'day' }, lasting(3 * DAY))).toEqual({
      units: 3,
      subtotal: 6000,
      serviceFee: 600,
      insuranceFee: 300,
      total: 6900,
    });
    expect(lenderShare(6000)).toBe(5700);
  });

  test('each fee is rounded half up on its own', () => {
    const fees = (price) => quote({ price, priceUnit: 'hour' }, lasting(HOUR));
    expect([fees(5), fees(10), fees(14)]).toMatchObject([
      { serviceFee: 1, insuranceFee: 0 },
      { serviceFee: 1, insuranceFee: 1 },
      { total: 16 },
    ]);
  });

  test('units are the fewest that cover the elapsed time', () => {
    const units = fc.constantFrom(
      ['hour', HOUR],
      ['day', DAY],
      ['month', 30 * DAY],
    );
    fc.assert(
      fc.property(
        units,
        fc.integer({ min: HOUR, max: 31 * DAY }),
        ([priceUnit, unit], length) => {
          const billed =
            quote({ price: 1, priceUnit }, lasting(length)).units * unit;
          expect(billed >= length && billed - unit < length).toBe(true);
        },
      ),
    );
  });

  test.each([
    [DAY, 'day', '1 day'],
    [25 * HOUR, 'day', '25 h, billed as 2 days'],
    [90 * MINUTE, 'hour', '1 h 30 min, billed as 2 hours'],
    [31 * DAY, 'month', '31 days, billed as 2 months'],
  ])('%i ms by the %s reads "%s"', (length, unit, words) => {
    expect(describeUnits(lasting(length), unit)).toBe(words);
  });
});
