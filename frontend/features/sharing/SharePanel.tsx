import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import { useLayout } from '@/components/useLayout';
import { SPACING } from '@/constants/theme';

export const QR_CODE_SIZE = 176;
export const THUMBNAIL_SIZE = { width: 240, height: QR_CODE_SIZE };

type Props = { description: string; picture: ReactNode; children: ReactNode };

/** One tab of the share sheet. A phone in landscape has the picture beside the rest. */
export default function SharePanel({ description, picture, children }: Props): ReactElement {
  const { isLandscapePhone } = useLayout();
  return (
    <View style={[styles.panel, isLandscapePhone ? styles.columns : styles.rows]}>
      <Card style={styles.picture}>{picture}</Card>
      <View style={[styles.details, isLandscapePhone && styles.detailsColumn]}>
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered={!isLandscapePhone}
          style={styles.description}
        >
          {description}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  rows: { alignItems: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  picture: { padding: SPACING.xs },
  details: { flexGrow: 1, alignSelf: 'stretch', gap: SPACING.sm },
  detailsColumn: { flex: 1 },
  description: { flexGrow: 1, marginBottom: SPACING.xs },
});
