import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@nearlend/rules/time';
import { Category } from '@nearlend/rules/vocabulary';
import countBy from 'lodash/countBy.js';
import {
  LONDON,
  newLender,
  newMember,
  publish,
} from '../../testing/factories.js';
import { mustRun } from '../../testing/server-process.js';
import { waitFor } from '../../testing/wait-for.js';
import { readVocabularyFiles } from '../src/search/vocabulary-files.js';
import { loadVocabulary } from '../src/search/vocabulary.js';
import {
  newInstallation,
  preloading,
  runServer,
  temporaryFolder,
} from './support/installation.js';
import { stock } from './support/search-shelf.js';
import { startServer } from './support/test-server.js';

const OWN_WORDS = `tools:
  drill:
    names: Bohrmaschine, 电钻
  Gerüst:
    names: [Baugerüst, Rollgerüst]
    jobs: Fassade streichen
`;

function fileOf(contents) {
  const file = join(temporaryFolder(), 'words.yaml');
  writeFileSync(file, contents);
  return file;
}

test('the vocabulary has 1,500 things, each once, across every category', () => {
  const entries = readVocabularyFiles();
  expect(entries.length).toBeGreaterThanOrEqual(1500);
  expect(
    Object.entries(countBy(entries, 'name')).filter(([, count]) => count > 1),
  ).toEqual([]);
  for (const category of Object.values(Category))
    expect(countBy(entries, 'category')[category]).toBeGreaterThan(100);
});

test('an operator’s file adds names and things, also as Windows saves it', async () => {
  const VOCABULARY_FILE = fileOf(`\ufeff${OWN_WORDS.replaceAll('\n', '\r\n')}`);
  const lender = await newLender(await startServer({ VOCABULARY_FILE }));
  const shelf = await stock(lender, [
    'Hammer drill',
    '博世电钻套装',
    'Rollgerüst',
  ]);
  expect(await shelf.nearest('bohrmaschine')).toEqual([
    'Hammer drill',
    '博世电钻套装',
  ]);
  expect(await shelf.nearest('电钻')).toEqual(['Hammer drill', '博世电钻套装']);
  expect(await shelf.nearest('Fassade streichen')).toEqual(['Rollgerüst']);
  expect(
    await lender.get('/api/category-suggestion', { title: 'Baugerust' }),
  ).toEqual({ category: 'tools' });
});

test.each([
  ['is not UTF-8', Buffer.from(OWN_WORDS, 'latin1'), /UTF-8/],
  ['has a tab', 'tools:\n\tdrill:\n', /\(2:1\)/],
  ['has an unknown category', 'pets:\n  dog:\n', /"pets".*one of tools/],
  [
    'has an unknown field',
    'tools:\n  drill:\n    name: x\n',
    /"name" in "drill"/,
  ],
  [
    'has an unknown kind',
    'tools:\n  awl:\n    kind: spike thing\n',
    /"spike thing"/,
  ],
  ['lists things without colons', 'tools: drill, saw\n', /"tools" must hold/],
])('a file that %s is refused with the cause', (_, contents, cause) => {
  expect(() => loadVocabulary({ vocabularyFile: fileOf(contents) })).toThrow(
    cause,
  );
});

test('no word of a deleted item is left in the index', async () => {
  const server = await startServer();
  const lender = await newLender(server);
  const { id } = await publish(lender, {
    description: 'Ask for the sample lender',
  });
  await lender.patch(`/api/items/${id}`, {
    title: 'Lender’s ladder',
    lat: 0,
    lng: 0,
  });
  await lender.call('DELETE', `/api/items/${id}`);
  expect(
    (await server.database.prepared('SELECT word FROM known_words')).rows,
  ).toEqual([]);
});

test('after a change of vocabulary every item is found by it, even if the rebuild is killed', async () => {
  const env = await newInstallation();
  await mustRun(['seed', '--items', 1200], env);
  env.VOCABULARY_FILE = fileOf('other:\n  sample item:\n    names: Muster\n');
  const hasLogged = (server, text) =>
    server.log.some((line) => line.includes(text));

  const killed = await runServer({
    ...env,
    ...preloading('stops-when-ready.js'),
  });
  await waitFor(() => hasLogged(killed, 'Rebuilding the search index'));
  await killed.stop('SIGKILL');
  expect(hasLogged(killed, 'up to date')).toBe(false);

  const server = await runServer(env);
  await waitFor(() => hasLogged(server, 'up to date'), 5 * MINUTE);
  const member = await newMember(server);
  const all = await member.getAll('/api/items', { ...LONDON, limit: 50 });
  expect(all.length).toBeGreaterThan(100);
  expect(
    await member.getAll('/api/items', { ...LONDON, limit: 50, q: 'muster' }),
  ).toEqual(all);
});
