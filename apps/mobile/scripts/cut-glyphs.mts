// Cuts the icons that the app uses out of a font of 7,000. Names given as arguments are added to them.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import used from '../assets/glyphs.json';

const SOURCE = 'node_modules/@mdi/font';

const list = await readFile(`${SOURCE}/scss/_variables.scss`, 'utf8');
const codes = new Map(Array.from(list.matchAll(/"([\w-]+)": (F\w{4})/g), ([, name, code]) => [name, code]));
const glyphs = [...Object.keys(used), ...process.argv.slice(2)].sort().map((name) => {
  const code = codes.get(name);
  if (!code) throw new Error(`Material Design Icons has no "${name}".`);
  return [name, parseInt(code, 16)] as const;
});

const font = await readFile(`${SOURCE}/fonts/materialdesignicons-webfont.ttf`);
const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
await writeFile('assets/glyphs.ttf', await subsetFont(font, characters, { targetFormat: 'sfnt' }));
await writeFile('assets/glyphs.json', `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
