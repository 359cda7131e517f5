import { newLender, publish } from '../../testing/factories.js';
import { stock } from './support/search-shelf.js';
import { startServer, times } from './support/test-server.js';

let lender, other;
beforeAll(async () => {
  const server = await startServer();
  [lender, other] = await times(2, () => newLender(server));
});

describe('suggestions while typing', () => {
  const suggestionsAt = async (place, q, query) =>
    (await other.get('/api/search-suggestions', { ...place, q, ...query }))
      .suggestions;

  test('come from what is listed within the radius, commonest first', async () => {
    const { place } = await stock(lender, [
      'Hammer drill, with bits',
      'Cordless drill',
      'Cordless drills',
      'Échelle télescopique',
      'Drinks fridge',
    ]);
    expect(await suggestionsAt(place, 'dri')).toEqual([
      'cordless drill',
      'hammer drill',
      'drinks fridge',
    ]);
    expect(await suggestionsAt(place, 'dri', { radius: 1.5 })).toEqual([
      'hammer drill',
    ]);
    expect(await suggestionsAt(place, 'dri', { category: 'water' })).toEqual(
      [],
    );
    expect(await suggestionsAt(place, 'eche')).toEqual([
      'échelle télescopique',
    ]);
    expect(await suggestionsAt(place, '')).toEqual([]);
  });

  test('never come from paused or deleted items', async () => {
    const { place, items } = await stock(lender, [
      'Trombone',
      'Trolley',
      'Trowel',
    ]);
    await lender.patch(`/api/items/${items[0].id}`, { status: 'paused' });
    await lender.call('DELETE', `/api/items/${items[1].id}`);
    expect(await suggestionsAt(place, 'tro')).toEqual(['trowel']);
  });

  test('never repeat what was typed, though they put a slip right', async () => {
    const { place } = await stock(lender, ['Wheelbarrow', 'Steel wheelbarrow']);
    expect(await suggestionsAt(place, 'Wheelbarrow ')).toEqual([
      'steel wheelbarrow',
    ]);
    expect(await suggestionsAt(place, 'weelbarrow')).toContain('wheelbarrow');
  });

  test('each finds something', async () => {
    const shelf = await stock(lender, [
      'Canon EF 24-70mm f/2.8 L II USM lens',
      '(Canon) 5D Mk IV + 2 batteries',
      'Black & Decker ½" candle mould',
    ]);
    const suggestions = await suggestionsAt(shelf.place, 'can');
    expect(suggestions.length).toBeGreaterThan(2);
    for (const q of suggestions) expect(await shelf.nearest(q)).not.toEqual([]);
  });
});

describe('the suggested category', () => {
  const categoryOf = async (title) =>
    (await other.get('/api/category-suggestion', { title })).category;

  test.each([
    ['Makita 18V combi drill', 'tools'],
    ['Car vacuum', 'home'],
    ['Kayak with trailer', 'water'],
    ['Exercise bike', 'other'],
    ['Canon 24-105mm f4', 'electronics'],
    ['Spare battery for Sony A7', 'electronics'],
    ['Pioneer DJM-800 mixer', 'party'],
    ['Welder 150 amp', 'tools'],
    ['Weelbarrow', 'tools'],
    ['', null],
    ['Flurbo deluxe', null],
  ])('of “%s” is %s', async (title, category) => {
    expect(await categoryOf(title)).toBe(category);
  });

  test('follows this installation’s lenders, though not a single one against the vocabulary', async () => {
    await publish(lender, { title: 'Zorblat 3000', category: 'water' });
    await publish(lender, { title: 'Gazebo', category: 'outdoor' });
    expect(await categoryOf('Large zorblat')).toBe('water');
    expect(await categoryOf('Green gazebo')).toBe('party');
    await times(2, () =>
      publish(other, { title: 'Big gazebo', category: 'outdoor' }),
    );
    expect(await categoryOf('Green gazebo')).toBe('outdoor');
  });
});

describe('the price guide', () => {
  const NONE = { low: null, high: null };
  const PRICES = [100, 1000, 1200, 1500, 90_000];

  test('needs five of others’ items in the same category and unit', async () => {
    const kind = { lat: 40, lng: 40, category: 'water', priceUnit: 'day' };
    await publish(lender, { ...kind, priceUnit: 'hour' });
    for (const price of PRICES.slice(1))
      await publish(lender, { ...kind, price });
    expect(await other.get('/api/price-guide', kind)).toEqual(NONE);
    await publish(lender, { ...kind, price: PRICES[0] });
    expect(await other.get('/api/price-guide', kind)).toEqual({
      low: 1000,
      high: 1500,
    });
    expect(await lender.get('/api/price-guide', kind)).toEqual(NONE);
  });

  test('compares the same kind of thing', async () => {
    const kind = { lat: 45, lng: 45, category: 'tools', priceUnit: 'day' };
    const guide = (member, title) =>
      member.get('/api/price-guide', { ...kind, title });
    for (const price of PRICES) {
      await publish(lender, { ...kind, price, title: 'Cordless drill' });
      await publish(lender, { ...kind, price: 50, title: 'Drill bits' });
      await publish(lender, { ...kind, price: 700, title: 'Large flurbo' });
    }
    expect(await guide(other, 'Wheelbarrow')).toEqual(NONE);
    expect(await guide(other, 'Jigsaw')).toEqual(NONE);
    expect(await guide(other, 'Bosch hammer drill')).toEqual({
      low: 1000,
      high: 1500,
    });
    expect(await guide(other, 'Flurbo')).toEqual({ low: 700, high: 700 });
    expect(await guide(lender, 'Cordless drill')).toEqual(NONE);
  });
});
