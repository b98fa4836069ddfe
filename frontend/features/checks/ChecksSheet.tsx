import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SegmentedControl from '@/components/SegmentedControl';
import Sheet from '@/components/Sheet';
import { useLayout } from '@/components/useLayout';
import { SPACING } from '@/constants/theme';
import type { Course, CourseRules } from '@/domain/course/types';
import type { HighlightedFinding } from '@/domain/rules/types';

import CourseTimePanel from './CourseTimePanel';
import FindingsPanel from './FindingsPanel';
import RulesPanel from './RulesPanel';

const TABS = ['findings', 'rules', 'time'] as const;

type Props = {
  course: Course;
  onChangeRules: (changes: Partial<CourseRules>) => void;
  onShowFinding: (finding: HighlightedFinding) => void;
  onClose: () => void;
};

export default function ChecksSheet({
  course,
  onChangeRules,
  onShowFinding,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isLandscapePhone } = useLayout();
  const [tab, setTab] = useState<(typeof TABS)[number]>('findings');
  const title =
    course.numberSets.length > 1
      ? t('checks.titleWithSet', { setNo: course.activeSet })
      : t('checks.title');

  return (
    <Sheet title={title} onClose={onClose}>
      <SegmentedControl
        label={t('checks.title')}
        optionRole="tab"
        options={TABS.map((value) => ({ value, label: t(`checks.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <View style={[styles.panel, isLandscapePhone && styles.shortPanel]}>
        {tab === 'findings' && (
          <FindingsPanel
            course={course}
            onShowFinding={onShowFinding}
            onOpenRules={() => setTab('rules')}
          />
        )}
        {tab === 'rules' && <RulesPanel course={course} onChange={onChangeRules} />}
        {tab === 'time' && <CourseTimePanel course={course} onChange={onChangeRules} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the tabs under the finger when panels of different heights swap.
  panel: { minHeight: 420, gap: SPACING.md },
  shortPanel: { minHeight: 208 },
});
