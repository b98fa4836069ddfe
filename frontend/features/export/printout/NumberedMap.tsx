import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CourseMap from '@/components/course-map/CourseMap';
import type { ViewSize } from '@/domain/camera/projection';
import { hasPath, PATH_KINDS } from '@/domain/course/pathKinds';
import type { Course } from '@/domain/course/types';

import type { ExportOptions } from '../exportOptions';
import PrintoutLegend from './PrintoutLegend';

type Props = { course: Course; options: ExportOptions; mapSize: ViewSize; scale: number };

export default function NumberedMap({ course, options, mapSize, scale }: Props): ReactElement {
  const { t } = useTranslation();
  const { setNo, visiblePaths } = options;
  const showLegLengths = options.showLegLengths && hasPath(course, setNo, 'dog');

  return (
    <>
      <CourseMap
        {...mapSize}
        course={course}
        variant="print"
        symbolScale={scale}
        setNo={setNo}
        visiblePaths={visiblePaths}
        showLegLengths={showLegLengths}
      />
      <PrintoutLegend
        pathKinds={PATH_KINDS.filter((kind) => visiblePaths[kind] && hasPath(course, setNo, kind))}
        notes={showLegLengths ? [t('export.printout.legLengths', { unit: course.units })] : []}
        units={course.units}
        scale={scale}
      />
    </>
  );
}
