import { COURSE } from './support/courses';
import { test } from './support/fixtures';

test('settings', async ({ app, openLibrary }) => {
  await openLibrary([COURSE]);
  await app.pressControl('settings.title');
  await app.captureState('settings-overview', 'settings.preferences');
  await app.captureModal('settings-password', 'settings.changePassword.title');
  await app.captureModal('settings-sign-out', 'settings.signOut.action');
  await app.captureModal('settings-delete-account', 'settings.deleteAccount.action');
});
