import { fireEvent, screen } from '@testing-library/react-native';

import { createInMemoryServices } from '@/dev/createInMemoryServices';
import { TEST_CREDENTIALS, type InMemoryApiServer } from '@/dev/InMemoryApiServer';
import { interceptRequests } from '@/dev/testing/interceptRequests';
import { flushUpdates, renderApp } from '@/dev/testing/renderApp';
import { fillField, pressControl, signIn } from '@/dev/testing/userActions';

async function requestResetLink(): Promise<{ server: InMemoryApiServer; path: string }> {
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

  await signIn({ ...TEST_CREDENTIALS, password: 'changed-password' });

  expect(await screen.findByText('My courses')).toBeVisible();
});

test('pressing Enter twice does not report the link as already used', async () => {
  const { server, path } = await requestResetLink();
  const services = createInMemoryServices(server);
  const deliverResponse = interceptRequests(services.server).delayNextResponse('POST');
  await renderApp({ server, services, path, isSignedIn: false });
  await fillField('New password', 'changed-password');

  for (let pressCount = 0; pressCount < 2; pressCount += 1) {
    fireEvent(await screen.findByLabelText('New password'), 'submitEditing');
    await flushUpdates();
    await screen.findByRole('button', { name: 'Save password', busy: true });
  }
  deliverResponse();

  expect(await screen.findByText(/^Your password is changed/)).toBeVisible();
});

test('an unknown reset link shows an inline error', async () => {
  await renderApp({ path: '/reset-password/unknown', isSignedIn: false });

  await fillField('New password', 'changed-password');
  await pressControl('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/link/);
});
