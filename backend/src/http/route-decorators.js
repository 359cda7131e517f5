import { randomUUID } from 'node:crypto';
import { uuid } from '@nearlend/rules/checks';
import {
  applyDecorators,
  Body,
  createParamDecorator,
  Param,
  Query,
  SetMetadata,
} from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';
import { MessageBody } from '@nestjs/websockets';
import { dtoOf } from './dto.js';
import { isFromThisMachine } from './trusted-proxies.js';

const PARAMETER_TYPES = 'design:paramtypes';

/**
 * JavaScript emits no parameter types, so a bare `@Body()` validates nothing.
 * This records the DTO where Nest's pipe and Swagger look for it.
 */
const typed = (source) => (Dto) => (target, method, index) => {
  const known = Reflect.getOwnMetadata(PARAMETER_TYPES, target, method);
  const types = known ?? Array(target[method].length).fill(Object);
  types[index] = Dto;
  Reflect.defineMetadata(PARAMETER_TYPES, types, target, method);
  source()(target, method, index);
};

export const CheckedBody = typed(Body);
export const CheckedQuery = typed(Query);
export const CheckedPath = typed(Param);
export const CheckedMessage = typed(MessageBody);

class IdPath extends dtoOf({ id: uuid }) {}
export const PathId = () => CheckedPath(IdPath);

const requestOf = (context) => context.switchToHttp().getRequest();

/** Where a call comes from: its `ip`, and whether that `isLocal` to the server. */
export const Origin = createParamDecorator((_, context) => {
  const request = requestOf(context);
  return { ip: request.ip, isLocal: isFromThisMachine(request) };
});

/** The signed-in caller: `{ id, role, sessionId }`, and the `hiddenIds` of members whom a block keeps apart from them. */
export const Member = createParamDecorator(
  (_, context) => requestOf(context).member,
);

/** The id for the row that a write creates. It is the same for each repeat of an Idempotency-Key. */
export const WriteId = createParamDecorator(
  (_, context) => requestOf(context).writeId ?? randomUUID(),
);

export const ACCESS = Symbol('access');
export const OPEN = 'open';
export const AGENTS = 'agents';

const access = (level) => () =>
  applyDecorators(SetMetadata(ACCESS, level), ApiExtension('x-access', level));

/** Routes need a sign-in unless they carry this. */
export const Open = access(OPEN);
export const AgentsOnly = access(AGENTS);
