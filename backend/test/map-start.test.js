import { distanceKm, publicPoint, travel } from '@nearlend/rules/geography';
import {
  LONDON,
  newLender,
  newMember,
  publish,
} from '../../testing/factories.js';
import { startServer, times } from './support/test-server.js';

const ON_THE_DATE_LINE = { lat: -16.8, lng: 179.99 };

test('the map starts at a public point among most of the listed items', async () => {
  const server = await startServer();
  const [lender, member] = await Promise.all([
    newLender(server),
    newMember(server),
  ]);
  const start = () => member.get('/api/map-start');
  expect(await start()).toEqual({ lat: null, lng: null });

  await publish(lender, LONDON);
  expect(await start()).toEqual(publicPoint(LONDON));

  const town = await times(5, (index) =>
    publish(lender, travel(ON_THE_DATE_LINE, 3, index)),
  );
  expect(town.map(publicPoint)).toContainEqual(await start());

  for (const { id } of town)
    await lender.patch(`/api/items/${id}`, { status: 'paused' });
  expect(distanceKm(await start(), LONDON)).toBeLessThan(0.2);
});
