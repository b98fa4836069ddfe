import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeCourseClass } from '@/components/course/describeCourseClass';
import IconButton from '@/components/IconButton';
import ColliePortrait from '@/components/illustrations/ColliePortrait';
import ScreenHeader from '@/components/ScreenHeader';
import { SIZES, SPACING } from '@/constants/theme';
import { useSession } from '@/features/auth/session/hooks';
import LanguageSheet from '@/features/settings/LanguageSheet';

import type { SharedCourse } from './loadSharedCourse';

type Props = { share: SharedCourse };

/** A visitor without an account has no screen to go back to, and no settings for the language. */
export default function SharedCourseHeader({ share: { kind, course } }: Props): ReactElement {
  const { t } = useTranslation();
  const { status } = useSession();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const subtitle = t('sharing.page.subtitle', {
    description: kind === 'crew' ? t('sharing.page.crewLayout') : describeCourseClass(course, t),
  });

  if (status === 'signedIn') return <ScreenHeader title={course.title} subtitle={subtitle} />;

  return (
    <View style={styles.row}>
      <ColliePortrait size={SIZES.touchTarget} />
      <View style={styles.header}>
        <ScreenHeader title={course.title} subtitle={subtitle} onBack={null}>
          <IconButton
            icon="language"
            label={t('settings.language')}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </ScreenHeader>
      </View>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  header: { flex: 1 },
});
