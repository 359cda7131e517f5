import fc from 'fast-check';
import {
  lastUnbroken,
  messagesArrived,
  openChatsListed,
  recentThreads,
  threadsSlice,
} from '../src/store/threads';

const after = (actions) =>
  actions.reduce(threadsSlice.reducer, threadsSlice.getInitialState()).byId;

const arrival = (chatId, positions, body = 'Hello') =>
  messagesArrived({
    chatId,
    messages: positions.map((position) => ({ position, body })),
  });

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

test('however messages arrive, each is held once, in order, and the first gap is found', () =>
  fc.assert(
    fc.property(
      fc.array(fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 }), {
        minLength: 1,
      }),
      (batches) => {
        const { messages } = after(batches.map((each) => arrival('a', each))).a;
        const held = [...new Set(batches.flat())].sort((a, b) => b - a);
        expect(messages.map(({ position }) => position)).toEqual(held);

        let unbroken = held.at(-1);
        while (held.includes(unbroken + 1)) unbroken += 1;
        expect(lastUnbroken(messages).position).toBe(unbroken);
      },
    ),
    { seed: 11 },
  ));

test('the device keeps the newest 50 messages of each open booking, and no others', () => {
  const kept = recentThreads(
    after([
      arrival('open', upTo(80)),
      arrival('ended', [1]),
      openChatsListed(['open']),
    ]),
  );
  expect(Object.keys(kept)).toEqual(['open']);
  expect(kept.open.messages.map(({ position }) => position)).toEqual(
    upTo(80).reverse().slice(0, 50),
  );
});

test('the longest messages fit Android’s 2 MB row, and push out nobody else’s', () => {
  const kept = recentThreads(
    after([
      ...upTo(10).map((id) => arrival(id, upTo(50), '电'.repeat(4000))),
      arrival('short', upTo(50)),
    ]),
  );
  expect(new TextEncoder().encode(JSON.stringify(kept)).length).toBeLessThan(
    2e6,
  );
  expect(kept.short.messages).toHaveLength(50);
  expect(kept[1].messages[0].position).toBe(50);
});
