import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { flushUpdates } from '@/dev/testing/renderApp';

import FieldMessage from './FieldMessage';
import Notice from './Notice';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('a field announces its error once, and not its hint', async () => {
  const { rerender } = render(<FieldMessage hint="In metres" />);

  rerender(<FieldMessage hint="In metres" error="10–60 m" />);
  rerender(<FieldMessage hint="In metres" error="10–60 m" />);
  await flushUpdates();

  expect(announce.mock.calls).toEqual([['10–60 m']]);
});

test('an error notice announces its message', async () => {
  render(<Notice tone="danger" message="Could not save" />);
  await flushUpdates();

  expect(announce.mock.calls).toEqual([['Could not save']]);
});
