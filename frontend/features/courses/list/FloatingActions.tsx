import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';

const BUTTON_HEIGHT = 54;

export default function FloatingActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <IconButton
        icon="download-outline"
        label={t('import.title')}
        onPress={() => navigation.navigate('Import')}
        style={styles.importButton}
      />
      <Button
        icon="add"
        label={t('courses.newCourse')}
        onPress={() => navigation.navigate('NewCourse')}
        style={styles.newButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  importButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, boxShadow: SHADOWS.floating },
  newButton: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
