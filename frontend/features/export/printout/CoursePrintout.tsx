import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuring } from '@/components/measuring/useMeasuring';
import { MAP_COLORS } from '@/constants/theme';
import type { Course } from '@/domain/course/types';

import type { ExportOptions } from '../exportOptions';
import CrewCopyMap from './CrewCopyMap';
import NumberedMap from './NumberedMap';
import PrintoutHeader from './PrintoutHeader';
import { getPrintoutLayout, PRINTOUT_PADDING } from './printoutLayout';
import PrintoutText from './PrintoutText';
import { usePrintoutFacts } from './usePrintoutFacts';

type Props = { course: Course; options: ExportOptions; width: number };

/**
 * The exported page. Every length is proportional to `width`, so the preview matches the PNG.
 * It uses no borders or shadows, which a browser's capture leaves out.
 */
export default function CoursePrintout({ course, options, width }: Props): ReactElement {
  const measuring = useMeasuring();
  const isCrewCopy = options.printoutType === 'crew';
  const facts = usePrintoutFacts(course, options, isCrewCopy ? measuring.units : course.units);
  const layout = getPrintoutLayout(course);
  const scale = width / layout.width;
  const mapSize = {
    width: Math.floor(layout.mapWidth * scale),
    height: Math.floor(layout.mapHeight * scale),
  };

  return (
    <View style={[styles.printout, { width, padding: PRINTOUT_PADDING * scale, gap: 8 * scale }]}>
      <PrintoutHeader course={course} isCrewCopy={isCrewCopy} scale={scale} />
      <View style={[styles.facts, { columnGap: 26 * scale, rowGap: 4 * scale }]}>
        {facts.map(({ label, value }) => (
          <View key={label} style={styles.fact}>
            <PrintoutText variant="caption" scale={scale}>
              {label}
            </PrintoutText>
            <PrintoutText variant="value" scale={scale}>
              {value}
            </PrintoutText>
          </View>
        ))}
      </View>
      {isCrewCopy ? (
        <CrewCopyMap course={course} mapSize={mapSize} scale={scale} />
      ) : (
        <NumberedMap course={course} options={options} mapSize={mapSize} scale={scale} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  printout: { backgroundColor: MAP_COLORS.printGround },
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { maxWidth: '100%' },
});
