import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import AppText from './AppText';

type Props = { children: string };

export default function FieldLabel({ children }: Props): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.xs, marginHorizontal: SPACING.xs },
});
