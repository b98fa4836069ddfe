import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Chip from '@/components/Chip';
import ChipGroup from '@/components/ChipGroup';
import FieldLabel from '@/components/FieldLabel';
import { getFieldProps } from '@/components/getFieldProps';
import IconButton from '@/components/IconButton';
import TextField from '@/components/TextField';
import { SPACING } from '@/constants/theme';
import { addLabels, suggestLabels } from '@/domain/library/labels';

import { findLabelError } from './findPropertyErrors';
import type { PropertyValues } from './propertyValues';

type Props = { form: FormikProps<PropertyValues>; knownLabels: string[] };

/** Labels and suggestions sit above the input, where the keyboard cannot cover them. */
export default function LabelsField({ form, knownLabels }: Props): ReactElement {
  const { t } = useTranslation();
  const { labels, labelDraft } = form.values;
  const error = findLabelError(form.values, t);

  function replaceLabels(nextLabels: string[]): void {
    void form.setValues({ ...form.values, labels: nextLabels, labelDraft: '' });
  }

  function addDraft(): void {
    if (!error) replaceLabels(addLabels(labels, labelDraft, knownLabels));
  }

  return (
    <View>
      <FieldLabel>{t('courses.fields.labels')}</FieldLabel>
      <ChipGroup>
        {labels.map((label) => (
          <Chip
            key={label}
            label={label}
            accessibilityLabel={t('courses.labels.remove', { label })}
            tone="primary"
            trailingIcon="close"
            onPress={() =>
              form.setFieldValue(
                'labels',
                labels.filter((otherLabel) => otherLabel !== label),
              )
            }
          />
        ))}
      </ChipGroup>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.suggestions}
      >
        {suggestLabels(labels, labelDraft, knownLabels).map((label) => (
          <Chip
            key={label}
            icon="add"
            label={label}
            accessibilityLabel={t('courses.labels.addExisting', { label })}
            onPress={() => replaceLabels([...labels, label])}
          />
        ))}
      </ScrollView>
      <TextField
        {...getFieldProps(form, 'labelDraft')}
        label={t('courses.labels.new')}
        isLabelVisible={false}
        placeholder={t('courses.labels.new')}
        error={error}
        autoCapitalize="none"
        submitBehavior="submit"
        onSubmitEditing={addDraft}
        trailing={
          labelDraft.trim() !== '' && (
            <IconButton
              icon="add-circle"
              label={t('courses.labels.add')}
              variant="plain"
              onPress={addDraft}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: SPACING.sm },
});
