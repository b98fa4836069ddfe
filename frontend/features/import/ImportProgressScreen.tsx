import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ColliePortrait from '@/components/illustrations/ColliePortrait';
import ProgressBar from '@/components/ProgressBar';
import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import { SIZES, SPACING } from '@/constants/theme';
import type { ImportProgress } from '@/domain/import/parseCoursesIncrementally';

type Props = { title: string; progress: ImportProgress };

export default function ImportProgressScreen({ title, progress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen maxWidth={SIZES.pageMaxWidth}>
      <ScreenHeader title={t('import.title')} />
      <View style={styles.container}>
        <ColliePortrait size={104} />
        <View style={styles.status}>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <ProgressBar label={title} progress={progress.completedCount / progress.totalCount} />
          <AppText color="textSecondary" isCentered>
            {t('import.progress.count', progress)}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  status: { width: '100%', maxWidth: 360, gap: SPACING.md },
});
