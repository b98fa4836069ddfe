import { screen } from '@testing-library/react-native';

import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userActions';

test('an unknown URL has its own page', async () => {
  await renderApp({ path: '/no/such/page' });

  expect(screen.getByText('Page not found')).toBeVisible();
});

test('the URL of a missing course has its own page', async () => {
  await renderApp({ path: '/course/unknown/properties' });

  expect(screen.getByText('Course not found')).toBeVisible();
});

test('a screen that throws offers a way back to the intact course', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderApp({ courses: [createCourseFixture()] });
  services.keepScreenAwake = () => {
    throw new Error('keepScreenAwake failed');
  };
  await pressControl('Actions for Spring Cup');
  await pressControl('Build mode');
  await screen.findByText('Something went wrong');

  await pressControl('Back');

  expect(screen.getByText('Spring Cup')).toBeVisible();
  consoleError.mockRestore();
});
