import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/theme';
import type { Course, CourseRules } from '@/domain/course/types';
import type { Range } from '@/domain/rules/ruleSets';

import RuleValueField from './RuleValueField';

type Props = {
  course: Course;
  minKey: 'minGap' | 'minLength';
  maxKey: 'maxGap' | 'maxLength';
  /** Metres. */
  allowedRange: { min: number; max: number };
  /** The limits that apply while a field is empty. */
  ruleSetRange?: Range;
  onChange: (changes: Partial<CourseRules>) => void;
};

/** A minimum and a maximum distance, side by side. Neither can be typed past the other. */
export default function LimitFields({
  course,
  minKey,
  maxKey,
  allowedRange,
  ruleSetRange,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistanceValue } = useFormatters();
  const { rules, units } = course;
  const fields = [
    {
      key: minKey,
      ruleSetValue: ruleSetRange?.min,
      range: { ...allowedRange, max: rules[maxKey] ?? allowedRange.max },
    },
    {
      key: maxKey,
      ruleSetValue: ruleSetRange?.max,
      range: { ...allowedRange, min: rules[minKey] ?? allowedRange.min },
    },
  ];

  return (
    <View style={styles.row}>
      {fields.map(({ key, ruleSetValue, range }) => (
        <RuleValueField
          key={key}
          label={t(`checks.limits.${key}`, { unit: units })}
          placeholder={
            ruleSetValue
              ? t('checks.limits.ruleSetValue', { value: formatDistanceValue(ruleSetValue, units) })
              : t('checks.limits.off')
          }
          value={rules[key]}
          range={range}
          units={units}
          unitSymbol={units}
          onChange={(value) => onChange({ [key]: value })}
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
