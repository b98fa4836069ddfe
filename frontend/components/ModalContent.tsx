import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import TitleBar from './TitleBar';

export type ModalContentProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
};

export default function ModalContent({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: ModalContentProps): ReactElement {
  return (
    <>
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
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
