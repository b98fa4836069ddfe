import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import ColliePortrait from '@/components/illustrations/ColliePortrait';
import { useLayout } from '@/components/useLayout';
import { usePageTitle } from '@/components/usePageTitle';
import { MAX_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useManualSync } from '@/features/sync/useManualSync';

import HeaderAction from './HeaderAction';
import { useListLayout } from './useListLayout';

type Props = { canCompare: boolean; isComparing: boolean; onToggleCompare: () => void };

export default function CourseListHeader({
  canCompare,
  isComparing,
  onToggleCompare,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const { isWide } = useListLayout();
  const { startSync, isSyncing } = useManualSync();
  // A browser has no pull to refresh.
  const hasSyncButton = useServices().desktopInput !== null;
  usePageTitle(t('courses.list.title'));

  return (
    <View style={[styles.header, isWide && styles.wideHeader, isTablet && styles.tabletHeader]}>
      {isTablet && <ColliePortrait size={SIZES.controlHeight} />}
      <AppText
        role="heading"
        variant={hasSyncButton && !isWide ? 'headline' : 'display'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
        style={styles.title}
      >
        {t('courses.list.title')}
      </AppText>
      {hasSyncButton && (
        <HeaderAction
          icon="sync"
          label={t('courses.list.sync')}
          isDisabled={isSyncing}
          onPress={startSync}
        />
      )}
      {canCompare && (
        <HeaderAction
          icon="git-compare-outline"
          label={t('courses.compare.start')}
          visibleLabel={t('compare.title')}
          isActive={isComparing}
          onPress={onToggleCompare}
        />
      )}
      {isWide && (
        <>
          <HeaderAction
            icon="download-outline"
            label={t('import.title')}
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            isCompact
            icon="add"
            label={t('courses.newCourse')}
            onPress={() => navigation.navigate('NewCourse')}
          />
        </>
      )}
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  wideHeader: { gap: SPACING.sm },
  tabletHeader: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  title: { flex: 1 },
});
