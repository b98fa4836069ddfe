import type { ServerCourse } from '@/api/types';
import type { Course } from '@/domain/course/types';
import type { CourseRecord } from '@/features/courses/store/courseRecord';

import type { InMemoryServices } from '../createInMemoryServices';
import { InMemoryApiServer } from '../InMemoryApiServer';
import { createCourseFixture } from './courseFixtures';
import { interceptRequests, type RequestControls } from './interceptRequests';
import { createSignedInServices, startLibrary, type RunningLibrary } from './startLibrary';

export const SYNCED_COURSE = createCourseFixture();

/** One running device that has synced SYNCED_COURSE. It runs on Jest's fake timers until `dispose`. */
export class SyncFixture {
  readonly userId: string;
  readonly network: RequestControls;
  library!: RunningLibrary;

  private constructor(
    readonly server: InMemoryApiServer,
    readonly services: InMemoryServices,
  ) {
    this.userId = server.seedUser().id;
    this.network = interceptRequests(services.server);
  }

  static async create(): Promise<SyncFixture> {
    jest.useFakeTimers();
    const server = new InMemoryApiServer();
    const fixture = new SyncFixture(server, await createSignedInServices(server));
    server.seedCourses(fixture.userId, [SYNCED_COURSE]);
    await fixture.startApp();
    return fixture;
  }

  dispose(): void {
    this.library.stop();
    jest.useRealTimers();
  }

  async startApp(): Promise<void> {
    this.library = await startLibrary(this.services);
    await jest.advanceTimersByTimeAsync(0);
  }

  async restartApp(): Promise<void> {
    await this.library.store.waitForWrites();
    this.library.stop();
    await this.startApp();
  }

  async syncNow(): Promise<void> {
    await this.library.sync.syncNow();
    await jest.advanceTimersByTimeAsync(0);
  }

  getRecord(courseId = SYNCED_COURSE.id): CourseRecord {
    const record = this.library.store.getRecord(courseId);
    if (!record) throw new Error(`no record has courseId ${courseId}`);
    return record;
  }

  getServerCourses(): ServerCourse[] {
    return this.server.getCourses(this.userId);
  }

  editLocally(changes: Partial<Course>): Course {
    return this.library.store.saveCourse({ ...SYNCED_COURSE, ...changes });
  }

  /** Writes as another device, and lets this device react to the WebSocket event. */
  async editRemotely(changes: Partial<Course>): Promise<void> {
    this.server.seedCourses(this.userId, [{ ...SYNCED_COURSE, ...changes }]);
    await jest.advanceTimersByTimeAsync(0);
  }
}
