import { Dependencies, Injectable } from '@nestjs/common';
import { OwnAccountService } from '../accounts/own-account.service.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { RateLimitsService } from '../http/rate-limits.service.js';
import { PhotoLinksService } from '../media/photo-links.service.js';
import { presentOwnUser } from '../users/user.presenter.js';
import { findUser } from '../users/users.queries.js';
import { findParts } from './export.queries.js';

@Injectable()
@Dependencies(
  Database,
  Clock,
  OwnAccountService,
  PhotoLinksService,
  RateLimitsService,
)
export class ExportService {
  constructor(database, clock, account, links, rateLimits) {
    this.database = database;
    this.clock = clock;
    this.account = account;
    this.links = links;
    this.rateLimits = rateLimits;
  }

  async gather(member) {
    await this.rateLimits.spend('exportsByMember', member.id);
    const parts = await findParts(this.database, member.id);
    return {
      madeAt: this.clock.now(),
      profile: presentOwnUser(await findUser(this.database, member.id)),
      account: await this.account.read(member),
      ...parts,
      photos: parts.photos.map((photo) => ({
        ...photo,
        url: this.links.of(photo).url,
      })),
    };
  }
}
