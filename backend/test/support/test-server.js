import { SchedulerRegistry } from '@nestjs/schedule';
import { ApiClient } from '../../../testing/api-client.js';
import { newEmail, PASSWORD, signIn } from '../../../testing/factories.js';
import { loggedCode } from '../../../testing/logged-code.js';
import { createUserWithPassword } from '../../src/accounts/create-user.js';
import { Clock } from '../../src/common/clock.js';
import { createLog } from '../../src/common/log.js';
import { Settings } from '../../src/common/settings.js';
import { connectDatabase } from '../../src/database/open-database.js';
import { TimersService } from '../../src/jobs/timers.service.js';
import { createServer } from '../../src/server.js';
import { checkAnswersOf } from './answer-check.js';
import { FlakyProvider } from './flaky-provider.js';
import { afterFile, newInstallation } from './installation.js';

/** Stands still until a test moves it. */
class TestClock extends Clock {
  #time = Date.now();

  now() {
    return new Date(this.#time);
  }

  moveTo(instant) {
    this.#time = new Date(instant).getTime();
  }

  advance(milliseconds) {
    this.#time += milliseconds;
  }
}

/** The real app on a real database, in this process, with a clock and a provider that tests control. */
export async function startServer(env = {}, swaps = {}) {
  const settings = new Settings({
    PORT: '0',
    RATE_LIMIT_SCALE: '1000',
    ...(await newInstallation()),
    ...env,
  });
  const database = await connectDatabase(settings);
  const clock = new TestClock();
  const provider = new FlakyProvider(database);
  const logLines = [];
  const log = createLog(settings, { write: (line) => logLines.push(line) });
  const { app, listen, close } = await createServer(settings, database, {
    clock,
    log,
    paymentProvider: provider,
    ...swaps,
  });
  afterFile(() => close().then(() => database.close()));
  // A tick by the real clock would land in the middle of some test. Tests call `runTimers`.
  const timers = app.get(SchedulerRegistry);
  for (const name of timers.getIntervals()) timers.deleteInterval(name);

  const server = {
    app,
    clock,
    provider,
    logLines,
    settings,
    database,
    db: database.client,
    url: `http://127.0.0.1:${await listen()}`,
    runTimers: () => app.get(TimersService).runDue(),
    codeSentTo: (address) => loggedCode(logLines, address),
    async newAgent() {
      const email = newEmail();
      await createUserWithPassword(
        database,
        { email, password: PASSWORD },
        clock.now(),
        { role: 'agent' },
      );
      return signIn(server, email);
    },
  };
  await checkAnswersOf(server);
  server.visitor = new ApiClient(server);
  await server.runTimers();
  return server;
}

/** For `toMatchObject`: a refusal with a message fit to show. */
export const refused = (status, code) => ({
  status,
  body: { ...(code && { code }), message: expect.stringMatching(/\w+ \w+/) },
});

export const statusesOf = (responses) =>
  responses.map(({ status }) => status).sort();

export const times = (count, start) =>
  Promise.all(Array.from({ length: count }, (_, index) => start(index)));
