import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ColliePortrait from '@/components/illustrations/ColliePortrait';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/features/auth/session/hooks';

export default function AccountSummary(): ReactElement {
  const { email } = useCurrentUser();
  return (
    <View style={styles.summary}>
      <ColliePortrait size={56} />
      <AppText variant="strong" style={styles.email}>
        {email}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    backgroundColor: COLORS.selectedRow,
    borderRadius: RADII.segment,
  },
  email: { flex: 1, minWidth: 0 },
});
