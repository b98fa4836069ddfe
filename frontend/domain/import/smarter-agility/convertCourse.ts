import { createCourse } from '@/domain/course/createCourse';

import type { CourseWarning, ImportOptions, ParsedCourse } from '../types';
import { convertNumberSets } from './convertNumberSets';
import { convertObstacles } from './convertObstacles';
import { convertProperties } from './convertProperties';
import { createRingFrame } from './createRingFrame';
import { orientOneWayObstacles } from './orientOneWayObstacles';
import type { SourceCourse } from './sourceSchemas';

function listOmittedContent({ info, keywords, labels, settings }: SourceCourse): CourseWarning[] {
  const warnings: CourseWarning[] = [];
  const drawings = [settings.lines, settings.logos, settings.dogs, settings.handlers];
  const drawingCount = drawings.flatMap((collection) => Object.keys(collection)).length;
  if (drawingCount > 0) warnings.push({ code: 'drawingsOmitted', count: drawingCount });
  if (info.trim() || keywords.trim() || Object.keys(labels).length > 0) {
    warnings.push({ code: 'notesOmitted' });
  }
  return warnings;
}

export function convertCourse(source: SourceCourse, options: ImportOptions): ParsedCourse {
  const frame = createRingFrame(source);
  const metadata = convertProperties(source, options.fallbackTitle);
  const layout = convertObstacles(source.settings.obstacles, frame, options.createId);
  const numbering = convertNumberSets(source.settings.numbers, layout.obstaclesBySourceId);

  const { title, type } = metadata.properties;
  const emptyCourse = createCourse({
    id: options.createId(),
    title,
    type,
    units: 'm',
    ...frame.ringSize,
  });
  const { numberSets } = numbering.numberSets.length > 0 ? numbering : emptyCourse;
  const oriented = orientOneWayObstacles({
    ...emptyCourse,
    ...metadata.properties,
    obstacles: [...layout.obstaclesBySourceId.values()],
    numberSets,
    activeSet: numberSets[0].setNo,
  });

  const warnings = [metadata, layout, numbering, oriented].flatMap((step) => step.warnings);
  if (frame.isRotated) warnings.push({ code: 'ringRotated' });
  return { course: oriented.course, warnings: [...warnings, ...listOmittedContent(source)] };
}
