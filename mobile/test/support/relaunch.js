import { SESSION, USER } from './fake-server';
import { phone } from './photo-modules';

let running = null;
let saved = null;

/** Ends the app as the system does: only what had reached storage by now is left. Never resolves. */
phone.endApp = () => {
  saved ??= running?.storage();
  return new Promise(() => {});
};

function clearAway() {
  running?.unmount();
  running = null;
  jest.clearAllTimers();
  jest.resetModules();
}

export function newPhone() {
  clearAway();
  saved = null;
  phone.reset();
}

export const stored = (rows, part, field) =>
  JSON.parse(JSON.parse(rows[`persist:${part}`])[field]);

/** A signed-in phone whose storage holds `rows`. */
export function phoneWith(rows) {
  newPhone();
  saved = { rows, tokens: JSON.stringify(SESSION) };
}

/** Starts the app with none of its memory, over what the last run stored. Needs fake timers. */
export async function launch(routes = {}, { signsIn = true } = {}) {
  phone.endApp();
  const { rows = {}, tokens } = saved ?? {};
  clearAway();
  saved = null;

  const {
    act,
    fireEvent,
    render,
  } = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  const storage = require('@react-native-async-storage/async-storage');
  const keychain = require('expo-secure-store');
  await storage.multiSet(Object.entries(rows));
  if (await tokens) await keychain.setItemAsync('tokens', await tokens);

  const calls = require('./fake-server').serve({
    'GET /installation': { currency: 'USD' },
    'GET /health': { status: 'ok' },
    'POST /sessions': SESSION,
    'GET /me': USER,
    'POST /media': () => ({ url: `/media/${calls.length}.jpg` }),
    'GET /category-suggestion': { category: 'outdoor' },
    'POST /items': ({ data }) => ({
      ...JSON.parse(data),
      id: 'new',
      ownerId: USER.id,
      status: 'active',
    }),
    ...routes,
  });
  const screen = render(createElement(require('../../App').default));
  running = {
    unmount: screen.unmount,
    storage: () => ({
      rows: { ...storage.__INTERNAL_MOCK_STORAGE__ },
      tokens: keychain.getItemAsync('tokens'),
    }),
  };

  // Effects run when an act ends, and each round of them can start another call.
  async function settle(step = () => {}) {
    await act(async () => void step());
    for (let round = 0; round < 6; round += 1)
      await act(() => jest.advanceTimersByTimeAsync(250));
  }
  // An open sheet comes last.
  function fire(name, ...event) {
    const control =
      screen.queryAllByLabelText(name).at(-1) ?? screen.queryByText(name);
    if (!control) throw new Error(`Nothing on the screen is named ${name}`);
    return settle(() => fireEvent(control, ...event));
  }
  const app = {
    screen,
    settle,
    calls,
    press: (label) => fire(label, 'press'),
    type: (label, text) => fire(label, 'changeText', text),
    sees: (text) => expect(screen.queryAllByText(text)).not.toHaveLength(0),
    seesNo: (text) => expect(screen.queryAllByText(text).length).toBe(0),
    has: (label) => screen.queryAllByLabelText(label).length > 0,
    callsTo: (route) => calls.filter((call) => call.route === route),
    bodiesOf: (route) => app.callsTo(route).map(({ data }) => JSON.parse(data)),
    async signIn() {
      await app.type('Email', 'lender@example.com');
      await app.type('Password', 'a sample password');
      await app.press('Sign in');
    },
    async openDraft() {
      await app.press('My items');
      await app.press('Continue your draft');
    },
    async openUpload() {
      await app.press('My items');
      await app.press('Upload item');
    },
  };
  await settle();
  if (signsIn && app.has('Password')) await app.signIn();
  return app;
}
