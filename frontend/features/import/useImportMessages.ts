import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/components/useFormatters';
import type { ImportRefusal, ImportWarning } from '@/domain/import/types';

type ImportMessages = {
  describeRefusal: (refusal: ImportRefusal) => string;
  describeWarning: (warning: ImportWarning) => string;
};

export function useImportMessages(): ImportMessages {
  const { t } = useTranslation();
  const { formatDistanceValue, formatRingSize } = useFormatters();

  function describeRefusal(refusal: ImportRefusal): string {
    if (refusal.code === 'unsupportedRingSize') {
      return t('import.refusals.unsupportedRingSize', { ringSize: formatRingSize(refusal, 'm') });
    }
    return t(`import.refusals.${refusal.code}`, { replace: refusal });
  }

  function describeWarning(warning: ImportWarning): string {
    switch (warning.code) {
      case 'unknownCourseType':
        return t('import.preview.typeQuestion');
      case 'courseSkipped': {
        const { title, courseNumber } = warning;
        const cause = describeRefusal(warning.refusal);
        return title
          ? t('import.warnings.courseSkipped', { title, cause })
          : t('import.warnings.untitledCourseSkipped', { courseNumber, cause });
      }
      case 'tunnelFitted':
      case 'obstacleClamped':
        return t(`import.warnings.${warning.code}`, {
          obstacle: t(`common.obstacles.${warning.kind}`),
          x: formatDistanceValue(warning.position.x, 'm'),
          y: formatDistanceValue(warning.position.y, 'm'),
        });
      case 'numbersOmitted':
        return t('import.warnings.numbersOmitted', {
          setNo: warning.setNo,
          count: warning.numberLabels.length,
          numbers: warning.numberLabels.join(', '),
        });
      case 'drawingsOmitted':
      case 'numberSetsOmitted':
      case 'unknownObstacles':
        return t(`import.warnings.${warning.code}`, { count: warning.count, replace: warning });
      default:
        return t(`import.warnings.${warning.code}`, { replace: warning });
    }
  }

  return { describeRefusal, describeWarning };
}
