import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FieldMessage from '@/components/FieldMessage';
import Section from '@/components/Section';
import UnitsControl from '@/components/UnitsControl';
import { useFormatters } from '@/components/useFormatters';
import type { Course, Units } from '@/domain/course/types';

import { formatMeasurements, parseMeasurements, type PropertyValues } from './propertyValues';
import RingSizeFields from './RingSizeFields';

type Props = { form: FormikProps<PropertyValues>; course: Course };

export default function RingSection({ form, course }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function changeUnits(units: Units): void {
    const measurements = parseMeasurements(form.values, course);
    void form.setValues({ ...form.values, ...formatMeasurements(measurements, units, formatters) });
  }

  return (
    <Section title={t('courses.properties.ringSection')}>
      <UnitsControl value={form.values.units} onChange={changeUnits} />
      <RingSizeFields form={form} />
      <FieldMessage hint={t('courses.properties.resizeHint')} />
    </Section>
  );
}
