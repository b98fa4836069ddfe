import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ViewSize } from '@/domain/camera/projection';

import CourseMapGroup from './CourseMapGroup';
import type { MapContentProps } from './MapContent';
import MapSvg from './MapSvg';
import { useMapDescription } from './useMapDescription';

type Props = MapContentProps & ViewSize;

/** A static map with rulers, fitted to `width` and `height`. */
export default function CourseMap(props: Props): ReactElement {
  const description = useMapDescription(props.course);
  return (
    <View accessible role="img" aria-label={description}>
      <MapSvg width={props.width} height={props.height}>
        <CourseMapGroup {...props} />
      </MapSvg>
    </View>
  );
}
