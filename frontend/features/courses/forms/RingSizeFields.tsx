import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFieldProps } from '@/components/getFieldProps';
import TextField from '@/components/TextField';
import { SPACING } from '@/constants/theme';

import type { RingSizeValues } from './ringSizeValues';

const SIDES = ['width', 'length'] as const;

type Props<Values> = { form: FormikProps<Values> };

/** Width and length. Their errors show while the user types. */
export default function RingSizeFields<Values extends RingSizeValues>({
  form,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {SIDES.map((side) => (
        <TextField
          key={side}
          {...getFieldProps(form, side)}
          label={t(`courses.fields.${side}`, { unit: form.values.units })}
          error={form.getFieldMeta(side).error}
          inputMode="decimal"
          selectTextOnFocus
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
