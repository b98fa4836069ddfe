import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { COLORS } from '@/constants/theme';
import { formatCalendarDate, parseCalendarDate } from '@/domain/units/calendarDate';

import type { DatePickerProps } from '../services';

export default function NativeDatePicker({
  value,
  language,
  accessibilityLabel,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [today] = useState(() => new Date());
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value ? parseCalendarDate(value) : today}
      locale={language}
      themeVariant="light"
      accentColor={COLORS.selection}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatCalendarDate(date))}
      onDismiss={onDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
