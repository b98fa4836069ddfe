import { act, screen, waitFor } from '@testing-library/react-native';

import type { InMemoryServices } from '@/dev/createInMemoryServices';
import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { fillField, pressControl } from '@/dev/testing/userActions';
import { parseCourseImport } from '@/domain/import/parseCourseImport';

const COURSE = createCourseFixture();

async function openShareSheet(title = 'Spring Cup'): Promise<void> {
  await pressControl(`Actions for ${title}`);
  await pressControl('Share');
}

async function renderSheetWithLink(): Promise<{ services: InMemoryServices; url: string }> {
  const { server, services, user } = await renderApp({ courses: [COURSE] });
  const { url } = server.seedShareLink(user.id, COURSE.id, 'full');
  await openShareSheet();
  await screen.findByText(url);
  return { services, url };
}

test('a course has no link until the owner creates one', async () => {
  await renderApp({ courses: [COURSE] });
  await openShareSheet();

  await pressControl('Create link');

  expect(await screen.findByRole('img', { name: 'QR code of the link' })).toBeOnTheScreen();
  expect(screen.getByText(/\/s\/\S+$/)).toBeOnTheScreen();
});

test('the crew tab never shows the full link', async () => {
  const { url } = await renderSheetWithLink();

  await pressControl('Crew link', 'tab');
  await pressControl('Create link');

  expect(await screen.findByText(/\/s\/\S+$/)).not.toHaveTextContent(url);
});

test('Copy writes the link to the clipboard', async () => {
  const { services, url } = await renderSheetWithLink();

  await pressControl('Copy');

  expect(await services.clipboard.readText()).toBe(url);
});

test('Share link passes the link to the system share sheet', async () => {
  const { services, url } = await renderSheetWithLink();

  await pressControl('Share link');

  expect(services.sharedTexts).toEqual([url]);
});

test('a link is revoked after confirmation', async () => {
  const { url } = await renderSheetWithLink();

  await pressControl('Revoke link');
  await pressControl('Revoke');

  expect(await screen.findByRole('button', { name: 'Create link' })).toBeEnabled();
  expect(screen.queryByText(url)).toBeNull();
});

test('the revocation dialog replaces the sheet', async () => {
  const { url } = await renderSheetWithLink();

  await pressControl('Revoke link');

  expect(screen.queryByText(url, { includeHiddenElements: true })).toBeNull();
});

test('a cancelled revocation returns to the link', async () => {
  const { url } = await renderSheetWithLink();
  await pressControl('Revoke link');

  await pressControl('Cancel');

  expect(await screen.findByText(url)).toBeOnTheScreen();
});

test('a failed revocation is reported in the dialog', async () => {
  const { services } = await renderSheetWithLink();
  await act(async () => services.setOnline(false));

  await pressControl('Revoke link');
  await pressControl('Revoke');

  expect(await screen.findByRole('alert')).toHaveTextContent("Can't reach the server, try again");
});

test('the sheet reports edits that have not synced', async () => {
  const { services } = await renderApp({
    courses: [COURSE],
    path: `/course/${COURSE.id}/properties`,
  });
  await act(async () => services.setOnline(false));
  await fillField('Title', 'Summer Cup');
  await pressControl('Save');

  await openShareSheet('Summer Cup');

  expect(screen.getByText(/^Your latest edits haven't synced yet/)).toBeOnTheScreen();
});

test('a course created offline can get a link once the device is online', async () => {
  const { services } = await renderApp({ courses: [COURSE] });
  await act(async () => services.setOnline(false));
  await pressControl('Actions for Spring Cup');
  await pressControl('Duplicate');
  await openShareSheet('Spring Cup (copy)');
  expect(screen.getByText(/^You're offline. Links need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();

  await act(async () => services.setOnline(true));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Create link' })).toBeEnabled());
});

test('the course file is exported offline', async () => {
  const { services } = await renderApp({ courses: [COURSE] });
  await act(async () => services.setOnline(false));
  await openShareSheet();

  await pressControl('Course file', 'tab');
  await pressControl('Share course file');

  const [file] = services.sharedFiles;
  expect(file).toMatchObject({ name: 'Spring Cup.json', mimeType: 'application/json' });
  expect(parseCourseImport(String(file.content)).courses).toMatchObject([{ title: 'Spring Cup' }]);
});
