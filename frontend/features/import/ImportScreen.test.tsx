import { act, screen, waitFor } from '@testing-library/react-native';

import { getMapLabels, layOutMap } from '@/dev/testing/canvasGestures';
import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { createSmarterAgilityText } from '@/dev/testing/importFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { serializeCourseFile } from '@/domain/import/course-file/serializeCourseFile';

function createLibraryText(courseCount: number): string {
  return serializeCourseFile(
    Array.from({ length: courseCount }, (_, index) =>
      createCourseFixture({ title: `Course ${index}` }),
    ),
  );
}

async function previewText(text: string): Promise<void> {
  await fillField('Course text', text);
  await pressControl('Show preview');
}

test('pasted text is previewed on a map before anything is saved', async () => {
  const { services } = await renderApp({ path: '/import' });
  await services.clipboard.writeText(createSmarterAgilityText());

  await pressControl('Paste');
  await screen.findByText('Friday league');
  await layOutMap();

  expect(getMapLabels('number')).toEqual(['1', '2', '3']);
  expect([...services.storedItems.values()].join()).not.toContain('Friday league');
});

test('an imported file syncs as a new course beside its original', async () => {
  const course = createCourseFixture();
  const { services, server, user } = await renderApp({ path: '/import', courses: [course] });
  services.setPickedFile({
    name: 'cup.json',
    text: serializeCourseFile([{ ...course, title: 'Edited' }]),
  });

  await pressControl('Choose a file');
  await pressControl('Import 1 course');

  await waitFor(() =>
    expect(server.getCourses(user.id)).toMatchObject([
      { title: 'Spring Cup' },
      { title: 'Edited' },
    ]),
  );
});

test('a library imports offline and appears in the list', async () => {
  const { services } = await renderApp({ path: '/import' });
  await act(async () => services.setOnline(false));

  await previewText(createLibraryText(2));
  await pressControl('Import 2 courses');

  expect(await screen.findByRole('heading', { name: 'My courses' })).toBeOnTheScreen();
  expect(screen.getByText('Course 1')).toBeOnTheScreen();
});

test('the preview lists what was left out', async () => {
  await renderApp({ path: '/import' });

  await previewText(createSmarterAgilityText({}, { obstacles: { pool: [{}] }, lines: [{}, {}] }));

  expect(
    await screen.findByText('1 obstacle with the unknown code “pool” was left out.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 drawings, logos or figures were left out.')).toBeOnTheScreen();
  expect(
    screen.getByText('Set 1: numbers 1, 2, 3 could not be placed and were left out.'),
  ).toBeOnTheScreen();
});

test('the preview names a skipped course and its cause', async () => {
  await renderApp({ path: '/import' });

  await previewText(
    serializeCourseFile([createCourseFixture(), createCourseFixture({ title: 'Wide', width: 70 })]),
  );

  expect(
    await screen.findByText('“Wide” is left out. The value of “width” is missing or not valid.'),
  ).toBeOnTheScreen();
});

test('a course of unknown type imports only once the user has chosen the type', async () => {
  const { server, user } = await renderApp({ path: '/import' });
  await previewText(createSmarterAgilityText({}, { course_type: 'A_X' }));
  expect(await screen.findByRole('button', { name: 'Import 1 course' })).toBeDisabled();

  await pressControl('Hoopers', 'radio');
  await pressControl('Import 1 course');

  await waitFor(() => expect(server.getCourses(user.id)).toMatchObject([{ type: 'hooper' }]));
});

test('refused text is reported with its cause', async () => {
  await renderApp({ path: '/import' });

  await previewText(createSmarterAgilityText({ units: 'F' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/^The course uses the unit “F”/);
});

test('a file over 100 MB is refused with the limit', async () => {
  const { services } = await renderApp({ path: '/import' });
  services.setPickedFile({ name: 'run.mp4', text: '', byteCount: 100_000_001 });

  await pressControl('Choose a file');

  expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 100 MB/);
});

test('going back from the preview keeps the pasted text', async () => {
  const text = createSmarterAgilityText();
  await renderApp({ path: '/import' });
  await previewText(text);
  await screen.findByText('Import preview');

  await pressControl('Back');

  expect(await screen.findByLabelText('Course text')).toHaveDisplayValue(text);
});

test('a library shows its progress while it is saved', async () => {
  const { services } = await renderApp({ path: '/import' });
  await previewText(createLibraryText(125));
  let finishWrite = (): void => undefined;
  const pendingWrite = new Promise<void>((resolve) => (finishWrite = resolve));
  jest
    .spyOn(services.storage, 'setItems')
    .mockResolvedValueOnce()
    .mockReturnValueOnce(pendingWrite);

  await pressControl('Import 125 courses');

  expect(await screen.findByText('100 of 125')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 80 });
  await act(async () => finishWrite());
});

test('after a storage failure, the import continues without duplicates', async () => {
  const { services, server, user } = await renderApp({ path: '/import' });
  await previewText(createLibraryText(102));
  jest
    .spyOn(services.storage, 'setItems')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('Storage is full'));
  await pressControl('Import 102 courses');
  expect(await screen.findByText('Saved so far: 100 of 102')).toBeOnTheScreen();

  await pressControl('Import 2 courses');

  await waitFor(() => expect(server.getCourses(user.id)).toHaveLength(102));
});
