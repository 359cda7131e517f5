import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { requireTogether } from '../http/field-pairs.js';
import { attachPhotos } from '../media/attach-photos.js';
import { presentOwnUser } from './user.presenter.js';

@Injectable()
@Dependencies(Database)
export class UsersService {
  constructor(database) {
    this.database = database;
  }

  async read({ id }) {
    return presentOwnUser(
      await this.database.client.user.findUnique({ where: { id } }),
    );
  }

  edit({ id }, { photoUrl, ...data }) {
    requireTogether(data, 'homeLat', 'homeLng');
    return this.database.transaction(async (tx) => {
      if (photoUrl !== undefined) {
        const [photo] = await attachPhotos(tx, {
          ownerId: id,
          field: 'photoUrl',
          urls: photoUrl ? [photoUrl] : [],
        });
        data.photoId = photo?.id ?? null;
      }
      return presentOwnUser(await tx.user.update({ where: { id }, data }));
    });
  }
}
