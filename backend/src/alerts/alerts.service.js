import { kmToChord, toSpace } from '@nearlend/rules/geography';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';
import pluralize from 'pluralize';
import { Clock } from '../common/clock.js';
import { found, refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { byCreation, pageOf } from '../database/paging.js';
import { areaOf } from '../feed/find-nearest.js';
import { readSearch } from '../search/read-search.js';
import { regionOf, regionsWithin } from '../search/regions.js';
import { Vocabulary } from '../search/vocabulary.js';
import { lockUser } from '../users/users.queries.js';
import {
  ALERT_FIELDS,
  deleteAlert,
  findAlerts,
  findOutdatedAlerts,
  findWanted,
  insertAlert,
  updateAlert,
} from './alerts.queries.js';
import { probesOfSearch, thingOf } from './probes.js';

const WANTED_SHOWN = 5;
const UNFILTERED = {
  q: '',
  radius: LIMITS.radiusKm,
  category: null,
  maxPrice: null,
  priceUnit: null,
};

// Wanted nearby knows an alert's place only to about 2 km, so no series of calls can find its maker.
const ROUGH_M = 2000;
const roughly = (point) =>
  point.map((metres) => Math.round(metres / ROUGH_M) * ROUGH_M);

const withArticle = (thing) =>
  pluralize.isSingular(thing) && pluralize(thing) !== thing
    ? `${/^[aeio]|^u(?!ni|s|k|t)/.test(thing) ? 'an' : 'a'} ${thing}`
    : thing;

/** Searches that members keep. `MatchingService` holds new items against them. */
@Injectable()
@Dependencies(Database, Clock, Vocabulary)
export class AlertsService {
  constructor(database, clock, vocabulary) {
    this.database = database;
    this.clock = clock;
    this.vocabulary = vocabulary;
  }

  /** A search that the member has kept already gives that alert. */
  async keep(member, id, input) {
    const search = { ...UNFILTERED, ...input };
    const { origin, reach } = areaOf(search);
    const alert = {
      ...search,
      ...(await this.#wordsOf(search)),
      id,
      userId: member.id,
      createdAt: this.clock.now(),
      origin: `(${origin})`,
      reach,
      roughOrigin: `(${roughly(origin)})`,
      region: regionOf(origin),
    };
    return this.database.transaction(async (tx) => {
      const [, kept] = await Promise.all([
        lockUser(tx, member.id),
        findAlerts(tx, member.id, { limit: LIMITS.alerts }),
      ]);
      const same = kept.find(
        (other) => other.id === id || isMatch(other, search),
      );
      if (same) return same;
      refuseIf(kept.length >= LIMITS.alerts && REFUSALS.TOO_MANY_ALERTS);
      insertAlert(tx, alert);
      return pick(alert, ALERT_FIELDS);
    });
  }

  async list(member, query) {
    const rows = await findAlerts(this.database, member.id, query);
    return pageOf(rows, query, byCreation, (alert) => alert);
  }

  async remove(member, id) {
    return found(await deleteAlert(this.database, member.id, id));
  }

  async wantedNear(member, point) {
    const origin = toSpace(point);
    const rows = await findWanted(this.database, {
      origin,
      regions: regionsWithin(origin, kmToChord(LIMITS.radiusMaxKm) + ROUGH_M),
      memberId: member.id,
      count: WANTED_SHOWN,
    });
    return {
      items: rows.map((row) => ({ ...row, inWords: withArticle(row.thing) })),
    };
  }

  /** Reads again those that another edition of the vocabulary read. */
  async catchUp(signal) {
    const { database, vocabulary } = this;
    while (!signal.aborted) {
      const outdated = await findOutdatedAlerts(database, vocabulary.edition);
      if (outdated.length === 0) return;
      for (const alert of outdated) {
        const words = await this.#wordsOf(alert);
        await database.transaction((tx) => updateAlert(tx, alert.id, words));
      }
    }
  }

  async #wordsOf({ q, category }) {
    const { database, vocabulary } = this;
    const read =
      q && (await readSearch(database, vocabulary, { text: q, regions: [] }));
    const readings = [q, read.reading?.corrected].filter(Boolean);
    return {
      edition: vocabulary.edition,
      probes: probesOfSearch(readings, vocabulary),
      thing: thingOf(readings.at(-1) ?? '', category, vocabulary),
    };
  }
}
