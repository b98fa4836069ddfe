import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/IconButton';
import { SPACING } from '@/constants/theme';

import { FITTED_CAMERA } from './cameraMath';
import type { MapCamera } from './useMapCamera';

type Props = { camera: MapCamera; children?: ReactNode };

/** The buttons in a map's top right corner: `children`, then the fit button once the view has moved. */
export default function CameraControls({ camera, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      {children}
      {!camera.isFitted && (
        <IconButton
          icon="scan-outline"
          label={t('map.fitRing')}
          onPress={() => camera.setCamera(FITTED_CAMERA)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
