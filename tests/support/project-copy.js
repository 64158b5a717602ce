import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const NATIVE_INPUTS = [
  'api/billing',
  'api/device',
  'app.config.js',
  'app.json',
  'assets/icons',
  'assets/shortcuts',
  'firebase.json',
  'package.json',
  'react-native.config.js',
  'scripts/config',
];

/** A scratch copy of what the native projects are made from, since `expo prebuild` writes into its project. */
export function copyProject() {
  const root = mkdtempSync(join(tmpdir(), 'rhyme-search-'));
  for (const path of NATIVE_INPUTS) cpSync(path, join(root, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));

  async function run(program, args, env) {
    const cleanEnv = { PATH: process.env.PATH, HOME: root, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const options = { cwd: root, env: { ...cleanEnv, ...env }, maxBuffer: 1e8 };
    return (await promisify(execFile)(join(root, 'node_modules/.bin', program), args, options)).stdout;
  }

  return {
    root,
    run,
    write: (path, text) => writeFileSync(join(root, path), text),
    remove: () => rmSync(root, { recursive: true }),
  };
}
