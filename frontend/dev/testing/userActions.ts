import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function signIn({
  email,
  password,
}: {
  email: string;
  password: string;
}): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

/** Starts on the course list. */
export async function signOut(): Promise<void> {
  await pressControl('Settings');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}
