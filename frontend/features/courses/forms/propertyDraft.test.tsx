import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '@/dev/InMemoryApiServer';
import { createCourseFixture, createObstacleFixture } from '@/dev/testing/courseFixtures';
import { flushUpdates, renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { fillField, pressControl, signIn } from '@/dev/testing/userActions';
import type { Course } from '@/domain/course/types';

const COURSE = createCourseFixture({ width: 40, length: 24 });
const PATH = `/course/${COURSE.id}/properties`;

let app: RenderedApp;

beforeEach(async () => {
  app = await renderApp({ courses: [COURSE], path: PATH });
});

async function editRemotely(changes: Partial<Course>): Promise<void> {
  app.server.seedCourses(app.user.id, [{ ...COURSE, ...changes }]);
  await flushUpdates();
}

async function expectServerCourse(expectedFields: object): Promise<void> {
  await waitFor(() => expect(app.server.getCourses(app.user.id)).toMatchObject([expectedFields]));
}

async function openProperties(): Promise<void> {
  await pressControl('Actions for Spring Cup');
  await pressControl('Properties');
}

describe('a version that syncs in while the form is open', () => {
  test('fills the fields that the user left alone', async () => {
    await fillField('Judge', 'Guest judge');

    await editRemotely({ club: 'Agility Nord' });

    expect(screen.getByLabelText('Club')).toHaveDisplayValue('Agility Nord');
    expect(screen.getByLabelText('Judge')).toHaveDisplayValue('Guest judge');
  });

  test('does not count as an unsaved change', async () => {
    await editRemotely({ club: 'Agility Nord' });

    await pressControl('Back');

    expect(screen.getByText('My courses')).toBeVisible();
  });

  test('keeps its label beside one that the user adds', async () => {
    await fillField('New label', 'indoor');
    await pressControl('Add label');

    await editRemotely({ labels: ['final'] });
    await pressControl('Save');

    await expectServerCourse({ labels: ['final', 'indoor'] });
  });

  test('keeps its width when the user changes the length', async () => {
    await fillField('Length (m)', '20');

    await editRemotely({ width: 45 });
    await pressControl('Save');

    await expectServerCourse({ width: 45, length: 20 });
  });

  test('does not change the unit of a typed length', async () => {
    await fillField('Length (m)', '35');

    await editRemotely({ units: 'ft' });
    await pressControl('Save');

    await expectServerCourse({ width: 40, length: 35 });
  });

  test('prevents a resize that would leave its new obstacle outside', async () => {
    await fillField('Width (m)', '30');

    await editRemotely({ obstacles: [createObstacleFixture({ x: 35 })] });
    await pressControl('Save');

    expect(screen.getByText('An obstacle would be outside. Use at least 35 m.')).toBeVisible();
  });

  test('is restored by saving if it is a deletion', async () => {
    await fillField('Judge', 'Guest judge');

    await editRemotely({ deletedAt: '2027-04-17T10:00:00.000Z' });
    await pressControl('Save');

    await expectServerCourse({ judge: 'Guest judge', deletedAt: null });
  });
});

describe('typed text', () => {
  beforeEach(() => fillField('Judge', 'Guest judge'));

  test('returns after a restart, marked as unsaved', async () => {
    screen.unmount();

    await renderApp({ ...app, path: PATH });

    expect(await screen.findByLabelText('Judge')).toHaveDisplayValue('Guest judge');
    expect(screen.getByText('Your changes to the properties are not saved yet.')).toBeVisible();
  });

  test('returns after a sign-in that expired while the discard question was open', async () => {
    await pressControl('Back');
    await act(async () => app.server.expireSignIns());

    await signIn(TEST_CREDENTIALS);
    await openProperties();

    expect(await screen.findByLabelText('Judge')).toHaveDisplayValue('Guest judge');
  });

  test('does not return after it is discarded', async () => {
    await pressControl('Back');
    await pressControl('Discard');

    await openProperties();

    expect(await screen.findByLabelText('Judge')).toHaveDisplayValue('');
  });

  test('does not cover a later edit after it is saved', async () => {
    await pressControl('Save');
    await expectServerCourse({ judge: 'Guest judge' });
    await editRemotely({ judge: 'Reserve judge' });

    await openProperties();

    expect(await screen.findByLabelText('Judge')).toHaveDisplayValue('Reserve judge');
  });
});
