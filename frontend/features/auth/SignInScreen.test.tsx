import { screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '@/dev/InMemoryApiServer';
import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { fillCredentials, pressControl, signIn } from '@/dev/testing/userActions';

async function submitRegistration(credentials: typeof TEST_CREDENTIALS): Promise<void> {
  await pressControl('Register', 'tab');
  await fillCredentials(credentials);
  await pressControl('Feet', 'radio');
  await pressControl('Create account');
}

test('signing in shows the courses of the account', async () => {
  await renderApp({ isSignedIn: false, courses: [createCourseFixture()] });

  await signIn(TEST_CREDENTIALS);

  expect(await screen.findByText('Spring Cup')).toBeVisible();
});

test('the email may have capitals and surrounding spaces', async () => {
  await renderApp({ isSignedIn: false });

  await signIn({
    ...TEST_CREDENTIALS,
    email: ` ${TEST_CREDENTIALS.email.toUpperCase()} `,
  });

  expect(await screen.findByText('My courses')).toBeVisible();
});

test('a wrong password shows an inline error', async () => {
  await renderApp({ isSignedIn: false });

  await signIn({ ...TEST_CREDENTIALS, password: 'another-password' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/email or password/i);
});

test('a network failure is reported and stores no token', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  services.setOnline(false);

  await signIn(TEST_CREDENTIALS);

  expect(await screen.findByText("Can't reach the server, try again")).toBeVisible();
  expect(await services.tokenStorage.readTokens()).toBeNull();
});

test('registering stores the chosen units and opens the empty list', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await submitRegistration({ email: 'new@example.com', password: '12345678' });

  expect(await screen.findByText('No courses yet')).toBeVisible();
  expect(server.findUser('new@example.com')).toMatchObject({ units: 'ft', language: 'en' });
});

test('registering refuses a password of 7 characters', async () => {
  await renderApp({ isSignedIn: false });

  await submitRegistration({ email: 'new@example.com', password: '1234567' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
});
