import { InMemoryApiServer } from '@/dev/InMemoryApiServer';
import STORAGE_V1 from '@/dev/testing/device-storage-v1.json';
import { interceptRequests, type RequestControls } from '@/dev/testing/interceptRequests';
import {
  createSignedInServices,
  startLibrary,
  type RunningLibrary,
} from '@/dev/testing/startLibrary';

// Users' devices hold this format. If a test fails, convert the format on reading; keep the file.
describe('a device with version 1 storage', () => {
  let library: RunningLibrary;
  let network: RequestControls;

  beforeEach(async () => {
    jest.useFakeTimers();
    const services = await createSignedInServices(new InMemoryApiServer());
    services.storedItems.clear();
    for (const [key, value] of Object.entries(STORAGE_V1)) {
      services.storedItems.set(key, JSON.stringify(value));
    }
    network = interceptRequests(services.server);
    library = await startLibrary(services);
    await jest.advanceTimersByTimeAsync(0);
  });

  afterEach(() => {
    library.stop();
    jest.useRealTimers();
  });

  test('stays signed in with its preferences', () => {
    expect(library.session.state.getState()).toMatchObject({
      status: 'signedIn',
      profile: { user: { email: 'judge@example.com', units: 'ft' } },
    });
  });

  test('opens its course', () => {
    expect(library.store.getRecords()[0].course).toMatchObject({
      title: 'Übung am Dienstag',
      obstacles: [
        { kind: 'jump', x: 6, y: 5 },
        { kind: 'tunnel', length: 5, curve: 120 },
      ],
      numberSets: [{ entries: [{ obstacleId: 'a' }, { obstacleId: 'b' }] }],
      paths: [{ kind: 'handler' }],
      rules: { ruleSet: 'fciJumping' },
    });
  });

  test('uploads its pending edit from the stored base', () => {
    const [request] = network.listRequests('PUT');

    expect(JSON.parse(request.data)).toMatchObject({
      baseVersion: 2,
      baseRevisionId: 'revision-2',
      unacknowledgedRevisionIds: ['revision-3', 'revision-4'],
    });
    expect(library.store.getRecords()).toMatchObject([{ syncState: 'synced' }]);
  });

  test('pulls from its cursor', () => {
    const [request] = network.listRequests('GET /courses');

    expect(request.params.since).toBe('2027-03-01T18:00:00.000Z');
  });
});
