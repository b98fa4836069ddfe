import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { COLORS } from '@/constants/theme';

import ToastOutlet from './ToastOutlet';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Positions `children` in the area above the keyboard. */
  style: StyleProp<ViewStyle>;
};

/** The backdrop and keyboard handling shared by `Sheet` and `Dialog`. */
export default function ModalFrame({ title, onClose, children, style }: Props): ReactElement {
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
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, style]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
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
