import { act, screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '@/dev/InMemoryApiServer';
import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { fillField, pressControl } from '@/dev/testing/userActions';

async function submitAccountDeletion(password: string): Promise<void> {
  await pressControl('Delete account');
  await fillField('Password', password);
  await pressControl('Delete for good');
}

test('the chosen units are the default for a new course', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Feet', 'radio');
  await pressControl('Back');
  await pressControl('Create');

  expect(screen.getByLabelText('Width (ft)')).toBeVisible();
});

test('changing the password is confirmed', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Change password');
  await fillField('Current password', TEST_CREDENTIALS.password);
  await fillField('New password', 'changed-password');
  await pressControl('Save password');

  expect(await screen.findByText('Password changed')).toBeVisible();
});

test('signing out says how many courses are not synced', async () => {
  const { services } = await renderApp({ courses: [createCourseFixture()] });
  act(() => services.setOnline(false));
  await pressControl('Actions for Spring Cup');
  await pressControl('Duplicate');

  await pressControl('Settings');
  await pressControl('Sign out');

  expect(screen.getByText(/^1 course is not synced yet/)).toBeVisible();
});

test('signing out returns to the sign-in screen', async () => {
  await renderApp({ path: '/settings' });

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('deleting the account removes its data from the server and the device', async () => {
  const { server, services, user } = await renderApp({
    courses: [createCourseFixture()],
    path: '/settings',
  });

  await submitAccountDeletion(TEST_CREDENTIALS.password);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(server.findUser(TEST_CREDENTIALS.email)).toBeUndefined();
  expect(await services.storage.listKeys(`user/${user.id}`)).toEqual([]);
});

test('a wrong password keeps the account', async () => {
  const { server } = await renderApp({ path: '/settings' });

  await submitAccountDeletion('another-password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
  expect(server.findUser(TEST_CREDENTIALS.email)).toBeDefined();
});
