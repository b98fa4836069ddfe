import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { COLORS } from '@/constants/theme';

import type { DatePickerProps } from '../services';
import { formatCalendarDate, parseCalendarDate } from './calendarDate';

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
