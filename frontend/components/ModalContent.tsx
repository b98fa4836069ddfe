import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import FieldScrollView from './FieldScrollView';
import TitleBar from './TitleBar';
import { useHasRoomForBars } from './useHasRoomForBars';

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
  const hasRoomForBars = useHasRoomForBars();
  return (
    <>
      {hasRoomForBars && <TitleBar title={title} onClose={onClose} />}
      {isScrollable ? (
        <FieldScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </FieldScrollView>
      ) : (
        children
      )}
      {footer && hasRoomForBars ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
