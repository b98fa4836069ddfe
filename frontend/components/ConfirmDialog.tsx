import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  /** The caller unmounts the dialog. */
  onConfirm: () => void;
  onClose: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Fields or notices below the message. */
  children?: ReactNode;
};

/** To open it over a `Sheet`, render it among that sheet's children, as iOS requires. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onClose}
        style={styles.button}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
  return (
    <Dialog title={title} onClose={onClose} footer={buttons}>
      <AppText>{message}</AppText>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
