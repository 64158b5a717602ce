// Packs the command line into a few files, since Node takes longer to load its 90 modules than to search.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

const [root = '.'] = process.argv.slice(2);
// It is as deep as scripts/, so the lexicon is found by the same relative path.
const outdir = join(root, 'bundle');

rmSync(outdir, { recursive: true, force: true });
buildSync({
  entryPoints: ['scripts/search/main.js'],
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  packages: 'external',
});
