import { publicPoint, toSpace } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { sampleListedPins } from './feed.queries.js';

const NEIGHBOURHOOD_M = LIMITS.radiusMaxKm * 1000;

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
    const pins = await sampleListedPins(this.database);
    return busiestOf(pins.map(publicPoint)) ?? { lat: null, lng: null };
  }
}
