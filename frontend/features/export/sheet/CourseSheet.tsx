import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuring } from '@/components/measuring/useMeasuring';
import { MAP_COLORS } from '@/constants/theme';
import type { Course } from '@/domain/course/types';

import type { ExportOptions } from '../exportOptions';
import CrewMap from './CrewMap';
import NumberedMap from './NumberedMap';
import SheetHeader from './SheetHeader';
import { getSheetLayout, SHEET_PADDING } from './sheetLayout';
import SheetText from './SheetText';
import { useSheetFacts } from './useSheetFacts';

type Props = { course: Course; options: ExportOptions; width: number };

/**
 * The exported page. Every length is proportional to `width`, so the preview matches the PNG.
 * It uses no borders or shadows, which a browser's capture leaves out.
 */
export default function CourseSheet({ course, options, width }: Props): ReactElement {
  const measuring = useMeasuring();
  const isCrewCopy = options.sheetType === 'crew';
  const facts = useSheetFacts(course, options, isCrewCopy ? measuring.units : course.units);
  const layout = getSheetLayout(course);
  const scale = width / layout.width;
  const mapSize = {
    width: Math.floor(layout.mapWidth * scale),
    height: Math.floor(layout.mapHeight * scale),
  };

  return (
    <View style={[styles.sheet, { width, padding: SHEET_PADDING * scale, gap: 8 * scale }]}>
      <SheetHeader course={course} isCrewCopy={isCrewCopy} scale={scale} />
      <View style={[styles.facts, { columnGap: 26 * scale, rowGap: 4 * scale }]}>
        {facts.map(({ label, value }) => (
          <View key={label} style={styles.fact}>
            <SheetText variant="caption" scale={scale}>
              {label}
            </SheetText>
            <SheetText variant="value" scale={scale}>
              {value}
            </SheetText>
          </View>
        ))}
      </View>
      {isCrewCopy ? (
        <CrewMap course={course} mapSize={mapSize} scale={scale} />
      ) : (
        <NumberedMap course={course} options={options} mapSize={mapSize} scale={scale} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: MAP_COLORS.printGround },
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { maxWidth: '100%' },
});
