import { newMember, PASSWORD } from '../../../testing/factories.js';
import { startServer, times } from '../support/test-server.js';

const from = (address) => ({
  'X-Forwarded-For': address,
  'X-Forwarded-Proto': 'https',
});

// The drill does the same through a real proxy.
test.each([
  ['by default', {}, 200, 'https:'],
  ['with PROXY_HOPS=0', { PROXY_HOPS: '0' }, 429, 'http:'],
  ['when others can reach the port', { HOST: '0.0.0.0' }, 429, 'http:'],
])(
  '%s, ten forwarded wrong passwords and a payout link',
  async (_, env, ownerGets, linkProtocol) => {
    const server = await startServer({ RATE_LIMIT_SCALE: '1', ...env });
    const owner = await newMember(server);
    const signIn = (password, headers) =>
      server.visitor.send(
        'POST',
        '/api/sessions',
        { email: owner.email, password },
        headers,
      );
    // Only the last entry is the proxy's own.
    const guess = (index) =>
      signIn('wrong', from(`203.0.113.${index}, 198.51.100.1`));
    await times(10, guess);

    const link = await owner.post(
      '/api/me/payout-link',
      {},
      from('198.51.100.2'),
    );
    expect([
      (await guess(99)).status,
      (await signIn(PASSWORD, from('198.51.100.2'))).status,
      new URL(link.url).protocol,
    ]).toEqual([429, ownerGets, linkProtocol]);
  },
);
