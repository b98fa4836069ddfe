import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FRONTEND_DIRECTORY } from './support/paths';
import { runCommand } from './support/processes';
import { runScript } from './support/runScript';

const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dist/bundles');

const DEVELOPMENT_MODULE_PATTERN = /^\/(frontend\/)?dev\/|^\/(backend|e2e)\/|\.test\.tsx?$/;

/** Matches the demo account of `backend/dev` and the accounts of the tests. */
const TEST_LOGIN_PATTERN = /@pawcours\.test|demo-password/;

const OTHER_PLATFORM_MODULE_PATTERNS = {
  ios: /\/frontend\/platform\/browser\//,
  android: /\/frontend\/platform\/browser\//,
  web: /\/frontend\/platform\/native\/|\/html2canvas\//,
};

function readBundleFiles(platform: string, extension: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

function checkBundle(platform: string, otherPlatformPattern: RegExp): void {
  const modulePaths = readBundleFiles(platform, '.map').flatMap(
    (sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources,
  );
  if (!modulePaths.includes('/frontend/app/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /frontend/app/App.tsx`);
  }

  const violations = [
    ...modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    ...modulePaths.filter((modulePath) => otherPlatformPattern.test(modulePath)),
    ...readBundleFiles(platform, '.js').flatMap((code) => code.match(TEST_LOGIN_PATTERN) ?? []),
  ];
  if (violations.length > 0) {
    throw new Error(`The ${platform} bundle must not contain: ${violations.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, no development code, no test login`);
}

runScript(async () => {
  // Hermes bytecode cannot be searched as text, and its compiler does not run on Arm Linux.
  await runCommand(
    'expo',
    [
      'export',
      '--platform',
      'all',
      '--no-bytecode',
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      cwd: FRONTEND_DIRECTORY,
      env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.example.com' },
    },
  );
  for (const [platform, pattern] of Object.entries(OTHER_PLATFORM_MODULE_PATTERNS)) {
    checkBundle(platform, pattern);
  }
});
