const { mkdir, readdir, readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const subsetFont = require('subset-font');
const { FONT, GLYPHS } = require('./ionicons');

const SOURCES = join(__dirname, '../src');
const OUT = join(__dirname, '../generated');
const ICON_SET = join(OUT, 'Ionicons.js');

/** Every string in the app that names an icon. A few are there for another reason, at 200 bytes each. */
async function glyphsInUse() {
  const files = await readdir(SOURCES, { recursive: true });
  const sources = await Promise.all(
    files
      .filter((file) => file.endsWith('.js'))
      .map((file) => readFile(join(SOURCES, file), 'utf8')),
  );
  const strings = new Set(sources.join().match(/(?<=['"])[\w-]+(?=['"])/g));
  return Object.fromEntries(
    Object.entries(GLYPHS).filter(([name]) => strings.has(name)),
  );
}

// Another build may be reading the file.
async function writeIfChanged(path, content) {
  const present = await readFile(path).catch(() => null);
  if (!present?.equals(Buffer.from(content))) await writeFile(path, content);
}

/** Writes `ICON_SET`, which is Ionicons with only the icons in use. */
async function writeIconSet() {
  const glyphs = await glyphsInUse();
  const font = await subsetFont(
    await readFile(FONT),
    String.fromCodePoint(...Object.values(glyphs)),
  );
  await mkdir(OUT, { recursive: true });
  await writeIfChanged(join(OUT, 'Ionicons.ttf'), font);
  await writeIfChanged(
    ICON_SET,
    `import createIconSet from '@expo/vector-icons/createIconSet';
import font from './Ionicons.ttf';

export default createIconSet(${JSON.stringify(glyphs)}, 'ionicons', font);
`,
  );
}

module.exports = { ICON_SET, writeIconSet };
