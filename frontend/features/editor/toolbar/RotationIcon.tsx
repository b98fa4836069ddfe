import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '@/components/Icon';

type Props = { isClockwise: boolean };

export default function RotationIcon({ isClockwise }: Props): ReactElement {
  return <Icon name="refresh" style={!isClockwise && styles.mirrored} />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
