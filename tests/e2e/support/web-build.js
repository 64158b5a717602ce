import { execSync } from 'node:child_process';
import sirv from 'sirv';
import { standInEnv, startStandIn } from '../../support/stand-in/index.js';

const FOLDER = 'build/e2e';

/** Exports the web app with the test store, and with every provider on whichever server serves the page. */
export default function buildWeb() {
  if (process.env.REUSE_BUILD) return;
  execSync(`npx expo export -p web --output-dir ${FOLDER}`, {
    env: { ...process.env, ...standInEnv(''), EXPO_PUBLIC_STORE: 'test', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves that build and the stand-in on a port of their own, which also gives the app empty storage. */
export const serveWeb = () => startStandIn({ fallback: sirv(FOLDER, { single: true, etag: true }) });
