import { screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from '@/dev/InMemoryApiServer';
import { renderApp } from '@/dev/testing/renderApp';
import { fillField, pressControl } from '@/dev/testing/userActions';

async function requestResetLink() {
  const { server } = await renderApp({ isSignedIn: false });
  await pressControl('Forgot your password?');
  await fillField('Email', TEST_CREDENTIALS.email);
  await pressControl('Send the link');
  await screen.findByText(/the link is on its way/);
  screen.unmount();
  return { server, path: `/reset-password/${server.getResetToken(TEST_CREDENTIALS.email)}` };
}

test('the password chosen through a reset link signs in', async () => {
  await renderApp({ ...(await requestResetLink()), isSignedIn: false });
  await fillField('New password', 'changed-password');
  await pressControl('Save password');
  await pressControl('Back to sign in');

  await fillField('Email', TEST_CREDENTIALS.email);
  await fillField('Password', 'changed-password');
  await pressControl('Sign in');

  expect(await screen.findByText('My courses')).toBeVisible();
});

test('an unknown reset link shows an inline error', async () => {
  await renderApp({ path: '/reset-password/unknown', isSignedIn: false });

  await fillField('New password', 'changed-password');
  await pressControl('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/link/);
});
