import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import ToastOutlet from './ToastOutlet';
import { CurrentToastContext, ShowToastContext, type Toast } from './useToast';

const TOAST_DURATION_MS = 4000;

type Props = { children: ReactNode };

export default function ToastProvider({ children }: Props): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback((message: string, options?: { isError?: boolean }) => {
    setToast({ message, isError: options?.isError ?? false });
  }, []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>
        {children}
        <ToastOutlet isAccessible />
      </CurrentToastContext>
    </ShowToastContext>
  );
}
