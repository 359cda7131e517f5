import { Dependencies, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import pLimit from 'p-limit';
import { from, lastValueFrom } from 'rxjs';
import { onBehalfOf } from '../common/caller.js';
import { checkShape } from '../http/json-body.js';
import { RateLimitsService } from '../http/rate-limits.service.js';
import { SessionsService } from './sessions.service.js';

const RATE = Symbol('rate');

/** Names the rate limit that a socket event counts against. */
export const CountsAgainst = (rate) => SetMetadata(RATE, rate);

/** Runs a socket's events one at a time, so that a member's messages are stored in the order sent. */
@Injectable()
@Dependencies(Reflector, SessionsService, RateLimitsService)
export class SocketEventsInterceptor {
  constructor(reflector, sessions, rateLimits) {
    this.reflector = reflector;
    this.sessions = sessions;
    this.rateLimits = rateLimits;
  }

  async intercept(context, next) {
    const event = context.switchToWs();
    const socket = event.getClient();
    const memberId = socket.member.id;
    const rate = this.reflector.get(RATE, context.getHandler());
    await this.rateLimits.spend(rate, memberId);
    checkShape(event.getData());

    const run = async () => {
      await this.sessions.authenticate(socket.token);
      return lastValueFrom(next.handle());
    };
    socket.lane ??= pLimit(1);
    return from(socket.lane(() => onBehalfOf({ memberId }, run)));
  }
}
