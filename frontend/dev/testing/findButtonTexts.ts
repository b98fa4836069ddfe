import { screen, within } from '@testing-library/react-native';

/** Returns all visible texts, in order, of the button that shows `name`. */
export async function findButtonTexts(name: string | RegExp): Promise<string[]> {
  const button = await screen.findByRole('button', { name });
  return within(button)
    .getAllByText(/./)
    .map((text) => text.children.join(''));
}
