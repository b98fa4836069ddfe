import type { CSSProperties, ReactElement } from 'react';

import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';

import type { DatePickerProps } from '../services';

export default function BrowserDatePicker({
  value,
  language,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    // The input is uncontrolled because a half-typed date has no value to pass back in.
    <input
      type="date"
      lang={language}
      aria-label={accessibilityLabel}
      defaultValue={value ?? ''}
      min="1900-01-01"
      max="9999-12-31"
      required
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      style={INPUT_STYLE}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: SIZES.controlHeight,
  padding: `0 ${SPACING.lg}px`,
  border: `${SIZES.borderWidth}px solid ${COLORS.borderStrong}`,
  borderRadius: RADII.control,
  background: COLORS.card,
  color: COLORS.text,
  fontFamily: TYPOGRAPHY.body.fontFamily,
  fontSize: TYPOGRAPHY.body.fontSize,
};
