import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CourseMap from '@/components/course-map/CourseMap';
import { useMeasuring } from '@/components/measuring/useMeasuring';
import { countEquipment } from '@/domain/build/checklist';
import type { ViewSize } from '@/domain/camera/projection';
import type { Course } from '@/domain/course/types';
import { hideDirectionOfTravel } from '@/domain/obstacles/hideDirectionOfTravel';

import PrintoutLegend from './PrintoutLegend';
import PrintoutText from './PrintoutText';

type Props = { course: Course; mapSize: ViewSize; scale: number };

/** The map with coordinates, in the origin and units of Build mode, and the equipment count. */
export default function CrewCopyMap({ course, mapSize, scale }: Props): ReactElement {
  const { t } = useTranslation();
  const { origin, originLabel, axisLabels, units, formatEquipment } = useMeasuring();

  return (
    <>
      <CourseMap
        {...mapSize}
        course={{ ...course, units, obstacles: course.obstacles.map(hideDirectionOfTravel) }}
        variant="print"
        symbolScale={scale}
        setNo={null}
        showCoordinates
        rulerOrigin={origin}
      />
      <View style={[styles.equipment, { columnGap: 20 * scale }]}>
        {countEquipment(course.obstacles).map(({ obstacle, count }) => (
          <View key={obstacle.id} style={[styles.item, { gap: 5 * scale }]}>
            <PrintoutText variant="value" scale={scale}>{`${count} ×`}</PrintoutText>
            <PrintoutText variant="body" scale={scale}>
              {formatEquipment(obstacle)}
            </PrintoutText>
          </View>
        ))}
      </View>
      <PrintoutLegend
        pathKinds={[]}
        notes={[t('export.printout.coordinates', axisLabels), originLabel]}
        units={units}
        scale={scale}
      />
    </>
  );
}

const styles = StyleSheet.create({
  equipment: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { flexDirection: 'row', alignItems: 'baseline' },
});
