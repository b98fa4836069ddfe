import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import FieldLabel from '@/components/FieldLabel';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import PressableSurface from '@/components/PressableSurface';
import { FIELD_FRAME_STYLE } from '@/components/TextField';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/theme';

import EventDatePicker from './EventDatePicker';

type Props = { value: string | null; onChange: (date: string | null) => void };

export default function EventDateField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? formatDate(value) : t('courses.date.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View>
      <FieldLabel>{t('courses.fields.eventDate')}</FieldLabel>
      <View style={FIELD_FRAME_STYLE}>
        <PressableSurface
          aria-label={t('courses.date.label', { date: valueText })}
          onPress={openPicker}
          style={styles.button}
        >
          <Icon name="calendar-outline" size={20} />
          <AppText color={value ? 'text' : 'textSecondary'}>{valueText}</AppText>
        </PressableSurface>
        {value !== null && (
          <IconButton
            icon="close-circle"
            label={t('courses.date.clear')}
            variant="plain"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <EventDatePicker value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
