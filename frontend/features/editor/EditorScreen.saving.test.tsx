import { act, screen, waitFor } from '@testing-library/react-native';

import { dragCanvas } from '@/dev/testing/canvasGestures';
import { createNumberedCourse } from '@/dev/testing/courseFixtures';
import { flushUpdates } from '@/dev/testing/renderApp';
import { renderEditor } from '@/dev/testing/renderEditor';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { addNumberSet } from '@/domain/numbering/numberSets';

const COURSE = createNumberedCourse([{ x: 5 }, { x: 15 }]);
const REMOTE_COURSE = createNumberedCourse([{ x: 5 }, { x: 35 }]);

/** Lengthens the dog path from 10 m to 20 m. */
async function moveSecondJump(): Promise<void> {
  await dragCanvas({ x: 15, y: 10 }, { x: 25, y: 10 });
  await flushUpdates();
}

test('undo still works after the edit has been uploaded', async () => {
  const { server, user } = await renderEditor(COURSE);
  await moveSecondJump();
  await waitFor(() => expect(server.getCourses(user.id)[0].obstacles[1].x).toBe(25));
  await flushUpdates();

  await pressControl('Undo');

  expect(screen.getByText('10.0 m')).toBeOnTheScreen();
});

test('a change from another device is shown and clears undo', async () => {
  const { server, user } = await renderEditor(COURSE);
  await moveSecondJump();
  await waitFor(() => expect(server.getCourses(user.id)[0].version).toBe(2));

  await act(async () => server.seedCourses(user.id, [REMOTE_COURSE]));

  expect(await screen.findByText('30.0 m')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('undo keeps a title that was changed on the Properties screen', async () => {
  await renderEditor(COURSE);
  await moveSecondJump();
  await pressControl('Course menu');
  await pressControl('Properties');
  await fillField('Title', 'Final');
  await pressControl('Save');

  await pressControl('Undo');

  expect(screen.getByText('10.0 m')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Final' })).toBeOnTheScreen();
});

test('switching set and hiding a path leave the course synced', async () => {
  const { services } = await renderEditor(addNumberSet(COURSE));
  await act(async () => services.setOnline(false));

  await pressControl('Set 1', 'tab');
  await pressControl('Paths', 'tab');
  await pressControl('Show');
  await pressControl('Show the dog path', 'switch');
  await pressControl('Back');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('a conflict is reported while the local edit stays on screen', async () => {
  const { services, server, user } = await renderEditor(COURSE);
  await act(async () => services.setOnline(false));
  await moveSecondJump();
  server.seedCourses(user.id, [REMOTE_COURSE]);

  await act(async () => services.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Resolve' })).toBeOnTheScreen();
  expect(screen.getByText('20.0 m')).toBeOnTheScreen();
});

test('a course that is deleted on another device closes', async () => {
  const { server, user } = await renderEditor(COURSE);

  await act(async () =>
    server.seedCourses(user.id, [{ ...COURSE, deletedAt: '2027-01-01T00:00:00.000Z' }]),
  );

  expect(await screen.findByText('Course not found')).toBeOnTheScreen();
});

test('a failed write is shown until a retry succeeds', async () => {
  const { services } = await renderEditor(COURSE);
  services.setStorageFull(true);
  await moveSecondJump();
  expect(await screen.findByText('Not saved · 40 × 24 m')).toBeOnTheScreen();

  services.setStorageFull(false);
  await pressControl('Try again');

  expect(await screen.findByText('40 × 24 m · Saved')).toBeOnTheScreen();
});
