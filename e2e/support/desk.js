import { signIn } from '../../testing/factories.js';
import { test as base } from './fixtures.js';

/** For tests that file claims. They share a queue, and what one left open would push another's out of sight. */
export const test = base.extend({
  async agent({ agent }, use) {
    await use(agent);
    // A browser that shared the session may have used up its refresh token.
    const again = await signIn(agent.server, agent.email);
    for (const claim of await again.getAll('/api/agent/claims'))
      await reject(again, claim);
  },
});

export const reject = (agent, { id }) =>
  agent.post(`/api/agent/claims/${id}/outcome`, {
    status: 'rejected',
    resolution: 'It was like that before.',
  });
