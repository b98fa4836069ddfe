import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import Sheet from '@/components/Sheet';
import { useLanguage } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { formatCalendarDate } from '@/domain/units/calendarDate';

type Props = { value: string | null; onChange: (date: string) => void; onClose: () => void };

/** The platform's date picker, inside a sheet where the platform gives it no window of its own. */
export default function EventDatePicker({ value, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { presentation, Component: DatePicker } = useServices().datePicker;
  const [draftDate, setDraftDate] = useState(() => value ?? formatCalendarDate(new Date()));
  const title = t('courses.fields.eventDate');
  const pickerProps = { value: draftDate, language, accessibilityLabel: title, onDismiss: onClose };

  function confirmDate(date: string): void {
    onClose();
    onChange(date);
  }

  if (presentation === 'dialog') return <DatePicker {...pickerProps} onChange={confirmDate} />;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => confirmDate(draftDate)} />}
    >
      <DatePicker {...pickerProps} onChange={setDraftDate} />
    </Sheet>
  );
}
