import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/components/AppText';
import Chip from '@/components/Chip';
import MeasuredView from '@/components/course-map/camera/MeasuredView';
import MeadowScene from '@/components/illustrations/MeadowScene';
import { useLayout } from '@/components/useLayout';
import { ILLUSTRATION_COLORS, SPACING } from '@/constants/theme';
import { useLanguage } from '@/context/LanguageContext';
import LanguageSheet from '@/features/settings/LanguageSheet';
import { LANGUAGE_NAMES } from '@/locales/languages';

/** In less height, the card would cover most of the collie. */
const MIN_SCENE_HEIGHT = 96;

/** The app's name over the meadow, with the language picker. It shrinks as the keyboard opens. */
export default function AuthHero(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.sm }]}>
      <Chip
        icon="language"
        label={LANGUAGE_NAMES[language]}
        accessibilityLabel={t('auth.languagePicker', { language: LANGUAGE_NAMES[language] })}
        onPress={() => setIsLanguageSheetOpen(true)}
        style={styles.languageChip}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1}
          style={isTablet ? styles.largeAppName : styles.appName}
        >
          {t('common.appName')}
        </AppText>
        <AppText variant={isTablet ? 'title' : 'body'} isCentered>
          {t('auth.tagline')}
        </AppText>
      </View>
      <View style={styles.scene}>
        <MeasuredView testID="meadow-scene">
          {({ height }) => height >= MIN_SCENE_HEIGHT && <MeadowScene />}
        </MeasuredView>
      </View>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, overflow: 'hidden', backgroundColor: ILLUSTRATION_COLORS.sky },
  languageChip: { alignSelf: 'flex-end', marginRight: SPACING.md },
  titles: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  appName: { fontSize: 42, lineHeight: 52 },
  largeAppName: { fontSize: 64, lineHeight: 80 },
  scene: { flexGrow: 8 },
});
