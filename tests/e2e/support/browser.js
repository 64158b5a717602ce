import { execSync } from 'node:child_process';

export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  permissions: ['clipboard-read', 'clipboard-write'],
};
