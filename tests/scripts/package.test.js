import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { posix } from 'node:path';

const { bin, dependencies, scripts } = JSON.parse(readFileSync('package.json', 'utf8'));

const IMPORT = /(?:^(?:import|export|\}).*\bfrom |^import |\bimport\()['"]([^'"]+)['"]/gm;

/** The files and packages that `entry` can load, lazily or not. */
function followImports(entry) {
  const files = new Set([entry]);
  const packages = new Set();
  for (const file of files) {
    for (const [, name] of readFileSync(file, 'utf8').matchAll(IMPORT)) {
      if (name.startsWith('.')) files.add(posix.join(posix.dirname(file), name));
      else if (!name.startsWith('node:')) packages.add(/^(@[^/]+\/)?[^/]+/.exec(name)[0]);
    }
  }
  return { files: [...files], packages: [...packages] };
}

const loaded = followImports(bin['rhyme-search']);

test('the package holds every file that the command loads, and the lexicon with its licence notices', () => {
  const [{ files }] = JSON.parse(execSync('npm pack --dry-run --json --ignore-scripts', { stdio: 'pipe' }));
  const packed = files.map(({ path }) => path);
  const lexicon = ['words.bin', 'us.bin', 'gb.bin', 'definitions.bin', 'notices.json'].map(
    (name) => `assets/lexicon/${name}`,
  );

  expect(loaded.files).toEqual(expect.arrayContaining(['bundle/main.js', expect.stringMatching(/^bundle\/online/)]));
  expect([...loaded.files, ...lexicon].filter((file) => !packed.includes(file))).toEqual([]);
});

test('the command loads no package that an install leaves out', () => {
  expect(loaded.packages).toContain('axios');
  expect(loaded.packages.filter((name) => !(name in dependencies))).toEqual([]);
});

test('an install from git, and EAS, build the lexicon and the command', () => {
  expect(scripts.prepare).toBe(scripts.lexicon);
  expect(scripts.prepare).toContain(scripts.bundle);
});
