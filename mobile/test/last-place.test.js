import { browsingSlice } from '../src/store/browsing';

const feedCall = (stage, origin) => ({
  type: `api/executeQuery/${stage}`,
  meta: {
    requestId: String(origin.lat),
    requestStatus: stage,
    arg: { endpointName: 'feed', originalArgs: origin },
  },
});

test('the last place is the one asked about last, in whichever order the answers come', () => {
  const [home, here] = [
    { lat: 1, lng: 1 },
    { lat: 2, lng: 2 },
  ];
  const state = [
    feedCall('pending', home),
    feedCall('pending', here),
    feedCall('fulfilled', here),
    feedCall('fulfilled', home),
  ].reduce(browsingSlice.reducer, undefined);
  expect(state.lastFeedOrigin).toEqual(here);
});
