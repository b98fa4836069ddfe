import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import TitleBar from '@/components/TitleBar';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

type Props = {
  title: string;
  children: ReactNode;
  /** Controls that stay visible below the content. */
  footer?: ReactNode;
  /** Pass false when `children` scrolls and pads itself. */
  isScrollable?: boolean;
  onClose?: () => void;
};

export default function Panel({
  title,
  children,
  footer,
  isScrollable = true,
  onClose,
}: Props): ReactElement {
  return (
    <View role="region" aria-label={title} style={styles.panel}>
      <TitleBar title={title} onClose={onClose} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: COLORS.card,
    borderColor: COLORS.primary,
    borderRadius: RADII.dialog,
    borderWidth: SIZES.borderWidth,
  },
  content: { gap: SPACING.sm, padding: SPACING.md },
  footer: { borderTopColor: COLORS.border, borderTopWidth: SIZES.borderWidth },
});
