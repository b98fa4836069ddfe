import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import AppText from './AppText';

type Props = { title: string; children: ReactNode };

export default function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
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
