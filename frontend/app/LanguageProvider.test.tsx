import { fireEvent, screen } from '@testing-library/react-native';

import { createInMemoryServices } from '@/dev/createInMemoryServices';
import { InMemoryApiServer } from '@/dev/InMemoryApiServer';
import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { flushUpdates, renderApp } from '@/dev/testing/renderApp';

async function chooseLanguage(languageName: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: /^Language/ }));
  fireEvent.press(await screen.findByRole('radio', { name: languageName }));
  await flushUpdates();
}

test.each([
  ['de-AT', 'Meine Parcours'],
  ['pt-BR', 'Meus percursos'],
  ['ja-JP', 'My courses'],
])('a device set to %s starts with "%s"', async (deviceLocale, expectedHeading) => {
  const server = new InMemoryApiServer();
  const services = createInMemoryServices(server);
  services.setDeviceLocales([deviceLocale]);

  await renderApp({ server, services });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('a chosen language applies at once', async () => {
  await renderApp({ path: '/settings' });

  await chooseLanguage('Français');

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

test('a chosen language applies to the dates on a screen that is already open', async () => {
  await renderApp({ courses: [createCourseFixture({ eventDate: '2027-03-17' })] });
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

  await chooseLanguage('Deutsch');
  fireEvent.press(screen.getByRole('button', { name: 'Zurück' }));

  expect(await screen.findByText(/17\. März 2027/)).toBeOnTheScreen();
});

test('changing the language keeps typed text', async () => {
  await renderApp({ path: '/sign-in', isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Email'), 'ana@example.com');

  await chooseLanguage('Español');

  expect(screen.getByLabelText('Correo electrónico')).toHaveDisplayValue('ana@example.com');
});

test('a chosen language becomes the mail language of the account', async () => {
  const { server, user } = await renderApp({ path: '/settings' });

  await chooseLanguage('Italiano');

  expect(server.findUser(user.email)).toMatchObject({ language: 'it' });
});

test('a language chosen offline persists over a restart', async () => {
  const server = new InMemoryApiServer();
  const services = createInMemoryServices(server);
  services.setOnline(false);
  await renderApp({ server, services, path: '/settings' });
  await chooseLanguage('Dansk');
  screen.unmount();

  await renderApp({ server, services });

  expect(screen.getByRole('heading', { name: 'Mine baner' })).toBeOnTheScreen();
});
