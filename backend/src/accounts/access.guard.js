import { REFUSALS } from '@nearlend/rules/refusals';
import { Role } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Refusal } from '../common/refusal.js';
import { RateLimitsService } from '../http/rate-limits.service.js';
import { ACCESS, AGENTS, OPEN } from '../http/route-decorators.js';
import { bearerToken, SessionsService } from './sessions.service.js';

/** Registered once for every route. */
@Injectable()
@Dependencies(Reflector, SessionsService, RateLimitsService)
export class AccessGuard {
  constructor(reflector, sessions, rateLimits) {
    this.reflector = reflector;
    this.sessions = sessions;
    this.rateLimits = rateLimits;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const access = this.reflector.get(ACCESS, context.getHandler());
    if (access === OPEN) {
      await this.rateLimits.spend('openCallsByAddress', request.ip);
      return true;
    }

    const member = await this.sessions.authenticate(
      bearerToken(request.headers.authorization),
    );
    await this.rateLimits.spend(
      request.method === 'GET' ? 'readsByMember' : 'writesByMember',
      member.id,
    );
    if (access === AGENTS && member.role !== Role.AGENT)
      throw new Refusal(REFUSALS.AGENTS_ONLY);
    request.member = member;
    return true;
  }
}
