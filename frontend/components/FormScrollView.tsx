import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@/constants/theme';

import FieldScrollView from './FieldScrollView';
import { useHasRoomForBars } from './useHasRoomForBars';
import { useLayout } from './useLayout';

type Props = {
  children: ReactNode;
  /** Buttons that stay visible below the fields. Inside a `Screen`, they stay above the keyboard. */
  footer?: ReactNode;
};

export default function FormScrollView({ children, footer }: Props): ReactElement {
  const { isTablet } = useLayout();
  const hasRoomForBars = useHasRoomForBars();
  return (
    <>
      <FieldScrollView
        style={isTablet && Boolean(footer) && styles.contentHeight}
        contentContainerStyle={styles.content}
      >
        {children}
      </FieldScrollView>
      {footer && hasRoomForBars ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  contentHeight: { flexGrow: 0 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopColor: COLORS.border,
    borderTopWidth: SIZES.borderWidth,
  },
});
