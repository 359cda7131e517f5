import * as nest from '@nestjs/common';
import { IdempotencyInterceptor } from './idempotency.interceptor.js';

// Used in place of Nest's own, which ESLint forbids. As a global interceptor this would slow every read.
const honouringKeys = (route) => (path) =>
  nest.applyDecorators(
    route(path),
    nest.UseInterceptors(IdempotencyInterceptor),
  );

export const Post = honouringKeys(nest.Post);
export const Put = honouringKeys(nest.Put);
export const Patch = honouringKeys(nest.Patch);
export const Delete = honouringKeys(nest.Delete);
