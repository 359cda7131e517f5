import { carriesServiceName } from '@nearlend/rules/moderation';
import { mergePeriods, reachProblems } from '@nearlend/rules/periods';
import { Role } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found, invalidFields, rejectFields } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { requireTogether } from '../http/field-pairs.js';
import { attachPhotos } from '../media/attach-photos.js';
import { presentOwnUser, presentUser } from './user.presenter.js';
import { findUser, updateUser } from './users.queries.js';

@Injectable()
@Dependencies(Database, Clock)
export class UsersService {
  constructor(database, clock) {
    this.clock = clock;
    this.database = database;
  }

  async read({ id }) {
    return presentOwnUser(await findUser(this.database, id));
  }

  async readOther(id) {
    return presentUser(found(await findUser(this.database, id)));
  }

  edit({ id, role }, { photoUrl, awayPeriods, ...changes }) {
    requireTogether(changes, 'homeLat', 'homeLng');
    if (role !== Role.AGENT && carriesServiceName(changes.displayName ?? ''))
      throw invalidFields({
        displayName:
          'Only lender services can use the service’s name. Choose another.',
      });
    if (awayPeriods) {
      rejectFields(reachProblems('awayPeriods', awayPeriods, this.clock.now()));
      changes.awayPeriods = mergePeriods(awayPeriods);
    }
    return this.database.transaction(async (tx) => {
      if (photoUrl !== undefined) {
        const [photo] = await attachPhotos(tx, {
          ownerId: id,
          field: 'photoUrl',
          urls: photoUrl ? [photoUrl] : [],
        });
        changes.photoId = photo?.id ?? null;
      }
      updateUser(tx, id, changes);
      return presentOwnUser(await findUser(tx, id));
    });
  }
}
