import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/components/AppText';
import Chip from '@/components/Chip';
import ChipGroup from '@/components/ChipGroup';
import Section from '@/components/Section';
import SegmentedControl from '@/components/SegmentedControl';
import { DOG_SIZES } from '@/domain/course/enumValues';
import type { Course, CourseRules } from '@/domain/course/types';
import { RULE_SET_IDS, RULE_SETS } from '@/domain/rules/ruleSets';
import { RULE_VALUE_RANGES } from '@/domain/rules/ruleValueRanges';

import LimitFields from './LimitFields';

type Props = { course: Course; onChange: (changes: Partial<CourseRules>) => void };

export default function RulesPanel({ course, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { rules } = course;
  const { edition, obstacleCount, maxHandlerDistance, gap, gapMeasurement } =
    RULE_SETS[rules.ruleSet];

  return (
    <>
      <View>
        <ChipGroup role="radiogroup" aria-label={t('checks.ruleSet')}>
          {RULE_SET_IDS.map((ruleSet) => (
            <Chip
              key={ruleSet}
              role="radio"
              label={t(`checks.ruleSets.${ruleSet}`)}
              icon={ruleSet === rules.ruleSet ? 'radio-button-on' : 'radio-button-off'}
              isSelected={ruleSet === rules.ruleSet}
              onPress={() => onChange({ ruleSet })}
            />
          ))}
        </ChipGroup>
        <AppText variant="caption" color="textSecondary">
          {obstacleCount
            ? t('checks.ruleSetSummary', { edition, ...obstacleCount })
            : t('checks.noRuleSetSummary')}
        </AppText>
      </View>
      {maxHandlerDistance && (
        <SegmentedControl
          label={t('checks.dogSize')}
          options={DOG_SIZES.map((value) => ({ value, label: t(`checks.dogSizes.${value}`) }))}
          value={rules.dogSize}
          onChange={(dogSize) => onChange({ dogSize })}
        />
      )}
      <Section title={t('checks.limits.title')}>
        <LimitFields
          course={course}
          minKey="minGap"
          maxKey="maxGap"
          allowedRange={RULE_VALUE_RANGES.gap}
          ruleSetRange={gap}
          onChange={onChange}
        />
        <LimitFields
          course={course}
          minKey="minLength"
          maxKey="maxLength"
          allowedRange={RULE_VALUE_RANGES.length}
          onChange={onChange}
        />
        <AppText variant="caption" color="textSecondary">
          {t(`checks.limits.${gapMeasurement}`)}
        </AppText>
      </Section>
    </>
  );
}
