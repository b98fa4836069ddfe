import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { fillField, pressControl } from '@/dev/testing/userActions';

async function submitCourse(width: string, length: string, unit = 'm'): Promise<void> {
  await fillField('Title', 'Club night');
  await fillField(`Width (${unit})`, width);
  await fillField(`Length (${unit})`, length);
  await pressControl('Create');
}

test('acceptance check 1: width 65 m disables Create and shows the allowed range', async () => {
  await renderApp({ path: '/new' });

  await fillField('Width (m)', '65');

  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('10–60 m');
});

test('acceptance check 2: a 100 × 80 ft course is shown in feet and stored in metres', async () => {
  const { server, user } = await renderApp({ path: '/new' });

  await pressControl('Feet', 'radio');
  await submitCourse('100', '80', 'ft');

  expect(await screen.findByText(/100 × 80 ft/)).toBeVisible();
  await waitFor(() => expect(server.getCourses(user.id)).toMatchObject([{ width: 30.48 }]));
});

test('width 65 m shows the allowed range while the length is empty', async () => {
  await renderApp({ path: '/new' });

  await fillField('Length (m)', '');
  await fillField('Width (m)', '65');

  expect(screen.getByText('10–60 m')).toBeVisible();
});

test('the shorter side is limited to 40 m, whichever field holds it', async () => {
  await renderApp({ path: '/new' });

  await fillField('Width (m)', '45');
  await fillField('Length (m)', '50');

  expect(screen.getByRole('alert')).toHaveTextContent('10–40 m');
});

test.each([
  ['the longer side becomes the width', '20', '50', { width: 50, length: 20 }],
  ['a decimal comma is accepted', '30', '20,5', { width: 30, length: 20.5 }],
])('%s', async (_name, width, length, expectedSize) => {
  const { server, user } = await renderApp({ path: '/new' });

  await submitCourse(width, length);

  await waitFor(() => expect(server.getCourses(user.id)).toMatchObject([expectedSize]));
});

test('a blank title is refused', async () => {
  await renderApp({ path: '/new' });

  await fillField('Title', '   ');
  await pressControl('Create');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the course a title');
});

test('Back asks before it discards a typed title', async () => {
  await renderApp({ path: '/new' });
  await fillField('Title', 'Club night');

  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Club night');

  await pressControl('Back');
  await pressControl('Discard');
  expect(await screen.findByText('No courses yet')).toBeVisible();
});
