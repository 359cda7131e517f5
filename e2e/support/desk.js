import { test as base } from './fixtures.js';

/** For tests that file claims. They share a queue, and what one left open would push another's out of sight. */
export const test = base.extend({
  async agent({ agent }, use) {
    await use(agent);
    for (const claim of await agent.getAll('/api/agent/claims'))
      await reject(agent, claim);
  },
});

export const reject = (agent, { id }) =>
  agent.post(`/api/agent/claims/${id}/outcome`, {
    status: 'rejected',
    resolution: 'It was like that before.',
  });
