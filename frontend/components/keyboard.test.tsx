import { act, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  ScrollView,
  TextInput,
  type HostInstance,
} from 'react-native';

import { createCourseFixture } from '@/dev/testing/courseFixtures';
import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userActions';
import { setWindowSize, WINDOW_SIZES } from '@/dev/testing/windowSizes';

import FieldScrollView from './FieldScrollView';

function showKeyboard(height: number): void {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));
}

function hideKeyboard(): void {
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
}

afterEach(hideKeyboard);

describe('bars', () => {
  test('a form in portrait keeps its button above the keyboard', async () => {
    await renderApp({ path: '/new' });

    showKeyboard(336);

    expect(screen.getByRole('button', { name: 'Create' })).toBeVisible();
  });

  test('a form in landscape hides its header and button until the keyboard closes', async () => {
    setWindowSize(WINDOW_SIZES.landscapePhone);
    await renderApp({ path: '/new' });

    showKeyboard(209);
    expect(screen.queryByRole('button', { name: /^(Back|Create)$/ })).toBeNull();

    hideKeyboard();
    expect(screen.getAllByRole('button', { name: /^(Back|Create)$/ })).toHaveLength(2);
  });

  test('a sheet in landscape hides its title bar while the keyboard is open', async () => {
    setWindowSize(WINDOW_SIZES.landscapePhone);
    await renderApp({ path: '/settings' });
    await pressControl('Change password');

    showKeyboard(209);

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.getByLabelText('Current password')).toBeVisible();
  });
});

test('opening a sheet dismisses the keyboard', async () => {
  await renderApp({ courses: [createCourseFixture()] });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl(/^Sort/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a decimal field has a Done button', async () => {
  await renderApp({ path: '/new' });

  expect(screen.getByLabelText('Width (m)')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});

describe('FieldScrollView', () => {
  const { getNativeScrollRef, scrollTo } = jest.mocked(ScrollView.prototype);

  /** The viewport spans y = 100 to 400 of the window, and is scrolled by 50. */
  function renderWithFocusedField(fieldRect: { top: number; bottom: number }): void {
    const field = { getBoundingClientRect: () => fieldRect };
    const viewport = {
      scrollTop: 50,
      contains: (node: unknown) => node === field,
      getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    };
    scrollTo.mockClear();
    getNativeScrollRef.mockReturnValueOnce(viewport as HostInstance);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field as HostInstance);
    render(<FieldScrollView />);
  }

  test('scrolls a covered field and its message above the keyboard', () => {
    renderWithFocusedField({ top: 500, bottom: 550 });

    showKeyboard(336);

    expect(scrollTo).toHaveBeenCalledWith({ y: 232 });
  });

  test('keeps the top of a field that is taller than the viewport in view', () => {
    renderWithFocusedField({ top: 200, bottom: 600 });

    showKeyboard(336);

    expect(scrollTo).toHaveBeenCalledWith({ y: 150 });
  });

  test('does not scroll for a visible field', () => {
    renderWithFocusedField({ top: 200, bottom: 250 });

    showKeyboard(336);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
