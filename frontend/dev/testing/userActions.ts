import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

import { flushUpdates } from './renderApp';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function submitField(label: string, text: string): Promise<void> {
  await fillField(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushUpdates();
}

export async function fillCredentials({ email, password }: Schemas['LoginRequest']): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', password);
}

export async function signIn(credentials: Schemas['LoginRequest']): Promise<void> {
  await fillCredentials(credentials);
  await pressControl('Sign in');
}

/** Starts on the course list. */
export async function signOut(): Promise<void> {
  await pressControl('Settings');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}
