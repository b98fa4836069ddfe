import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import AppText from './AppText';
import Icon from './Icon';
import { useAnnouncement } from './useAnnouncement';

type Props = { error?: string; hint?: string };

/** The line under a field: its error if it has one, otherwise its hint. */
export default function FieldMessage({ error, hint }: Props): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <View style={styles.row}>
      {error ? <Icon name="alert-circle" size={17} color="danger" /> : null}
      <AppText
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'danger' : 'textSecondary'}
        style={styles.text}
      >
        {error || hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.xs,
  },
  text: { flex: 1, minWidth: 0 },
});
