import { publish } from '../../testing/factories.js';
import { north } from './helpers.js';

export const FEED_CALL = /^GET \/api\/items\?/;

/** "Thing 1" onwards, each 300 m further north. */
export async function publishRow(lender, place, count) {
  for (let index = 1; index <= count; index += 1)
    await publish(lender, {
      title: `Thing ${index}`,
      ...north(place, index * 0.3),
    });
}

/** With no point, the device has permission but cannot find its position. */
export const moveDevice = (app, point, accuracy) =>
  app.page
    .context()
    .setGeolocation(
      point && { latitude: point.lat, longitude: point.lng, accuracy },
    );
