import { suggestCategory } from '../src/services/listing/suggest-category';

test.each([
  ['Cordless DRILLS', 'tools'],
  ['Car vacuum', 'home'],
  ['Kayak with trailer', 'water'],
  ['Kid’s bike', 'vehicles'],
  ['Exercise bike', 'other'],
  ['Pressure washer, 140 bar', 'tools'],
  ['Sleeping bags', 'outdoor'],
  ['Carpet', undefined],
  ['constructor', undefined],
  ['', undefined],
])('"%s" suggests %s', (title, category) => {
  expect(suggestCategory(title)).toBe(category);
});
