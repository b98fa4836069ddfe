import { startApi } from './support/backend';
import { assertPortIsFree, findLanHost } from './support/network';
import { FRONTEND_DIRECTORY } from './support/paths';
import { startProcess } from './support/processes';
import { runScript } from './support/runScript';

/** The port that `frontend/config/api.ts` calls in development. */
const API_PORT = 8000;
const EXPO_PORT = 8081;

runScript(async (expoArguments) => {
  await Promise.all([assertPortIsFree(API_PORT), assertPortIsFree(EXPO_PORT)]);

  const api = await startApi(API_PORT, [], {
    env: { PUBLIC_BASE_URL: process.env.PUBLIC_BASE_URL || `http://${findLanHost()}:${EXPO_PORT}` },
    // Expo alone reads the keyboard.
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const expo = startProcess(
    'expo',
    ['start', '--dev-client', '--port', String(EXPO_PORT), ...expoArguments],
    { cwd: FRONTEND_DIRECTORY },
  );

  try {
    process.exitCode = (await Promise.race([api.exit, expo.exit])) ?? 0;
  } finally {
    await Promise.allSettled([api.stop(), expo.stop()]);
  }
});
