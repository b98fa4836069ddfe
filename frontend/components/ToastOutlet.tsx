import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme';

import AppText from './AppText';
import Icon from './Icon';
import { CurrentToastContext } from './useToast';

const HEADER_CLEARANCE = 64;

type Props = {
  /** True for the root outlet only, so that a screen reader finds each toast once. */
  isAccessible?: boolean;
};

/** Draws the current toast. A modal covers the root outlet, so it renders one of its own. */
export default function ToastOutlet({ isAccessible = false }: Props): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  return (
    <View
      aria-hidden={!isAccessible}
      style={[styles.overlay, { top: insets.top + HEADER_CLEARANCE }]}
    >
      <View style={[styles.toast, toast.isError && styles.error]}>
        <Icon
          name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
          size={20}
          color="textInverse"
        />
        <AppText role="alert" variant="label" color="textInverse" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: COLORS.textStrong,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.floating,
  },
  error: { backgroundColor: COLORS.danger },
  message: { flexShrink: 1, minWidth: 0 },
});
