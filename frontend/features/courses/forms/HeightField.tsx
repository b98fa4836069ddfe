import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '@/components/Chip';
import ChipGroup from '@/components/ChipGroup';
import { getFieldProps } from '@/components/getFieldProps';
import TextField from '@/components/TextField';
import type { Units } from '@/domain/course/types';
import { HEIGHT_UNIT_SYMBOLS } from '@/domain/units/height';
import { parseDecimal } from '@/domain/units/parseDecimal';

import type { PropertyValues } from './propertyValues';

/** The top heights of the FCI size classes in centimetres, and common heights in inches. */
const HEIGHT_PRESETS: Record<Units, { label: string; height: number }[]> = {
  m: [
    { label: 'S 30', height: 30 },
    { label: 'M 40', height: 40 },
    { label: 'I 50', height: 50 },
    { label: 'L 60', height: 60 },
  ],
  ft: [8, 12, 16, 20, 24].map((height) => ({ label: `${height} in`, height })),
};

type Props = { form: FormikProps<PropertyValues> };

export default function HeightField({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const { units, height } = form.values;
  return (
    <View>
      <TextField
        {...getFieldProps(form, 'height')}
        label={t('courses.fields.height', { unit: HEIGHT_UNIT_SYMBOLS[units] })}
        error={form.errors.height}
        inputMode="decimal"
      />
      <ChipGroup role="radiogroup" aria-label={t('courses.fields.heightPresets')}>
        {HEIGHT_PRESETS[units].map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset.height === parseDecimal(height)}
            onPress={() => form.setFieldValue('height', String(preset.height))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
