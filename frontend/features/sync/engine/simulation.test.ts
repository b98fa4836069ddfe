import { SeededRandom } from '@/dev/testing/simulation/SeededRandom';
import { Simulation, type OperationWeights } from '@/dev/testing/simulation/Simulation';
import type { Course } from '@/domain/course/types';

import { extractCourse } from './recordTransitions';

const DEFAULT_WEIGHTS: OperationWeights = {
  createCourse: 3,
  editCourse: 100,
  deleteCourse: 10,
  restoreCourse: 25,
  resolveConflicts: 8,
  advanceTime: 50,
  completeWrite: 70,
  deliverMessage: 90,
  runSeveralSteps: 90,
  dropMessage: 20,
  delayMessagePastTimeout: 15,
  expireAccessTokens: 2,
  restartApp: 10,
};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function runSimulation(
  seed: number,
  deviceCount: number,
  operationCount: number,
  weights: OperationWeights = {},
): Promise<Simulation> {
  const random = new SeededRandom(seed);
  jest.spyOn(Math, 'random').mockImplementation(() => random.generateFraction());
  const simulation = new Simulation(random);
  await simulation.addDevices(deviceCount);
  await simulation.runOperations(operationCount, { ...DEFAULT_WEIGHTS, ...weights });
  await simulation.runUntilIdle();
  return simulation;
}

function sortById(courses: Course[]): Course[] {
  return [...courses].sort((first, second) => (first.id < second.id ? -1 : 1));
}

function expectConvergenceWithoutLoss(simulation: Simulation): void {
  expect(simulation.findLostEditIds()).toEqual([]);
  const serverCourses = sortById(simulation.getServerCourses().map(extractCourse));
  for (const { library } of simulation.devices) {
    const records = library.store.getRecords();
    expect(records.filter((record) => record.syncState !== 'synced')).toEqual([]);
    expect(sortById(records.map((record) => record.course))).toEqual(serverCourses);
  }
}

test('three clients lose no edit and converge over 10,000 operations', async () => {
  const simulation = await runSimulation(1, 3, 10_000);

  expectConvergenceWithoutLoss(simulation);
  // The run is only meaningful if it reached each kind of event often.
  expect(Math.min(...Object.values(simulation.counts))).toBeGreaterThan(50);
});

test('a single client never conflicts with itself over 10,000 operations', async () => {
  const simulation = await runSimulation(2, 1, 10_000);

  expectConvergenceWithoutLoss(simulation);
  expect(simulation.counts).toMatchObject({ mine: 0, server: 0 });
});

test('a single client has no conflict when backups are restored', async () => {
  const simulation = await runSimulation(3, 1, 3_000, { createBackup: 4, restoreBackup: 3 });

  expectConvergenceWithoutLoss(simulation);
  expect(simulation.counts).toMatchObject({ mine: 0, server: 0 });
});

test.each([4, 5, 6])(
  'three clients lose no edit with full storage and restored backups (seed %i)',
  async (seed) => {
    const weights = { setStorageFull: 10, createBackup: 4, restoreBackup: 2 };

    expectConvergenceWithoutLoss(await runSimulation(seed, 3, 2_000, weights));
  },
);
