import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';

type Props = {
  children: ReactNode;
  /** Centres the content in a column no wider than this. */
  maxWidth?: number;
  /** Shrinks the content to the area above the keyboard. */
  avoidsKeyboard?: boolean;
};

export default function Screen({ children, maxWidth, avoidsKeyboard = true }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <SafeAreaView style={styles.safeArea}>
        <View role="main" style={[styles.content, { maxWidth }]}>
          {children}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  safeArea: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
});
