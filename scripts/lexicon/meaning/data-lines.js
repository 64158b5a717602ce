import { readFileSync } from 'node:fs';

/** The lines of a file in data/, without its blank lines and comments. */
export const readDataLines = (name) =>
  readFileSync(new URL(`data/${name}`, import.meta.url), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith('#'));
