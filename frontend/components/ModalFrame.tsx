import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';

import ToastOutlet from './ToastOutlet';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Positions `children` in the area above the keyboard. The caller pads the bottom inset. */
  style: StyleProp<ViewStyle>;
};

/** The native modal of a `Dialog`, with its backdrop and keyboard handling. */
export default function ModalFrame({ title, onClose, children, style }: Props): ReactElement {
  const insets = useSafeAreaInsets();

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  function handleBackdropRelease(event: GestureResponderEvent): void {
    // Stops a browser from sending the touch's click to the control behind the backdrop.
    event.preventDefault();
    onClose();
  }

  return (
    // iOS cannot present a modal while another animates out, so the native animation stays off.
    <Modal
      aria-label={title}
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <View collapsable={false} onAccessibilityEscape={onClose} style={[styles.fill, style]}>
            {/* Not a Pressable: a browser's focus trap would focus it before any control. */}
            <View
              aria-hidden
              collapsable={false}
              onStartShouldSetResponder={() => true}
              onResponderRelease={handleBackdropRelease}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
        <ToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  fill: { flex: 1 },
});
