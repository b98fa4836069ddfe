import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/Chip';
import { getEntries } from '@/domain/course/getEntries';
import type { Course } from '@/domain/course/types';
import { checkCourse } from '@/domain/rules/checkCourse';

type Props = { course: Course; onPress: () => void };

/** Counts the findings of the active set. Pass the committed course, so that a drag runs no checks. */
export default function ChecksChip({ course, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const count = checkCourse(course, course.activeSet).length;
  if (count > 0) {
    return (
      <Chip
        label={t('checks.chip.findingCount', { count })}
        accessibilityLabel={t('checks.chip.findingsLabel', { count })}
        icon="warning"
        tone="danger"
        onPress={onPress}
      />
    );
  }

  const hasPassedRuleSet =
    course.rules.ruleSet !== 'none' && getEntries(course, course.activeSet).length > 0;
  if (!hasPassedRuleSet)
    return <Chip label={t('checks.chip.label')} icon="clipboard-outline" onPress={onPress} />;
  return (
    <Chip
      label={t('checks.chip.label')}
      accessibilityLabel={t('checks.chip.passedLabel')}
      icon="checkmark-circle"
      tone="success"
      onPress={onPress}
    />
  );
}
