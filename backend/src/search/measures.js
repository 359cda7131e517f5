/* Numbers, units and model marks, each brought to one way of writing it. */

const byFirst = (lines) =>
  new Map(
    lines.flatMap((line) => {
      const forms = line.split(' ');
      return forms.map((form) => [form, forms[0]]);
    }),
  );

// Read as units only after a number.
const UNITS = byFirst([
  'inch inches in ins',
  'ft foot feet',
  'yd yds yard yards',
  'mm millimetre millimetres millimeter millimeters',
  'cm centimetre centimetres centimeter centimeters',
  'm metre metres meter meters mtr',
  'sq square',
  'cu cubic',
  'l litre litres liter liters ltr',
  'gal gallon gallons',
  'qt quart quarts',
  'oz ounce ounces',
  'lb lbs pound pounds',
  'kg kgs kilo kilos kilogram kilograms',
  'ton tons tonne tonnes',
  'v volt volts',
  'w watt watts',
  'kw kilowatt kilowatts',
  'amp amps ampere',
  'hp horsepower',
  'btu btus',
  'deg degree degrees',
  'ga gauge',
  'gb gig gigabyte gigabytes',
  'pc pcs piece pieces',
  'pk pack',
  'ch channel channels',
  'seat seats seater',
  'person persons people man men berth',
]);

const counting = (words, first) =>
  words.split(' ').map((word, index) => [word, String(first + index)]);

const NUMERALS = new Map([
  ...counting('one two three four five six seven eight nine ten', 1),
  ...counting('eleven twelve thirteen fourteen fifteen sixteen', 11),
  ...counting('seventeen eighteen nineteen twenty', 17),
  ...'thirty forty fifty sixty seventy eighty ninety hundred'
    .split(' ')
    .map((word, index) => [word, String(30 + 10 * index)]),
  ...counting('ii iii iv', 2),
  ...counting('vi vii viii', 6),
]);
// Anywhere else these are letters.
const NUMERALS_AFTER_MARK = new Map([...counting('i', 1), ...counting('v', 5)]);

export const MARK = 'mk';

export const isNumber = (word) => /^\p{N}/u.test(word);

export const isUnitAfter = (before, word) =>
  UNITS.has(word) && isNumber(before);

/** Rewrites the signs and run-together forms that splitting into words would lose. */
export const spellOutMeasures = (text) =>
  text
    .replaceAll('⁄', '/')
    .replace(/(?<=\d),(?=\d{3}(?![\d,]))/g, '')
    .replace(/(?<=\d),(?=\d(?![\d,]))/g, '.')
    .replace(/(?<=\d)(?:''|′′|["”“])/g, ' inch ')
    .replace(/(?<=\d)['′]/g, ' ft ')
    .replace(/(?<=\d[a-z]?)(?=(?:mk|mark)(?:\d|[iv]+\b))/g, ' ')
    .replace(/(?<=\b(?:mk|mark)|\d[rs])(?=(?:i{2,3}|iv|v)\b)/g, ' ');

export function usualForm(word, before) {
  if (word === 'mark') return MARK;
  if (isNumber(word)) return word.replace(/\.0+$/, '');
  if (isUnitAfter(before, word)) return UNITS.get(word);
  return (
    NUMERALS.get(word) ??
    ((before === MARK && NUMERALS_AFTER_MARK.get(word)) || word)
  );
}
