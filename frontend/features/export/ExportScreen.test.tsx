import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { InMemoryServices } from '@/dev/createInMemoryServices';
import { createCourseFixture, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { flushUpdates, renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userActions';
import type { Course } from '@/domain/course/types';

import CoursePrintout from './printout/CoursePrintout';

/** Three jumps in a line, 7.5 m apart. */
function createLineCourse(overrides: Partial<Course> = {}): Course {
  return createNumberedCourse([{ x: 10 }, { x: 17.5 }, { x: 25 }], overrides);
}

/** Set 1 has three numbers, and set 2 has two. */
function createTwoSetCourse(activeSet: number): Course {
  const course = createLineCourse({ activeSet });
  const [firstSet] = course.numberSets;
  return { ...course, numberSets: [firstSet, { setNo: 2, entries: firstSet.entries.slice(0, 2) }] };
}

async function renderExport(course: Course, query = ''): Promise<InMemoryServices> {
  const { services } = await renderApp({
    courses: [course],
    path: `/course/${course.id}/export${query}`,
  });
  await screen.findByRole('button', { name: 'Share image' });
  return services;
}

function listCaptureViewTexts(): string[] {
  return screen
    .getByTestId('capture-view', { includeHiddenElements: true })
    .findAll(({ type }) => ['Text', 'RNSVGTSpan'].includes(String(type)))
    .map(({ props }) => props.content ?? props.children);
}

/** Shares the image, and returns the texts that were on the printout when it was captured. */
async function shareImage(services: InMemoryServices): Promise<string[]> {
  const { capturePng } = services.imageCapture;
  let capturedTexts: string[] = [];
  jest.spyOn(services.imageCapture, 'capturePng').mockImplementationOnce((view) => {
    capturedTexts = listCaptureViewTexts();
    return capturePng(view);
  });
  await pressControl('Share image');
  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  await flushUpdates();
  return capturedTexts;
}

test('acceptance check 11: the share sheet opens with a PNG of the title header and the active set', async () => {
  const services = await renderExport(createTwoSetCourse(2));

  const texts = await shareImage(services);

  expect(services.sharedFiles).toMatchObject([
    { name: 'Spring Cup - Set 2.png', mimeType: 'image/png' },
  ]);
  expect(texts).toEqual(expect.arrayContaining(['Spring Cup', '1', '2']));
  expect(texts).not.toContain('3');
});

test('the header holds the properties and the ring size', async () => {
  const services = await renderExport(
    createLineCourse({
      grade: 'A2',
      height: 60,
      club: 'Riverside',
      event: 'Open',
      eventDate: '2027-04-17',
      judge: 'Zoë Müller',
    }),
  );

  const texts = await shareImage(services);

  expect(texts).toEqual(
    expect.arrayContaining([
      'Open · Riverside · 17 Apr 2027',
      'Agility · A2',
      'Zoë Müller',
      '60 cm',
      '40 × 24 m',
    ]),
  );
});

test('the preview follows the chosen set', async () => {
  await renderExport(createTwoSetCourse(2));
  const preview = screen.getByTestId('export-preview');
  fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 360, height: 300 } } });
  expect(within(preview).getByText('7.5 m')).toBeOnTheScreen();

  await pressControl('Set 1', 'radio');

  expect(within(preview).getByText('15.0 m')).toBeOnTheScreen();
});

test('the preview narrows a printout that is taller than its area', async () => {
  await renderExport(createLineCourse());
  const preview = screen.getByTestId('export-preview');
  fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 360, height: 300 } } });
  const paper = screen.getByTestId('export-paper');

  fireEvent(paper, 'layout', { nativeEvent: { layout: { width: 320, height: 320 } } });

  expect(paper.findByType(CoursePrintout).props.width).toBe(276);
});

test('the printout labels the entry count as Numbers', async () => {
  const services = await renderExport(createTwoSetCourse(2));

  const texts = await shareImage(services);

  expect(texts[texts.indexOf('Numbers') + 1]).toBe('2');
  expect(texts).not.toContain('Obstacles');
});

test('the legend lists only the paths that are drawn and switched on', async () => {
  const points = [
    { x: 5, y: 5 },
    { x: 9, y: 5 },
  ];
  const services = await renderExport(
    createLineCourse({ paths: [{ setNo: 1, kind: 'judge', isManual: true, points }] }),
  );
  await pressControl('Dog path', 'switch');

  const texts = await shareImage(services);

  expect(texts.filter((text) => text.endsWith(' path'))).toEqual(['Judge path']);
});

test('a path that is hidden in the editor starts switched off', async () => {
  await renderExport(createLineCourse(), '?hiddenPaths=dog');

  expect(screen.getByRole('switch', { name: 'Dog path' })).not.toBeChecked();
});

test('the leg lengths option labels every leg', async () => {
  const services = await renderExport(createLineCourse());
  await pressControl('Leg lengths', 'switch');

  const texts = await shareImage(services);

  expect(texts.filter((text) => text === '7.5')).toHaveLength(2);
});

test('the course times option adds the standard and maximum time', async () => {
  const course = createLineCourse();
  const services = await renderExport({ ...course, rules: { ...course.rules, speed: 4 } });
  await pressControl('Course times', 'switch');

  const texts = await shareImage(services);

  expect(texts).toEqual(expect.arrayContaining(['Standard time', '4 s', 'Maximum time', '6 s']));
});

test('the labels option adds the labels', async () => {
  const services = await renderExport(createLineCourse({ labels: ['training', 'wraps'] }));
  await pressControl('Labels', 'switch');

  const texts = await shareImage(services);

  expect(texts).toContain('training, wraps');
});

test('a crew copy has coordinates and equipment but no numbers', async () => {
  const services = await renderExport(createLineCourse());
  await pressControl('Crew copy', 'radio');

  const texts = await shareImage(services);

  expect(texts).toEqual(expect.arrayContaining(['17.5 / 10.0', '3 ×', 'Jump']));
  expect(texts).not.toContain('2');
});

test('a crew copy has its own file name', async () => {
  const services = await renderExport(createLineCourse());
  await pressControl('Crew copy', 'radio');

  await shareImage(services);

  expect(services.sharedFiles[0].name).toBe('Spring Cup - Crew copy.png');
});

test('a crew copy measures from the chosen corner', async () => {
  const services = await renderExport(createLineCourse());
  await pressControl('Crew copy', 'radio');
  await pressControl(/From the bottom-left corner/);
  await pressControl('From the top-right corner', 'radio');
  await pressControl('Done');

  const texts = await shareImage(services);

  expect(texts).toContain('22.5 / 14.0');
});

test('a course without numbers disables the options that need a dog path', async () => {
  await renderExport(createCourseFixture());

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(5);
});

test('Print opens the print dialog instead of the share sheet', async () => {
  const services = await renderExport(createLineCourse());

  await pressControl('Print');

  await waitFor(() => expect(services.printJobs).toHaveLength(1));
  await flushUpdates();
  expect(services.sharedFiles).toEqual([]);
});

test('a failed capture shows the error until an export succeeds', async () => {
  const services = await renderExport(createLineCourse());
  jest.spyOn(services.imageCapture, 'capturePng').mockRejectedValueOnce(new Error('Out of memory'));

  await pressControl('Share image');

  expect(await screen.findByText('Export failed, try again')).toBeOnTheScreen();
  await shareImage(services);
  expect(screen.queryByText('Export failed, try again')).toBeNull();
});
