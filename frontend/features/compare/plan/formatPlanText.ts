import type { TFunction } from 'i18next';

import type { MeasuringFormatters } from '@/components/measuring/createMeasuringFormatters';
import { getPairingKey } from '@/domain/compare/obstaclePairing';
import type { ChangeoverStep } from '@/domain/compare/planChangeover';
import type { WorkArea } from '@/domain/compare/splitStepsByArea';

import { describeStep } from './describeStep';

type PlanContent = {
  headerLines: string[];
  workAreas: WorkArea[];
  tickedKeys: ReadonlySet<string>;
};

/** Returns the plan as plain text for a message, with one paragraph per person. */
export function formatPlanText(
  { headerLines, workAreas, tickedKeys }: PlanContent,
  measuring: MeasuringFormatters,
  t: TFunction,
): string {
  const { originLabel, axisLabels, formatPosition, labelObstacleEnds } = measuring;

  function formatStepLines(step: ChangeoverStep): string[] {
    const checkbox = tickedKeys.has(getPairingKey(step)) ? '☑' : '☐';
    const ends = step.target ? labelObstacleEnds(step.target) : [];
    return [
      `${checkbox} ${describeStep(step, measuring, t)}`,
      ...ends.map(({ label, point }) => `    ${label} ${formatPosition(point)}`),
    ];
  }

  const coordinatesLine = t('compare.plan.text.coordinates', {
    origin: originLabel,
    xAxis: axisLabels.x,
    yAxis: axisLabels.y,
  });
  const areaParagraphs = workAreas.map(({ steps }, index) => {
    const stepLines = steps.flatMap(formatStepLines);
    return workAreas.length > 1
      ? [t('compare.plan.person', { number: index + 1 }), ...stepLines]
      : stepLines;
  });

  return [[...headerLines, coordinatesLine], ...areaParagraphs]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
