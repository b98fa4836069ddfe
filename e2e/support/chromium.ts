import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const commandPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => COMMAND_NAMES.map((name) => path.join(directory, name)));
  const executablePath = [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Selects the installed browser, so that Playwright never has to download one. */
export function getLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH || findChromium(), args: ['--disable-gpu'] };
}
