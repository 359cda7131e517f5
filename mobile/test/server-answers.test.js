import { REFUSALS } from '@nearlend/rules/refusals';
import { serverAnswers } from '../src/api/http';
import { serve } from './support/fake-server';

test.each([
  ['a healthy server', { status: 'ok' }, true],
  ['a server whose disk is full', REFUSALS.DISK_FULL, true],
  ['a server without its database', REFUSALS.UNAVAILABLE, false],
  ['a hotel’s sign-in page', '<html></html>', false],
])('whether the app is online with %s', async (name, answer, online) => {
  serve({ 'GET /health': answer });
  expect(await serverAnswers()).toBe(online);
});
