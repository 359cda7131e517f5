import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { requireTogether } from '../http/field-pairs.js';
import { attachPhotos } from '../media/attach-photos.js';
import { presentOwnUser } from './user.presenter.js';
import { findUser, updateUser } from './users.queries.js';

@Injectable()
@Dependencies(Database)
export class UsersService {
  constructor(database) {
    this.database = database;
  }

  async read({ id }) {
    return presentOwnUser(await findUser(this.database, id));
  }

  edit({ id }, { photoUrl, ...changes }) {
    requireTogether(changes, 'homeLat', 'homeLng');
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
