import { newLender } from '../../testing/factories.js';
import { stock } from './support/search-shelf.js';
import { startServer } from './support/test-server.js';

let lender;
beforeAll(async () => {
  lender = await newLender(await startServer());
});

async function expectFound(q, title) {
  const shelf = await stock(lender, ['Garden gnome', title]);
  expect([await shelf.nearest(q), await shelf.best(q)]).toEqual([
    [title],
    [title],
  ]);
}

test.each([
  ['chain saw', 'Chainsaw'],
  ['lawnmower', 'Lawn mower'],
  ['ladder', 'Stepladder'],
  ['mower', 'Lawnmower'],
  ['zorb master', 'Zorbmaster'],
  ['tile cutting', 'Tile cutter'],
  ['walnut peeling', 'Walnut peeler'],
  ['black and decker', 'Black & Decker'],
  ['black & decker', 'BLACK+DECKER'],
  ['stabilizer', 'Stabiliser'],
  ['miter saw', 'Mitre saw'],
  ['6 foot table', '6ft table'],
  ['6 foot table', "6' table"],
  ['6 feet table', '6’ table'],
  ['three seat sofa', '3-seater sofa'],
  ['4 man tent', 'Four-person tent'],
  ['5d mark 4', '5D Mk IV'],
  ['5d mark 4', '5D mk4'],
  ['5d mk 4', '5DmkIV'],
  ['sony a7s 2', 'Sony A7SII'],
  ['1/2 inch wrench', '½" wrench'],
  ['1 1/2 in. hose', '1½″ hose'],
  ['12000 btu', '12,000 BTU'],
  ['18 volt drill', '18V drill'],
  ['trampoline', 'Trampolene'],
  ['dehumidifier', 'Dehumidefyer'],
  ['kaleidoscope', 'Kalidascope'],
  ['jet wash', 'Pressure washer'],
  ['hoover', 'Vacuum'],
  ['bicycle', 'Bike'],
  ['chop saw', 'Mitre saw'],
  ['weed whacker', 'Strimmer'],
  ['kids bicycle', 'Children’s bike'],
])('%s and %s find each other', async (first, second) => {
  await expectFound(first, second);
  await expectFound(second, first);
});

test.each([
  ['a tent', 'Tent'],
  ['need a ladder', 'Extension ladder'],
  ['gazebo hire', 'Gazebo'],
  ['8 chairs', 'Folding chair'],
  ['does anyone have a drill I can borrow for 2 days?', 'Cordless drill'],
  ['something to cut tiles', 'Tile cutter'],
  ['tool for sanding a deck', 'Sander'],
  ['tool for sanding a deck', 'Random orbital sander'],
  ['drone', 'DJI Mavic 2 Pro'],
  ['drone', 'Mavic'],
  ['camera', 'Canon 5D Mark III'],
  ['power tools', 'Jigsaw'],
  ['a tent for a festival', 'Dome tent'],
  ['drill kit', 'Cordless drill'],
  ['watering can', 'Watering can'],
  ['a can', 'Canoe'],
  ['2 sets', '2 sets of skittles'],
  ['wheelbarow', 'Wheelbarrow'],
  ['weelbarow', 'Wheelbarrow'],
  ['petrol genarater', 'Petrol generator'],
  ['bicyle', 'Bike'],
  ['jet wash', 'Presure washer'],
  ['vorlandix heater', 'Vorlendyx heater'],
])('%s finds %s', expectFound);

test.each([
  ['kayak', 'Canoe'],
  ['stepladder', 'Extension ladder'],
  ['mountain bike', 'Road bike'],
  ['mavic', 'Phantom 4 drone'],
  ['trailer', 'Trail bike'],
  ['e-bike', 'Easy bike'],
  ['lens for canon', 'Nikon lens'],
  ['6 foot table', '60 ft table'],
  ['6 foot table', '4ft table for 6'],
  ['electric unicycle', 'Electric drill'],
])('%s is no full match for %s', async (q, title) => {
  const shelf = await stock(lender, [title]);
  expect(await shelf.nearest(q)).toEqual([]);
  expect(await shelf.best(q)).not.toContain(title);
});

test.each([
  ['harp', 'Tarp'],
  ['projector', 'Screen protector'],
  ['ladder', 'Larder'],
  ['cart', 'Car trailer'],
  ['large electric unicycle', 'Large electric drill'],
  ['6 ft trampoline', '6 ft ladder'],
  ['need a harp for the weekend', 'A tent for the weekend'],
  ['camera for a wedding', 'Wedding dress'],
  ['xqzvt blorfy', 'Cordless drill'],
  ['???', 'Cordless drill'],
])('%s does not find %s at all', async (q, title) => {
  expect(await (await stock(lender, [title])).best(q)).toEqual([]);
});

test('the thing itself comes before its accessories, and those before a mention', async () => {
  const shelf = await stock(lender, [
    {
      title: 'Ladder',
      description: 'Drill drill drill. Handy when you drill.',
    },
    'Drill bit set',
    'Drill holster',
    'Cordless drill',
    'Bosch hammer drill with bits and a case',
    'Drill',
  ]);
  expect(await shelf.best('drill')).toEqual([
    'Cordless drill',
    'Bosch hammer drill with bits and a case',
    'Drill',
    'Drill bit set',
    'Drill holster',
    'Ladder',
  ]);
  expect(await shelf.nearest('drill')).toEqual(
    shelf.items.map(({ title }) => title),
  );
});

test('a whole word comes before the start of a longer one', async () => {
  const shelf = await stock(lender, ['Carpet cleaner', 'Car roof box']);
  expect(await shelf.best('car')).toEqual(['Car roof box', 'Carpet cleaner']);
});

test('another name is as good as the one typed', async () => {
  const shelf = await stock(lender, ['Pressure washer', 'Jet wash']);
  expect(await shelf.best('jet wash')).toEqual(['Pressure washer', 'Jet wash']);
});

test('repeating words gains nothing', async () => {
  const shelf = await stock(lender, [
    'Tent',
    { title: 'Tent tent tent', description: 'tent '.repeat(100) },
  ]);
  expect(await shelf.best('tent')).toEqual(['Tent', 'Tent tent tent']);
});

test('partial matches follow the full ones, and only with sort=best', async () => {
  const shelf = await stock(lender, [
    'Red kayak',
    'Bosch sander',
    'Makita drill',
    'Bosch drill',
  ]);
  expect(await shelf.best('bosch drill', { limit: 1 })).toEqual([
    'Bosch drill',
    ...(await shelf.best('bosch drill')).slice(1),
  ]);
  expect((await shelf.best('bosch drill')).slice(1).sort()).toEqual([
    '~Bosch sander',
    '~Makita drill',
  ]);
  expect(await shelf.nearest('bosch drill')).toEqual(['Bosch drill']);
});

test('a right word in the wrong place still leads to the thing', async () => {
  const shelf = await stock(lender, ['Petrol mower']);
  expect(await shelf.best('lawn mover')).toEqual(['~Petrol mower']);
});
