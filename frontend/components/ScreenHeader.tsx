import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import HeaderTitles from './HeaderTitles';
import IconButton from './IconButton';
import { useGoBack } from './useGoBack';
import { useHasRoomForBars } from './useHasRoomForBars';
import { usePageTitle } from './usePageTitle';

type Props = {
  /** Also becomes the page title. */
  title: string;
  subtitle?: string;
  /** Replaces the default back action. Null hides the back button. */
  onBack?: (() => void) | null;
  /** Actions at the right edge. */
  children?: ReactNode;
};

export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const hasRoomForBars = useHasRoomForBars();
  usePageTitle(title);
  if (!hasRoomForBars) return null;

  return (
    <View style={styles.header}>
      {onBack !== null && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? goBack} />
      )}
      <HeaderTitles title={title} subtitle={subtitle} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
});
