import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@/constants/theme';

import AppText from './AppText';
import IconButton from './IconButton';

type Props = { title: string; onClose?: () => void };

/** The yellow bar at the top of a sheet, dialog or panel. */
export default function TitleBar({ title, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {onClose && (
        <IconButton icon="close" label={t('common.close')} variant="plain" onPress={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.primary,
    borderBottomColor: COLORS.primaryBorder,
    borderBottomWidth: SIZES.borderWidth,
  },
  title: { flex: 1, minWidth: 0 },
});
