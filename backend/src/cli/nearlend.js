#!/usr/bin/env node
import { InvalidArgumentError, program } from 'commander';
import { OperatorError } from '../common/operator-error.js';
import { VERSION } from '../paths.js';

const MAX_SEED_ITEMS = 10_000_000;

function itemCount(text) {
  if (/^[1-9]\d*$/.test(text) && text <= MAX_SEED_ITEMS) return Number(text);
  throw new InvalidArgumentError(
    `Give a whole number from 1 to ${MAX_SEED_ITEMS}, in digits only.`,
  );
}

// Each command loads only what it needs, which keeps --help and start quick.
const serving = () => import('./serve.js');
const maintenance = () => import('./maintenance.js');

program
  .name('nearlend')
  .description(
    'The Nearlend server. Its settings are environment variables: see docs/settings.md.',
  )
  .version(VERSION)
  .showHelpAfterError();
program
  .command('start')
  .description('serve the API, photos and the web app')
  .action(async () => (await serving()).start());
program
  .command('demo')
  .description('serve from memory, with sample data')
  .action(async () => (await serving()).demo());
program
  .command('seed')
  .description('fill an empty database with sample items')
  .requiredOption('--items <count>', 'how many', itemCount)
  .action(async ({ items }) => (await maintenance()).seedItems(items));
program
  .command('code <email-or-phone>')
  .description('print a one-time code for a member who cannot be sent one')
  .action(async (contact) => (await maintenance()).giveCode(contact));
const agent = program
  .command('agent')
  .description('manage lender services agents');
agent
  .command('list')
  .description('print each agent’s address')
  .action(async () => (await maintenance()).listAgents());
agent
  .command('remove <email>')
  .description('make an agent an ordinary member, and sign them out')
  .action(async (email) => (await maintenance()).removeAgent(email));
agent
  .command('add <email>')
  .description(
    'create an agent; the password is asked for, or read from AGENT_PASSWORD',
  )
  .action(async (email) => (await maintenance()).addAgent(email));
program
  .command('backup <file>')
  .description('write the database and photos to one file')
  .action(async (file) => (await maintenance()).backUp(file));
program
  .command('restore <file>')
  .description('load a backup into an empty database')
  .action(async (file) => (await maintenance()).restore(file));

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call, such as a folder that cannot be written, explains itself.
  console.error(
    error instanceof OperatorError || error.syscall ? error.message : error,
  );
  process.exit(1);
}
