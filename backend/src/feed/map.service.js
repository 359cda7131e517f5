import { publicPoint, toSpace } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

const NEIGHBOURHOOD_M = LIMITS.radiusMaxKm * 1000;

// Ids are random, so the first of them are a fair sample, and the index has them in order.
const SAMPLE_OF_LISTED = `
  SELECT lat, lng FROM items
  WHERE id = ANY (ARRAY(SELECT item_id FROM feed_entries ORDER BY item_id LIMIT 100))
  ORDER BY id`;

/** The point with the most others close by. An average could fall between two towns. */
function busiestOf(points) {
  const places = points.map(toSpace);
  const company = places.map(([x, y, z]) =>
    places.reduce(
      (sum, other) =>
        sum +
        Math.max(
          0,
          NEIGHBOURHOOD_M -
            Math.hypot(x - other[0], y - other[1], z - other[2]),
        ),
      0,
    ),
  );
  return points[company.indexOf(Math.max(...company))];
}

@Injectable()
@Dependencies(Database)
export class MapService {
  constructor(database) {
    this.database = database;
  }

  async start() {
    const { rows } = await this.database.prepared(SAMPLE_OF_LISTED, []);
    return busiestOf(rows.map(publicPoint)) ?? { lat: null, lng: null };
  }
}
