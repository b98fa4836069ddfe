import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '@/components/ConfirmDialog';

type Props = { hasUnsavedChanges: boolean; message: string; onDiscard?: () => void };

/** Asks before any kind of back navigation discards what the user typed. */
export default function UnsavedChangesGuard({
  hasUnsavedChanges,
  message,
  onDiscard,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      title={t('courses.discard.title')}
      message={message}
      confirmLabel={t('courses.discard.confirm')}
      cancelLabel={t('courses.discard.cancel')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
