import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const CHECKOUT = fileURLToPath(new URL('../../..', import.meta.url));

const LACKING = [
  'list.toSorted()',
  'list.toReversed()',
  'list.toSpliced(0, 1)',
  'list.with(0, 1)',
  'Object.groupBy(list, String)',
  'Map.groupBy(list, String)',
  'Iterator.from(list)',
  'new Set(list).values().map(String)',
  'new Map(list).keys().toArray()',
  'list.entries().take(2)',
  'String(list).matchAll(/a/g).find(Boolean)',
  'crypto.randomUUID()',
  'globalThis.crypto.randomUUID()',
  'new Intl.PluralRules()',
  'new Intl.RelativeTimeFormat()',
  'new Intl.Segmenter()',
];
const PRESENT = [
  '[...list].sort()',
  'Object.values(list).map(String)',
  '[...new Set(list).values()].map(String)',
  'new Map(list).keys().next()',
  'new Intl.NumberFormat()',
];

/** The expressions that ESLint refuses in a file at `path`, with `reason` in its message. */
async function refusedIn(path, reason, expressions) {
  const report = await new Promise((resolve) => {
    execFile(
      'node_modules/.bin/eslint',
      ['--format', 'json', '--stdin', '--stdin-filename', path],
      { cwd: CHECKOUT },
      (_, stdout) => resolve(stdout),
    ).stdin.end(expressions.join(';\n'));
  });
  return JSON.parse(report)[0]
    .messages.filter(({ message }) => message.includes(reason))
    .map(({ line }) => expressions[line - 1]);
}

test.each([
  'rules/src/sample.js',
  'mobile/App.js',
  'mobile/src/services/sample.js',
  'mobile/src/theme/sample.js',
])('ESLint refuses what Hermes lacks, and no more, in %s', async (path) => {
  expect(await refusedIn(path, 'Hermes', [...LACKING, ...PRESENT])).toEqual(
    LACKING,
  );
});

test.each([
  ['api', ['../store/session', '../services/payments'], '../utils/ids'],
  ['hooks', ['../components/ui/Text', '../navigation'], '../store/session'],
  ['screens/FeedScreen', ['../SearchScreen'], '../../components/ui/Text'],
  ['components/ui', ['../form/Field'], './Text'],
  ['services/photos', ['../listing/publish'], '../navigator'],
])(
  'ESLint refuses an import that runs the wrong way from the app’s %s',
  async (folder, wrong, right) => {
    const importOf = (path) => `import '${path}'`;
    expect(
      await refusedIn(
        `mobile/src/${folder}/sample.js`,
        'Imports run one way',
        [...wrong, right].map(importOf),
      ),
    ).toEqual(wrong.map(importOf));
  },
);

test('ESLint refuses a fixed inline style, and allows a computed one', async () => {
  const fixed = [
    '<View style={{ margin: 8 }} />',
    '<View style={{ margin: -8 }} />',
    '<View style={{ margin: GUTTER }} />',
    '<View style={{ top, borderRadius: RADIUS.card }} />',
    '<View contentStyle={[styles.row, wide && { flex: 1 }]} />',
  ];
  const computed = '<View style={[styles.row, { top: top + 12, width }]} />';
  expect(
    await refusedIn(
      'mobile/src/screens/FeedScreen/sample.js',
      'A fixed style',
      [...fixed, computed],
    ),
  ).toEqual(fixed);
});

test('on the server, ESLint refuses an import that runs the wrong way, and a statement in a service', async () => {
  const wrong = [
    "import '../bookings/authorizing.js'",
    "database.all('SELECT 1')",
    'database.client.item.count()',
  ];
  const right = ["import '../common/clock.js'", 'database.transaction(String)'];
  const refusedFor = (reason) =>
    refusedIn('backend/src/items/sample.service.js', reason, [
      ...wrong,
      ...right,
    ]);
  const refused = await Promise.all(
    ['Imports run one way', 'queries file'].map(refusedFor),
  );
  expect(refused.flat()).toEqual(wrong);
});
