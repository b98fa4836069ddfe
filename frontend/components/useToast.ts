import { createContext, useContext } from 'react';

export type Toast = { message: string; isError: boolean };
type ShowToast = (message: string, options?: { isError?: boolean }) => void;

export const CurrentToastContext = createContext<Toast | null>(null);
export const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a message for a few seconds. */
export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}
