import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@/components/Notice';
import { useFormatters } from '@/components/useFormatters';
import type { Course, CourseRules } from '@/domain/course/types';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { calculateCourseTimes, getMaximumTimeSpeed } from '@/domain/rules/calculateCourseTimes';
import { RULE_VALUE_RANGES } from '@/domain/rules/ruleValueRanges';
import { convertFromMetres } from '@/domain/units/conversion';

import FigureCard from './FigureCard';
import RuleValueField from './RuleValueField';

const EXAMPLE_SPEEDS = { m: 3.5, ft: 11.5 } as const;
const MISSING_VALUE = '–';

type Props = { course: Course; onChange: (changes: Partial<CourseRules>) => void };

export default function CourseTimePanel({ course, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatters();
  const { activeSet, rules, units } = course;
  const { standardSeconds, maximumSeconds } = calculateCourseTimes(course, activeSet);
  const maximumTimeSpeed = getMaximumTimeSpeed(course);
  const speedUnit = `${units}/s`;

  function describeSpeed(metresPerSecond: number): string {
    const speed = formatNumber(convertFromMetres(metresPerSecond, units));
    return t('checks.time.atSpeed', { speed, unit: speedUnit });
  }

  return (
    <>
      <RuleValueField
        label={t('checks.time.speed', { unit: speedUnit })}
        placeholder={t('checks.time.speedPlaceholder', {
          value: formatNumber(EXAMPLE_SPEEDS[units]),
        })}
        hint={t('checks.time.speedHint')}
        value={rules.speed}
        range={RULE_VALUE_RANGES.speed}
        units={units}
        unitSymbol={speedUnit}
        onChange={(speed) => onChange({ speed })}
      />
      {maximumSeconds === null ? (
        <Notice message={t('checks.time.noPath')} />
      ) : (
        <>
          <FigureCard
            icon="stopwatch-outline"
            label={t('checks.time.standard')}
            description={
              rules.speed === null ? t('checks.time.needsSpeed') : describeSpeed(rules.speed)
            }
            value={
              standardSeconds === null
                ? MISSING_VALUE
                : t('common.seconds', { seconds: standardSeconds })
            }
            isEmphasized
          />
          <FigureCard
            icon="hourglass-outline"
            label={t('checks.time.maximum')}
            description={
              maximumTimeSpeed === null
                ? t('checks.time.fixedMaximum')
                : describeSpeed(maximumTimeSpeed)
            }
            value={t('common.seconds', { seconds: maximumSeconds })}
          />
          <FigureCard
            icon="paw-outline"
            label={t('checks.time.pathLength')}
            description={t('checks.time.includesObstacles')}
            value={formatDistance(buildDogPath(course, activeSet).totalLength, units)}
          />
        </>
      )}
    </>
  );
}
