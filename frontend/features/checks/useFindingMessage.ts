import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/components/useFormatters';
import type { Units } from '@/domain/course/types';
import type { Finding } from '@/domain/rules/types';

/** Returns a function that words a finding as one sentence, with distances in `units`. */
export function useFindingMessage(units: Units): (finding: Finding) => string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  function formatUnbreakableDistance(metres: number): string {
    return formatDistance(metres, units).replace(' ', '\u00A0');
  }

  return ({ code, kind, count, angle, distance, number = 0, limit = 0 }) =>
    t(`checks.findings.${code}`, {
      number,
      fromNumber: number - 1,
      obstacle: kind && t(`common.obstacles.${kind}`),
      count,
      angle,
      distance: formatUnbreakableDistance(distance ?? 0),
      limit: distance === undefined ? limit : formatUnbreakableDistance(limit),
    });
}
