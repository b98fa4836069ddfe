import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FieldScrollView from '@/components/FieldScrollView';
import RisingView from '@/components/RisingView';
import { useLayout } from '@/components/useLayout';
import { usePageTitle } from '@/components/usePageTitle';
import { COLORS, ILLUSTRATION_COLORS, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';

import AuthHero from './AuthHero';

type Props = { pageTitle: string; children: ReactNode };

/** The illustration, with a card that rises over it in portrait and stands beside it in landscape. */
export default function AuthLayout({ pageTitle, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  usePageTitle(pageTitle);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.layout, isLandscape && styles.landscapeLayout]}>
        <View style={[styles.hero, { minHeight: insets.top + RADII.sheet + SPACING.sm }]}>
          <AuthHero />
        </View>
        <RisingView
          distance={isLandscape ? 0 : 140}
          style={[styles.card, isLandscape ? styles.sideCard : styles.bottomCard]}
        >
          <FieldScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.cardContent,
              {
                paddingBottom: insets.bottom + SPACING.lg,
                paddingRight: insets.right + SPACING.xl,
              },
            ]}
          >
            <View style={styles.form}>{children}</View>
          </FieldScrollView>
        </RisingView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  layout: { flex: 1, overflow: 'hidden', backgroundColor: ILLUSTRATION_COLORS.nearMeadow },
  landscapeLayout: { flexDirection: 'row' },
  hero: { flex: 1 },
  card: {
    backgroundColor: COLORS.background,
    borderColor: COLORS.primary,
    boxShadow: SHADOWS.panel,
  },
  bottomCard: {
    flexShrink: 1,
    minHeight: '44%',
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: SIZES.borderWidth,
  },
  sideCard: { width: '48%', maxWidth: 600, borderLeftWidth: SIZES.borderWidth },
  cardContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  form: { width: '100%', maxWidth: 420, gap: SPACING.md },
});
