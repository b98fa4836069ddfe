import { createElement, type ReactElement } from 'react';

import type { DatePickerProps } from '@/platform/services';

/**
 * A date picker for screen tests, operated with `fireEvent.changeText(picker, '2027-05-01')`.
 * It names the host component so that tests under Node do not have to load React Native.
 */
export default function InMemoryDatePicker({
  value,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  return createElement('TextInput', {
    testID: 'date-picker',
    accessibilityLabel,
    value: value ?? '',
    onChangeText: onChange,
  });
}
