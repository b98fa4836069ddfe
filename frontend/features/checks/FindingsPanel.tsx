import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Chip from '@/components/Chip';
import EmptyState from '@/components/EmptyState';
import { SPACING } from '@/constants/theme';
import { getEntries } from '@/domain/course/getEntries';
import type { Course } from '@/domain/course/types';
import { checkCourse } from '@/domain/rules/checkCourse';
import { RULE_SETS } from '@/domain/rules/ruleSets';
import type { Finding, HighlightedFinding } from '@/domain/rules/types';

import FindingCard from './FindingCard';
import { useFindingMessage } from './useFindingMessage';

type Props = {
  course: Course;
  onShowFinding: (finding: HighlightedFinding) => void;
  onOpenRules: () => void;
};

export default function FindingsPanel({ course, onShowFinding, onOpenRules }: Props): ReactElement {
  const { t } = useTranslation();
  const getMessage = useFindingMessage(course.units);
  const findings = checkCourse(course, course.activeSet);
  const hasNumbers = getEntries(course, course.activeSet).length > 0;

  const { edition } = RULE_SETS[course.rules.ruleSet];
  const name = t(`checks.ruleSets.${course.rules.ruleSet}`);
  const ruleSetLabel = edition ? t('checks.ruleSetWithEdition', { name, edition }) : name;

  function renderFinding(finding: Finding, index: number): ReactElement {
    const { obstacleIds, legFromNumbers } = finding;
    const message = getMessage(finding);
    const showFinding = (): void => onShowFinding({ obstacleIds, legFromNumbers, message });
    return (
      <FindingCard
        key={index}
        message={message}
        onPress={obstacleIds.length > 0 ? showFinding : undefined}
      />
    );
  }

  return (
    <>
      <Chip
        label={ruleSetLabel}
        accessibilityLabel={t('checks.changeRuleSet', { name: ruleSetLabel })}
        icon="book-outline"
        trailingIcon="chevron-forward"
        onPress={onOpenRules}
        style={styles.ruleSet}
      />
      <View style={styles.list}>
        {findings.map(renderFinding)}
        {!hasNumbers && (
          <EmptyState
            isCompact
            title={t('checks.noNumbers.title')}
            message={t('checks.noNumbers.message')}
          />
        )}
        {hasNumbers && findings.length === 0 && (
          <EmptyState
            isCompact
            title={t('checks.passed.title')}
            message={edition ? t('checks.passed.withRuleSet') : t('checks.passed.withoutRuleSet')}
            action={
              edition
                ? undefined
                : { label: t('checks.passed.chooseRuleSet'), onPress: onOpenRules }
            }
          />
        )}
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('checks.adviceOnly')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  ruleSet: { alignSelf: 'flex-start' },
  list: { flexGrow: 1, gap: SPACING.sm },
});
