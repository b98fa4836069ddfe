import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import AppText from './AppText';

type Props = { title: string; children: ReactNode; style?: StyleProp<ViewStyle> };

export default function Section({ title, children, style }: Props): ReactElement {
  return (
    <View style={[styles.section, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { marginHorizontal: SPACING.xs },
});
