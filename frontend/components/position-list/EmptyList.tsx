import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import EmptyState from '@/components/EmptyState';
import { SPACING } from '@/constants/theme';

type Props = ComponentProps<typeof EmptyState> & { header?: ReactElement | null };

export default function EmptyList({ header, ...emptyStateProps }: Props): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {header}
      <EmptyState isCompact {...emptyStateProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
