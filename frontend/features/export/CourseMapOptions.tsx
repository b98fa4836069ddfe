import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/Card';
import Chip from '@/components/Chip';
import ChipGroup from '@/components/ChipGroup';
import PathSwitchRow from '@/components/course/PathSwitchRow';
import Icon, { type IconName } from '@/components/Icon';
import SwitchRow from '@/components/SwitchRow';
import { SPACING } from '@/constants/theme';
import { hasPath, PATH_KINDS } from '@/domain/course/pathKinds';
import type { Course, PathKind } from '@/domain/course/types';
import { listSetNumbers } from '@/domain/numbering/numberSets';

import type { ExportOptions } from './exportOptions';

type Props = {
  course: Course;
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
};

/** Gives an icon the width of a path sample, so that the labels of all rows align. */
function renderIcon(name: IconName): ReactElement {
  return (
    <View style={styles.icon}>
      <Icon name={name} />
    </View>
  );
}

export default function CourseMapOptions({ course, options, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const setNumbers = listSetNumbers(course);
  const hasDogPath = hasPath(course, options.setNo, 'dog');
  const isSpeedMissing = options.showCourseTimes && course.type !== 'hooper' && !course.rules.speed;

  function renderPathSwitch(kind: PathKind): ReactElement {
    const isAvailable = hasPath(course, options.setNo, kind);
    const reason = kind === 'dog' ? t('export.options.needsNumbers') : t('export.options.notDrawn');
    return (
      <PathSwitchRow
        key={kind}
        kind={kind}
        description={isAvailable ? undefined : reason}
        isDisabled={!isAvailable}
        value={isAvailable && options.visiblePaths[kind]}
        onChange={(isVisible) =>
          onChange({ visiblePaths: { ...options.visiblePaths, [kind]: isVisible } })
        }
      />
    );
  }

  return (
    <>
      {setNumbers.length > 1 && (
        <ChipGroup role="radiogroup" aria-label={t('common.numberSet')}>
          {setNumbers.map((setNo) => (
            <Chip
              key={setNo}
              role="radio"
              label={t('common.setName', { setNo })}
              isSelected={setNo === options.setNo}
              onPress={() => onChange({ setNo })}
            />
          ))}
        </ChipGroup>
      )}
      <Card style={styles.card}>
        {PATH_KINDS.map(renderPathSwitch)}
        <SwitchRow
          icon={renderIcon('resize-outline')}
          label={t('export.options.legLengths')}
          isDisabled={!hasDogPath}
          value={hasDogPath && options.showLegLengths}
          onChange={(showLegLengths) => onChange({ showLegLengths })}
        />
        <SwitchRow
          icon={renderIcon('stopwatch-outline')}
          label={t('export.options.courseTimes')}
          description={isSpeedMissing ? t('export.options.needsSpeed') : undefined}
          isDisabled={!hasDogPath}
          value={hasDogPath && options.showCourseTimes}
          onChange={(showCourseTimes) => onChange({ showCourseTimes })}
        />
        {course.labels.length > 0 && (
          <SwitchRow
            icon={renderIcon('pricetags-outline')}
            label={t('courses.fields.labels')}
            value={options.showLabels}
            onChange={(showLabels) => onChange({ showLabels })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  icon: { width: 34, alignItems: 'center' },
});
