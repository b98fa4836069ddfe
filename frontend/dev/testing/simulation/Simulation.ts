import type { ServerCourse } from '@/api/types';
import type { Course } from '@/domain/course/types';
import { resolveConflict } from '@/features/sync/engine/resolveConflict';

import { InMemoryApiServer } from '../../InMemoryApiServer';
import { createCourseFixture, createObstacleFixture } from '../courseFixtures';
import { flushPromises } from '../flushPromises';
import { createSignedInServices } from '../startLibrary';
import type { SeededRandom } from './SeededRandom';
import { SimulatedDevice } from './SimulatedDevice';

const START_TIME_MS = Date.UTC(2027, 0, 1);
const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [400 * DAY_MS, -3 * DAY_MS, 90_000];
/** Operations go to the newest few courses, so that devices often change the same one. */
const ACTIVE_COURSE_COUNT = 6;
const CONVERGENCE_ROUND_COUNT = 5;

type Operation = (device: SimulatedDevice) => void | Promise<void>;

export type OperationWeights = Partial<Record<keyof Simulation['operations'], number>>;

/** Each edit adds one obstacle with a unique id, so a course lists the edits that it contains. */
function listEditIds(courses: Course[]): string[] {
  return courses.flatMap((course) => course.obstacles.map((obstacle) => obstacle.id));
}

/** Applies random operations to the devices of one account. It needs fake timers but a real setImmediate. */
export class Simulation {
  readonly devices: SimulatedDevice[] = [];
  readonly counts = { edits: 0, restarts: 0, lostMessages: 0, mine: 0, server: 0 };
  private readonly server = new InMemoryApiServer();
  private readonly userId = this.server.seedUser().id;
  private readonly expectedEditIds = new Set<string>();
  private readonly deletedEditIds = new Set<string>();
  private readonly editIdsSinceStart = new Map<SimulatedDevice, string[]>();
  private restoreLastBackup = this.server.createBackup(this.userId);

  constructor(private readonly random: SeededRandom) {}

  readonly operations = {
    createCourse: (device): void =>
      this.addEdit(device, createCourseFixture({ id: device.services.createId() })),
    editCourse: (device): void => {
      const course = this.pickCourse(device);
      if (course && !course.deletedAt) this.addEdit(device, course);
    },
    deleteCourse: (device): void => {
      const course = this.pickCourse(device);
      if (!course || course.deletedAt) return;
      for (const editId of listEditIds([course])) this.deletedEditIds.add(editId);
      device.library.store.deleteCourse(course.id);
    },
    restoreCourse: (device): void => {
      const course = this.pickCourse(device);
      if (course?.deletedAt) device.library.store.restoreCourse(course.id);
    },
    resolveConflicts: ({ library: { store } }): void => {
      for (const { course, syncState } of store.getRecords()) {
        if (syncState !== 'conflict') continue;
        const choice = this.random.generateBoolean(0.5) ? 'mine' : 'server';
        this.counts[choice] += 1;
        resolveConflict(store, course.id, choice, '(conflict copy)').catch(() => undefined);
      }
    },
    advanceTime: (): void => jest.advanceTimersByTime(this.random.generateIndex(5000)),
    completeWrite: (device): void => device.storageWrites.shift()?.(),
    deliverMessage: (device): Promise<void> => this.deliverMessage(device),
    runSeveralSteps: (device): Promise<void> =>
      this.runSteps(device, this.random.generateIndex(30)),
    dropMessage: ({ messages }): void => {
      const [message] = messages.splice(this.random.generateIndex(messages.length), 1);
      if (message) this.counts.lostMessages += 1;
      message?.timeOut();
    },
    delayMessagePastTimeout: ({ messages }): void => this.random.pickItem(messages)?.timeOut(),
    expireAccessTokens: (): void => this.server.expireAccessTokens(),
    restartApp: (device): Promise<void> => this.restartDevice(device),
    setStorageFull: ({ services }): void =>
      services.setStorageFull(this.random.generateBoolean(0.25)),
    createBackup: (): void => {
      this.restoreLastBackup = this.server.createBackup(this.userId);
    },
    restoreBackup: (): void => {
      // The server is stopped during a restore, which ends every connection.
      for (const { messages } of this.devices)
        messages.splice(0).forEach(({ timeOut }) => timeOut());
      this.restoreLastBackup();
    },
  } satisfies Record<string, Operation>;

