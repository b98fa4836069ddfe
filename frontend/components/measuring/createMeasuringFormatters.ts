import type { TFunction } from 'i18next';

import { getObstacleEnds } from '@/domain/build/getObstacleEnds';
import { convertToMeasuredPoint, type MeasuringOrigin } from '@/domain/build/measuringOrigin';
import type { EntryPosition, Obstacle, Point, RingSize, Units } from '@/domain/course/types';
import { getObstacleLength } from '@/domain/obstacles/centerLine';
import { getWeavePoleCount } from '@/domain/obstacles/weaves';
import { roundDistance } from '@/domain/units/conversion';
import type { Formatters } from '@/domain/units/createFormatters';

type FormattedCoordinates = {
  x: string;
  y: string;
  /** The side of the baseline. It is null for a corner origin and for a point on the baseline. */
  side: 'left' | 'right' | null;
};

export type LabeledPoint = { label: string; point: Point };

export type MeasuringFormatters = {
  originLabel: string;
  axisLabels: { x: string; y: string };
  /** "5.0 m" */
  formatLength: (metres: number) => string;
  formatCoordinates: (point: Point) => FormattedCoordinates;
  /** "11.0 / 4.0" or "11.0 / 8.0 right" */
  formatPosition: (point: Point) => string;
  /** "Jump", "Tunnel, 5.0 m" or "Weaves, 12 poles" */
  formatEquipment: (obstacle: Obstacle) => string;
  labelObstacleEnds: (obstacle: Obstacle, position?: EntryPosition) => LabeledPoint[];
};

type MeasuringFrame = { ringSize: RingSize; origin: MeasuringOrigin; units: Units };

export function createMeasuringFormatters(
  { ringSize, origin, units }: MeasuringFrame,
  { formatDistance, formatDistanceValue }: Formatters,
  t: TFunction,
): MeasuringFormatters {
  const isBaseline = origin === 'centerBaseline';

  function formatLength(metres: number): string {
    return formatDistance(metres, units);
  }

  function formatCoordinates(point: Point): FormattedCoordinates {
    const { x, y } = convertToMeasuredPoint(point, ringSize, origin);
    const side = y > 0 ? 'left' : 'right';
    return {
      x: formatDistanceValue(x, units),
      y: formatDistanceValue(isBaseline ? Math.abs(y) : y, units),
      side: isBaseline && roundDistance(y, units) !== 0 ? side : null,
    };
  }

  function formatPosition(point: Point): string {
    const { x, y, side } = formatCoordinates(point);
    return t(`build.measuring.positions.${side ?? 'plain'}`, { x, y });
  }

  function formatEquipment(obstacle: Obstacle): string {
    const name = t(`common.obstacles.${obstacle.kind}`);
    if (obstacle.kind === 'weaves') {
      return t('build.equipment.withPoles', { name, count: getWeavePoleCount(obstacle) });
    }
    if (obstacle.kind === 'tunnel') {
      return t('build.equipment.withLength', {
        name,
        length: formatLength(getObstacleLength(obstacle)),
      });
    }
    return name;
  }

  function labelObstacleEnds(obstacle: Obstacle, position?: EntryPosition): LabeledPoint[] {
    return getObstacleEnds(obstacle, position).map(({ name, point }) => ({
      label: t(`build.ends.${name}`),
      point,
    }));
  }

  return {
    originLabel: t(`build.measuring.origins.${origin}`),
    axisLabels: {
      x: t(`build.measuring.axes.${isBaseline ? 'along' : 'x'}`, { units }),
      y: t(`build.measuring.axes.${isBaseline ? 'across' : 'y'}`, { units }),
    },
    formatLength,
    formatCoordinates,
    formatPosition,
    formatEquipment,
    labelObstacleEnds,
  };
}