  async addDevices(deviceCount: number): Promise<void> {
    for (const clockSkewMs of CLOCK_SKEWS_MS.slice(0, deviceCount)) {
      const device = new SimulatedDevice(await createSignedInServices(this.server), clockSkewMs);
      await this.restartDevice(device);
      this.devices.push(device);
    }
  }

  async runOperations(operationCount: number, weights: OperationWeights): Promise<void> {
    const operations = Object.entries(weights).flatMap(([name, weight]) =>
      Array<Operation>(weight).fill(this.operations[name as keyof OperationWeights]),
    );
    for (let index = 0; index < operationCount; index += 1) {
      const device = this.random.pickItem(this.devices)!;
      const operation = this.random.pickItem(operations)!;
      await this.runWithClockOffset(device.clockSkewMs, () => operation(device));
    }
  }

  /** Ends all faults, resolves every conflict, and lets the devices sync by their own triggers. */
  async runUntilIdle(): Promise<void> {
    for (let round = 0; round < CONVERGENCE_ROUND_COUNT; round += 1) {
      for (const device of this.devices) {
        device.services.setStorageFull(false);
        this.operations.resolveConflicts(device);
        await this.runSteps(device, Infinity);
        await jest.advanceTimersByTimeAsync(60_000);
        await this.runSteps(device, Infinity);
      }
    }
  }

  getServerCourses(): ServerCourse[] {
    return this.server.getCourses(this.userId);
  }

  /** An edit may end in a deleted course only if a user deleted a version that contained it. */
  findLostEditIds(): string[] {
    const courses = this.getServerCourses();
    const storedIds = new Set(listEditIds(courses));
    const visibleIds = new Set(listEditIds(courses.filter((course) => !course.deletedAt)));
    return [...this.expectedEditIds].filter(
      (editId) => !(this.deletedEditIds.has(editId) ? storedIds : visibleIds).has(editId),
    );
  }

  private pickCourse({ library }: SimulatedDevice): Course | undefined {
    const courseIds = library.store.getRecords().map(({ course }) => course.id);
    const courseId = this.random.pickItem(courseIds.sort().slice(-ACTIVE_COURSE_COUNT));
    return courseId === undefined ? undefined : library.store.getRecord(courseId)?.course;
  }

  private addEdit(device: SimulatedDevice, course: Course): void {
    const obstacle = createObstacleFixture({ id: device.services.createId() });
    device.library.store.saveCourse({ ...course, obstacles: [...course.obstacles, obstacle] });
    this.counts.edits += 1;
    this.expectedEditIds.add(obstacle.id);
    this.editIdsSinceStart.get(device)?.push(obstacle.id);
  }

  /** A killed app cannot keep an edit whose write was still running or was reported as failed. */
  private async restartDevice(device: SimulatedDevice): Promise<void> {
    const editIds = this.editIdsSinceStart.get(device) ?? [];
    if (editIds.length > 0 && device.hasUnfinishedWrites()) {
      const storedText = [...device.services.storedItems.values()].join();
      for (const editId of editIds) {
        if (!storedText.includes(editId)) this.expectedEditIds.delete(editId);
      }
    }
    this.editIdsSinceStart.set(device, []);
    this.counts.restarts += 1;
    await device.restart();
  }

  private async deliverMessage({ messages, clockSkewMs }: SimulatedDevice): Promise<void> {
    const [message] = messages.splice(this.random.generateIndex(messages.length), 1);
    if (!message) return;
    await this.runWithClockOffset(
      message.direction === 'request' ? 0 : clockSkewMs,
      message.deliver,
    );
  }

  private async runSteps(device: SimulatedDevice, maxStepCount: number): Promise<void> {
    for (let stepCount = 0; stepCount < maxStepCount; stepCount += 1) {
      const write = device.storageWrites.shift();
      if (write) await this.runWithClockOffset(device.clockSkewMs, write);
      else if (device.messages.length > 0) await this.deliverMessage(device);
      else return;
    }
  }

  /** Runs `step`, and every promise callback that follows from it, on an offset clock. */
  private async runWithClockOffset(
    offsetMs: number,
    step: () => void | Promise<void>,
  ): Promise<void> {
    jest.setSystemTime(START_TIME_MS + Math.floor(performance.now()) + offsetMs);
    await step();
    await flushPromises();
  }
}
